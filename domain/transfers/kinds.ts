import { DAY_MS } from '../calendar/days';
import { numericDay } from '../calendar/numericDay';
import type { Bilingual } from '../language';
import type { KindRules } from '../payments/kindRules';
import { presentFacts } from '../payments/presentFacts';
import { inGroupsOfFour } from '../text';
import { REJECT_REASONS } from './rejectReasons';
import { arrivalDay } from './schedule';
import {
  transferPayloadSchema,
  type TransferDetails,
  type TransferPayload,
} from './transfer';

type TransferRules = KindRules<TransferPayload, TransferDetails>;

const transferRules = (title: Bilingual): TransferRules => ({
  title,
  category: 'transfers',
  payloadSchema: transferPayloadSchema,
  summarise: ({ payload }, language) => ({
    payee: payload.payeeName,
    description: payload.purpose || title[language],
  }),
  facts: ({ payload, details }, language) =>
    presentFacts(language, [
      ['IBAN', 'IBAN', inGroupsOfFour(payload.iban)],
      ['Banca', 'Bank', details.bankName],
      ['Causale', 'Purpose', payload.purpose],
    ]),
  // The money follows the IBAN, whatever the name says.
  challengePayee: ({ payload }) => `${payload.payeeName} (${payload.iban})`,
  destination: payload => payload.iban,
  duplicateWindowMs: DAY_MS,
  repeatable: payload => payload,
  reasons: REJECT_REASONS,
});

const standard = transferRules({ it: 'Bonifico', en: 'Transfer' });

const transfer: TransferRules = {
  ...standard,
  schedulable: true,
  facts(payment, language) {
    const { details, executionDate, reason, returnedAt } = payment;
    if (reason || returnedAt) return standard.facts(payment, language);
    const arrival = details.internal
      ? executionDate
      : arrivalDay(executionDate);
    return [
      ...standard.facts(payment, language),
      ...presentFacts(language, [
        ['Arrivo previsto', 'Expected arrival', numericDay(arrival)],
      ]),
    ];
  },
};

export const transfersKinds = {
  transfer,
  instantTransfer: transferRules({
    it: 'Bonifico istantaneo',
    en: 'Instant transfer',
  }),
};
