import type { Day } from '../calendar/days';
import type { Bilingual, Language } from '../language';
import { KIND_RULES } from '../payments/kinds';
import { type CommonReason, type Operation } from '../payments/operation';

/** Where a payment stands, as its customer would put it. */
export const STAGE_NAMES = {
  awaitingAuth: { it: 'Da autorizzare', en: 'To be authorised' },
  scheduled: { it: 'Programmato', en: 'Scheduled' },
  pending: { it: 'In attesa', en: 'Pending' },
  executed: { it: 'Eseguito', en: 'Executed' },
  returned: { it: 'Restituito', en: 'Returned' },
  cancelled: { it: 'Annullato', en: 'Cancelled' },
  rejected: { it: 'Non eseguito', en: 'Not executed' },
};
export type Stage = keyof typeof STAGE_NAMES;

export function stageOf(operation: Operation, today: Day): Stage {
  const { status, executionDate, returnedAt, authorisedAt, reason } = operation;
  if (status === 'awaitingAuth') return status;
  if (status === 'executed') return returnedAt ? 'returned' : status;
  if (status === 'pending')
    return operation.funds === 'untouched' || executionDate > today
      ? 'scheduled'
      : status;
  return reason === 'cancelled' || !authorisedAt ? 'cancelled' : 'rejected';
}

/** Authorised, and neither refused nor cancelled since. */
export const stands = ({ status }: Pick<Operation, 'status'>) =>
  status === 'pending' || status === 'executed';

const COMMON_REASONS: Record<CommonReason | 'other', Bilingual> = {
  cancelled: {
    it: 'Hai annullato questo pagamento.',
    en: 'You cancelled this payment.',
  },
  tooManyWrongCodes: {
    it: 'Il codice è stato sbagliato tre volte: per sicurezza abbiamo annullato il pagamento.',
    en: 'The code was wrong three times, so we cancelled the payment to keep you safe.',
  },
  notAuthorised: {
    it: 'Il pagamento non è stato autorizzato in tempo.',
    en: 'The payment was not authorised in time.',
  },
  insufficientFunds: {
    it: 'Nel giorno previsto il saldo non bastava. Versa la differenza o scegli un altro conto, poi riprova.',
    en: 'The balance was too low on its day. Add money or choose another account, then try again.',
  },
  other: {
    it: 'Il pagamento non è stato accettato. Controlla i dati con il beneficiario prima di riprovare.',
    en: 'The payment was not accepted. Check the details with the payee before you try again.',
  },
};

/** Why a payment was not made, or came back. */
export function explainEnding(operation: Operation, language: Language) {
  const reason = operation.returnedAt
    ? (operation.returnReason ?? 'other')
    : operation.reason;
  if (!reason) return undefined;
  const sentences = new Map(
    Object.entries({
      ...COMMON_REASONS,
      ...KIND_RULES[operation.kind].reasons,
    }),
  );
  return (sentences.get(reason) ?? sentences.get('other'))?.[language];
}
