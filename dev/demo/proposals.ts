import { addDays, romeDay, romeMoment } from '../../domain/calendar/days';
import { formatMoney } from '../../domain/money/formatMoney';
import { publishProposal } from '../../domain/proposals/backoffice';
import { numericDay } from '../../domain/calendar/numericDay';
import { renderPdf } from '../../server/pdf/renderPdf';
import type { Bank } from '../startBank';

const ADVISER = 'Chiara Baldelli';

export const DEMO_PROPOSALS = {
  fresh: {
    title: 'Più spazio alle energie rinnovabili',
    message:
      'Come ci siamo detti al telefono, ti propongo di investire una parte della liquidità nella transizione energetica, senza cambiare il tuo profilo di rischio. Per qualsiasi dubbio ti aspetto in filiale.',
    daysAgo: 1,
    validDays: 15,
    purchases: [
      { name: 'Fondo Clima Bilanciato', risk: 3, cents: 150_000 },
      { name: 'BTP Green 2035', risk: 3, cents: 100_000 },
    ],
  },
  recent: {
    title: 'Un titolo di Stato verde a lungo termine',
    message:
      'Una cedola regolare, con la raccolta destinata a trasporti puliti ed efficienza energetica.',
    daysAgo: 9,
    validDays: 20,
    purchases: [{ name: 'BTP Green 2035', risk: 3, cents: 200_000 }],
  },
  lapsed: {
    title: 'Ribilanciamento del portafoglio',
    message:
      'Un piccolo versamento riporterebbe i fondi etici al peso che avevamo concordato.',
    daysAgo: 70,
    validDays: 20,
    purchases: [{ name: 'Fondo Clima Bilanciato', risk: 3, cents: 80_000 }],
  },
};

type Advice = typeof DEMO_PROPOSALS.fresh;

function renderAdvice(advice: Advice, createdAt: Date, expiresAt: string) {
  const total = advice.purchases.reduce((sum, { cents }) => sum + cents, 0);
  return renderPdf({
    title: 'Proposta di investimento',
    subtitle: advice.title,
    language: 'it',
    createdAt,
    footer: `A cura di ${ADVISER}, consulente di finanza etica`,
    blocks: [
      {
        figure: {
          label: 'Importo proposto',
          value: formatMoney(total, 'it'),
          caption: `Valida fino al ${numericDay(expiresAt)}`,
        },
      },
      { heading: 'Operazioni consigliate' },
      {
        table: {
          columns: [
            { title: 'Strumento', share: 4 },
            { title: 'Operazione', share: 2 },
            { title: 'Rischio', share: 2 },
            { title: 'Importo', share: 2, align: 'right' },
          ],
          rows: advice.purchases.map(({ name, risk, cents }) => [
            name,
            'Acquisto',
            `${risk} su 7`,
            formatMoney(cents, 'it'),
          ]),
        },
      },
      { heading: 'Perché è adeguata al tuo profilo' },
      {
        bullets: [
          'Rispetta l’orizzonte di almeno cinque anni che hai indicato nel questionario.',
          'Mantiene il rischio complessivo del portafoglio a un livello medio-basso.',
          'Esclude armi, fonti fossili e gioco d’azzardo, in linea con le tue preferenze di sostenibilità.',
        ],
      },
      { heading: 'Che cosa succede se accetti' },
      {
        paragraph:
          'La tua firma registra l’accettazione e non dispone alcun ordine. Ti ricontatterò per concordare tempi e costi delle operazioni.',
      },
      {
        note: 'Il valore degli investimenti può salire o scendere e il capitale non è garantito. I rendimenti passati non sono indicativi di quelli futuri.',
      },
    ],
  });
}

/** Publishes a proposal as an adviser would, with a PDF of its own. */
export async function propose(
  bank: Pick<Bank, 'backoffice' | 'services'>,
  customerId: string,
  advice = DEMO_PROPOSALS.fresh,
) {
  const day = addDays(romeDay(bank.services.clock.now()), -advice.daysAgo);
  const createdAt = romeMoment(day, '10:20');
  const expiresAt = addDays(day, advice.validDays);
  const pdf = await renderAdvice(advice, createdAt, expiresAt);
  return bank.backoffice.call(publishProposal, {
    body: {
      customerId,
      title: advice.title,
      adviserName: ADVISER,
      message: advice.message,
      createdAt: createdAt.toISOString(),
      expiresAt,
      pdfBase64: pdf.toString('base64'),
    },
  });
}
