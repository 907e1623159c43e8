import type { InputOf } from '../../domain/api/endpoint';
import { addDays, romeDay } from '../../domain/calendar/days';
import {
  presentRibaBill,
  registerMandate,
} from '../../domain/collections/backoffice';
import type { Clock } from '../../server/clock';
import type { TestBank } from './testBank';

let serial = 1_000_000_000;

type Bank = Pick<TestBank, 'backoffice'> & { clock: Clock };

export const newBill = (clock: Clock, accountId: string) => ({
  accountId,
  number: String(++serial),
  creditor: 'Vivaio Zanon',
  creditorTaxCode: '04118270281',
  description: 'Fattura 31',
  amountCents: 12_000,
  dueDate: addDays(romeDay(clock.now()), 3),
});

export const newMandate = (accountId: string) => ({
  accountId,
  creditor: 'Luce Vicina',
  creditorId: 'IT76ZZZ0000004920160282',
  mandateRef: String(++serial),
  signedOn: '2025-03-01',
});

export const presentBill = (
  bank: Bank,
  { accountId }: { accountId: string },
  changes?: Partial<InputOf<typeof presentRibaBill>['body']>,
) =>
  bank.backoffice.call(presentRibaBill, {
    body: { ...newBill(bank.clock, accountId), ...changes },
  });

export const signMandate = (bank: Bank, { accountId }: { accountId: string }) =>
  bank.backoffice.call(registerMandate, { body: newMandate(accountId) });
