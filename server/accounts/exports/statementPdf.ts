import { accountName } from '../../../domain/accounts/account';
import { CATEGORY_NAMES } from '../../../domain/accounts/categories';
import type { Movement } from '../../../domain/accounts/movement';
import { picksWithinPeriod } from '../../../domain/accounts/movementFilter';
import { numericDay } from '../../../domain/calendar/numericDay';
import type { Language } from '../../../domain/language';
import { formatMoney } from '../../../domain/money/formatMoney';
import { inGroupsOfFour } from '../../../domain/text';
import type { PdfFact, Table } from '../../pdf/blocks';
import { renderPdf } from '../../pdf/renderPdf';
import type { ExportRequest } from './exportRequest';
import type { Statement } from './readStatement';
import { WORDS } from './words';

function periodOf({ filter: { from, to }, today, language }: ExportRequest) {
  // A statement vouches for no day that is still to come.
  const end = numericDay(to && to < today ? to : today);
  return from
    ? `${numericDay(from)} – ${end}`
    : `${WORDS[language].until} ${end}`;
}

function selectionOf({ filter, language }: ExportRequest): PdfFact {
  const words = WORDS[language];
  const bound = (label: string, cents?: number) =>
    cents !== undefined && `${label} ${formatMoney(cents, language)}`;
  const parts = [
    filter.search && `“${filter.search}”`,
    filter.direction && words[filter.direction],
    filter.category && CATEGORY_NAMES[filter.category][language],
    bound(words.atLeast, filter.minCents),
    bound(words.atMost, filter.maxCents),
  ];
  return { label: words.filters, value: parts.filter(Boolean).join(' · ') };
}

/** A selection names its filter in place of balances, which it would not add up to. */
function summaryOf(request: ExportRequest, statement: Statement): PdfFact[] {
  const words = WORDS[request.language];
  const fact = (label: string, cents: number) => ({
    label,
    value: formatMoney(cents, request.language),
  });
  const total = (side: typeof Math.max) =>
    statement.movements.reduce(
      (sum, each) => sum + side(each.amountCents, 0),
      0,
    );
  const totals = [
    fact(words.in, total(Math.max)),
    fact(words.out, total(Math.min)),
  ];

  return picksWithinPeriod(request.filter)
    ? [selectionOf(request), ...totals]
    : [
        fact(words.opening, statement.openingCents),
        ...totals,
        { ...fact(words.closing, statement.closingCents), strong: true },
      ];
}

function tableOf(movements: Movement[], language: Language): Table {
  const words = WORDS[language];
  return {
    columns: [
      { title: words.bookingDate, share: 4 },
      { title: words.valueDate, share: 3.5 },
      { title: words.description, share: 11.5 },
      { title: words.amount, share: 5, align: 'right' },
    ],
    rows: movements.map(movement => [
      numericDay(movement.bookingDate),
      numericDay(movement.valueDate),
      [movement.counterparty, movement.description].filter(Boolean).join(' · '),
      formatMoney(movement.amountCents, language, { signed: true }),
    ]),
  };
}

export function statementPdf(
  request: ExportRequest,
  statement: Statement,
  createdAt: Date,
) {
  const { account, holder, language } = request;
  const words = WORDS[language];
  const iban = inGroupsOfFour(account.iban);
  return renderPdf({
    title: words.title,
    subtitle: periodOf(request),
    footer: iban,
    language,
    createdAt,
    blocks: [
      {
        facts: [
          { label: words.holder, value: holder },
          // The customer's own name for it is private, and a statement gets handed to others.
          {
            label: words.account,
            value: accountName({ ...account, customName: null }, language),
          },
          { label: 'IBAN', value: iban },
        ],
      },
      { heading: words.summary },
      { facts: summaryOf(request, statement) },
      { heading: words.movements },
      statement.movements.length > 0
        ? { table: tableOf(statement.movements, language) }
        : { paragraph: words.none },
    ],
  });
}
