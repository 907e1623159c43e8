import type { InputOf } from '../../domain/api/endpoint';
import type { createCustomer } from '../../domain/customers/backoffice';
import type { Customer } from '../../domain/customers/customer';
import { hashPassword } from '../auth/passwords';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import type { Services } from '../services';

export const findCustomer = (db: Queries, customerId: string) =>
  db.find<Customer>(
    `select id, customer_code, full_name, tax_code, phone, email, language, theme, accent,
       exists (select from devices where customer_id = $1) as biometrics_enabled
     from customers where id = $1`,
    [customerId],
  );

export async function addCustomer(
  { db, clock }: Services,
  customer: InputOf<typeof createCustomer>['body'],
) {
  const added = await db.first<{ id: string }>(
    `with added as (
       insert into customers
         (customer_code, password_hash, full_name, tax_code, phone, email, language, created_at)
       values ($1, $2, $3, $4, $5, $6, $7, $8)
       on conflict (customer_code) do nothing returning id, customer_code
     ), unlocked as (
       insert into lockouts (customer_code) select customer_code from added
       on conflict (customer_code) do update set failures = 0, locked_until = null
     )
     select id from added`,
    [
      customer.customerCode,
      await hashPassword(customer.password),
      customer.fullName,
      customer.taxCode,
      customer.phone,
      customer.email,
      customer.language ?? 'it',
      clock.now(),
    ],
  );
  if (!added) throw Problem.at('customerCode', 'alreadyExists');
  return added;
}
