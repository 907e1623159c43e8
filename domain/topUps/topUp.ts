import { parsedBy } from '../api/schemas';
import { object, type InferType } from '../api/yup';
import { MINUTE_MS } from '../calendar/days';
import {
  formatMobileNumber,
  parseMobileNumber,
} from '../identifiers/mobileNumber';
import type { KindRules } from '../payments/kindRules';
import { presentFacts } from '../payments/presentFacts';
import { operatorId } from './operator';

export const CUTS_CENTS = [500, 1000, 2000, 5000];

export const topUpPayloadSchema = object({
  operator: operatorId(),
  phone: parsedBy(parseMobileNumber),
});
export type TopUpPayload = InferType<typeof topUpPayloadSchema>;

export interface TopUpDetails {
  operatorName: string;
  /** What the customer calls this number. */
  numberName: string | null;
}

export const topUp: KindRules<TopUpPayload, TopUpDetails> = {
  title: { it: 'Ricarica telefonica', en: 'Phone top-up' },
  category: 'phone',
  payloadSchema: topUpPayloadSchema,
  summarise({ payload, details: { operatorName, numberName } }, language) {
    const number = formatMobileNumber(payload.phone);
    return {
      payee: numberName ? `${numberName} · ${number}` : number,
      description:
        language === 'it'
          ? `Ricarica ${operatorName}`
          : `${operatorName} top-up`,
    };
  },
  facts: ({ payload, details }, language) =>
    presentFacts(language, [
      ['Numero', 'Number', `+39 ${formatMobileNumber(payload.phone)}`],
      ['Operatore', 'Operator', details.operatorName],
    ]),
  challengePayee: ({ payload, details }) =>
    `${formatMobileNumber(payload.phone)} (${details.operatorName})`,
  destination: ({ phone }) => phone,
  duplicateWindowMs: 15 * MINUTE_MS,
  repeatable: payload => payload,
  reasons: {
    wrongOperator: {
      it: 'Questo numero è di un altro operatore: forse è stato trasferito. Scegli l’operatore giusto e riprova.',
      en: 'This number is with another operator: it may have moved. Choose the right operator and try again.',
    },
    unknownNumber: {
      it: 'L’operatore non conosce questo numero, oppure la SIM non è più attiva. Controlla le cifre e riprova.',
      en: 'The operator does not know this number, or its SIM is no longer active. Check the digits and try again.',
    },
    outOfService: {
      it: 'In questo momento l’operatore non accetta ricariche. Riprova più tardi.',
      en: 'The operator is not taking top-ups just now. Try again later.',
    },
    other: {
      it: 'L’operatore ha rifiutato la ricarica. Chiedigli se il numero può essere ricaricato.',
      en: 'The operator refused the top-up. Ask them whether this number can be topped up.',
    },
  },
};
