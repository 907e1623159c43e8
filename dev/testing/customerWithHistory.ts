import { bookMovement } from '../../domain/accounts/backoffice';
import type { Category } from '../../domain/accounts/categories';
import type { Day } from '../../domain/calendar/days';
import type { TestBank } from './testBank';

type Line = [
  bookingDate: Day,
  amountCents: number,
  description: string,
  counterparty?: string,
  category?: Category,
];

/** A signed-in customer whose account holds these movements and no others. */
export async function customerWithHistory(bank: TestBank, lines: Line[]) {
  const customer = await bank.newCustomer({ balanceCents: 0 });
  const params = { id: customer.accountId };
  for (const [
    bookingDate,
    amountCents,
    description,
    counterparty,
    category,
  ] of lines) {
    await bank.backoffice.call(bookMovement, {
      params,
      body: { bookingDate, amountCents, description, counterparty, category },
    });
  }
  return { ...customer, params };
}
