import { DAY_MS } from '../calendar/days';
import type { Bilingual } from '../language';
import type { KindRules } from '../payments/kindRules';
import { inGroupsOfFour } from '../text';
import { REJECT_REASONS } from './rejectReasons';
import {
  transferPayloadSchema,
  type TransferDetails,
  type TransferPayload,
} from './transfer';

const BANK = { it: 'Banca', en: 'Bank' };
const PURPOSE = { it: 'Causale', en: 'Purpose' };

const transferRules = (
  title: Bilingual,
): KindRules<TransferPayload, TransferDetails> => ({
  title,
  category: 'transfers',
  payloadSchema: transferPayloadSchema,
  summarise: ({ payload }, language) => ({
    payee: payload.payeeName,
    description: payload.purpose || title[language],
  }),
  facts: ({ payload, details }, language) =>
    [
      { label: 'IBAN', value: inGroupsOfFour(payload.iban) },
      { label: BANK[language], value: details.bankName ?? '' },
      { label: PURPOSE[language], value: payload.purpose },
    ].filter(fact => fact.value),
  // The money follows the IBAN, whatever the name says.
  challengePayee: ({ payload }) => `${payload.payeeName} (${payload.iban})`,
  destination: payload => payload.iban,
  duplicateWindowMs: DAY_MS,
  repeatable: payload => payload,
  reasons: REJECT_REASONS,
});

export const transfersKinds = {
  transfer: {
    ...transferRules({ it: 'Bonifico', en: 'Transfer' }),
    schedulable: true,
  },
  instantTransfer: transferRules({
    it: 'Bonifico istantaneo',
    en: 'Instant transfer',
  }),
};
