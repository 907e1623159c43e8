import { romeDay } from '../../domain/calendar/days';
import { numericDay } from '../../domain/calendar/numericDay';
import { PAYEE_CHECK_NAMES } from '../../domain/checkout/payeeCheckNames';
import { providerReferenceFacts } from '../../domain/checkout/providerReference';
import {
  explainEnding,
  STAGE_NAMES,
  stageOf,
} from '../../domain/checkout/stage';
import type { Language } from '../../domain/language';
import { formatMoney } from '../../domain/money/formatMoney';
import { KIND_RULES } from '../../domain/payments/kinds';
import { totalCents, type Operation } from '../../domain/payments/operation';
import { inGroupsOfFour } from '../../domain/text';
import { pdfMoment } from '../pdf/dates';
import type { PdfContent } from '../pdf/renderPdf';
import { RECEIPT_WORDS } from './receiptWords';

interface Payer {
  fullName: string;
  taxCode: string;
  iban: string;
  language: Language;
}

const factIf = (label: string, value: string | null) =>
  value ? [{ label, value }] : [];

function paymentFacts(operation: Operation, language: Language) {
  const words = RECEIPT_WORDS[language];
  const { kind, vopResult, amountCents, feeCents } = operation;
  return [
    { label: words.payee, value: operation.payee },
    ...KIND_RULES[kind].facts(operation, language),
    ...factIf(
      words.payeeCheck,
      vopResult && PAYEE_CHECK_NAMES[vopResult][language],
    ),
    { label: words.amount, value: formatMoney(amountCents, language) },
    { label: words.fee, value: formatMoney(feeCents, language) },
    {
      label: words.total,
      value: formatMoney(totalCents(operation), language),
      strong: true,
    },
  ];
}

function recordFacts(operation: Operation, language: Language) {
  const words = RECEIPT_WORDS[language];
  const { status, authorisedAt, settledAt, returnedAt } = operation;
  return [
    { label: words.reference, value: operation.reference },
    ...providerReferenceFacts(operation, language),
    ...factIf(words.authorisedAt, authorisedAt && pdfMoment(authorisedAt)),
    status === 'executed' && settledAt
      ? { label: words.executedAt, value: pdfMoment(settledAt) }
      : {
          label: words.executionDate,
          value: numericDay(operation.executionDate),
        },
    ...factIf(words.returnedAt, returnedAt && pdfMoment(returnedAt)),
  ];
}

/** Only a payment that was made, and has not come back, gets a document called a receipt. */
export function receiptFor(
  operation: Operation,
  payer: Payer,
  now: Date,
): PdfContent {
  const { language } = payer;
  const words = RECEIPT_WORDS[language];
  const stage = stageOf(operation, romeDay(now));
  const paid = stage === 'executed';
  return {
    title: paid ? words.receipt : words.summary,
    subtitle: KIND_RULES[operation.kind].title[language],
    footer: operation.reference,
    language,
    createdAt: now,
    blocks: [
      {
        figure: {
          label: STAGE_NAMES[stage][language],
          value: formatMoney(operation.amountCents, language),
          caption: explainEnding(operation, language) ?? operation.payee,
        },
      },
      { heading: words.payment },
      { facts: paymentFacts(operation, language) },
      { heading: words.payer },
      {
        facts: [
          { label: words.holder, value: payer.fullName },
          { label: words.taxCode, value: payer.taxCode },
          { label: words.account, value: inGroupsOfFour(payer.iban) },
        ],
      },
      { heading: words.record },
      { facts: recordFacts(operation, language) },
      {
        note: `${paid ? words.proof : words.noProof} ${words.issued(pdfMoment(now))}`,
      },
    ],
  };
}
