import type { InputOf } from '../../../domain/api/endpoint';
import type { publishContacts } from '../../../domain/content/backoffice';

export const CONTACTS: InputOf<typeof publishContacts>['body']['items'] = [
  {
    kind: 'emergency',
    value: '+39 049 000 0911',
    label: { it: 'Frodi o telefono smarrito', en: 'Fraud or a lost phone' },
    note: {
      it: 'Giorno e notte, anche dall’estero',
      en: 'Day and night, from abroad too',
    },
  },
  {
    kind: 'phone',
    value: '049 000 0200',
    label: { it: 'Assistenza clienti', en: 'Customer care' },
    note: {
      it: 'Lun–ven 8:00–20:00, sab 9:00–13:00',
      en: 'Mon–Fri 8:00–20:00, Sat 9:00–13:00',
    },
  },
  {
    kind: 'email',
    value: 'aiuto@limpida.example',
    label: { it: 'Scrivici', en: 'Write to us' },
    note: {
      it: 'Rispondiamo in un giorno lavorativo',
      en: 'We reply within one working day',
    },
  },
  {
    kind: 'post',
    value: 'Riviera delle Sorgenti 12, Padova',
    label: { it: 'Sede e ufficio reclami', en: 'Head office and complaints' },
    note: {
      it: 'Per lettere e raccomandate',
      en: 'For letters and registered post',
    },
  },
];
