import { randomInt } from 'node:crypto';
import { listAccounts } from '../../domain/accounts/api';
import { bookMovement, createAccount } from '../../domain/accounts/backoffice';
import { createCustomer } from '../../domain/customers/backoffice';
import type { Language } from '../../domain/language';
import { actAsCustomer } from '../actAsCustomer';
import type { HttpClient } from '../httpClient';

export interface CustomerOptions {
  balanceCents?: number;
  overdraftCents?: number;
  fullName?: string;
  language?: Language;
}

let serial = randomInt(1_000_000, 8_000_000);

/** A signed-in customer with one current account, made through the back office. */
export async function newCustomer(
  bank: { url: string; backoffice: HttpClient; simulator: HttpClient },
  {
    balanceCents = 100_000,
    overdraftCents,
    fullName = 'Anna Neri',
    language,
  }: CustomerOptions = {},
) {
  serial += 1;
  const profile = {
    customerCode: `7${serial}`,
    password: 'una frase lunga',
    fullName,
    taxCode: 'XXYZZW80A01H501A',
    phone: `+39340${serial}`,
    email: 'anna@example.org',
    language,
  };
  const { id } = await bank.backoffice.call(createCustomer, { body: profile });
  const account = await bank.backoffice.call(createAccount, {
    body: { customerId: id, type: 'current', overdraftCents },
  });
  const book = (amountCents: number) =>
    bank.backoffice.call(bookMovement, {
      params: { id: account.id },
      body: {
        amountCents,
        description: amountCents > 0 ? 'Versamento' : 'Prelievo',
      },
    });
  if (balanceCents) await book(balanceCents);

  const actor = actAsCustomer(bank, profile);
  return {
    ...profile,
    ...actor,
    id,
    accountId: account.id,
    iban: account.iban,
    session: await actor.signIn(),
    book,
    async balances() {
      const [first] = (await actor.call(listAccounts)).items;
      return {
        available: first?.availableBalanceCents,
        accounting: first?.accountingBalanceCents,
      };
    },
  };
}

export type TestCustomer = Awaited<ReturnType<typeof newCustomer>>;
