import { findBreaches } from '../../server/findBreaches';
import { GATEWAY_NAMES } from '../../server/gateways/gateway';
import type { DeployedBank } from '../testing/deployment';

const AUTHORISED = `
  select id, kind, status from operations where authorised_at is not null
  union all select id, side, status from orders where submitted_at is not null`;

export const countOpen = ({ db }: DeployedBank) =>
  db.run(
    `select from (${AUTHORISED}) authorised where status in ('pending', 'submitted')`,
  );

export const countEndings = ({ db }: DeployedBank) =>
  db.all<{ kind: string; status: string; count: number }>(
    `select kind, status, count(*) from (${AUTHORISED}) authorised group by 1, 2 order by 1, 2`,
  );

/** Our settlement accounts beside the books that the outside world kept for itself. */
export async function compareBooks({
  db,
  simulator,
}: Pick<DeployedBank, 'db' | 'simulator'>) {
  const ours = await db.all<{ bankAccount: string; cents: number }>(
    'select bank_account, sum(amount_cents)::bigint as cents from entries group by 1',
  );
  return GATEWAY_NAMES.map(gateway => ({
    gateway,
    ourCents: ours.find(row => row.bankAccount === gateway)?.cents ?? 0,
    theirCents: simulator.books
      .filter(entry => entry.gateway === gateway)
      .reduce((sum, entry) => sum + entry.amountCents, 0),
  })).filter(({ ourCents, theirCents }) => ourCents || theirCents);
}

/** Everything that is wrong, in words. `intended` holds the ids that customers authorised. */
export async function audit(bank: DeployedBank, intended: Set<string>) {
  const breaches = await findBreaches(bank.db, bank.clock.now());
  const authorised = await bank.db.all<{ id: string }>(AUTHORISED);
  const unintended = authorised.filter(({ id }) => !intended.has(id)).length;
  const lost = intended.size - (authorised.length - unintended);
  const stuck = await countOpen(bank);

  return [
    ...breaches.map(
      ({ invariant, ids }) => `${ids.length} break "${invariant}"`,
    ),
    ...(await compareBooks(bank))
      .filter(({ ourCents, theirCents }) => ourCents !== theirCents)
      .map(
        row =>
          `${row.gateway}: we booked ${row.ourCents} cents, they ${row.theirCents}`,
      ),
    ...(unintended ? [`${unintended} authorised that no customer meant`] : []),
    ...(lost ? [`${lost} authorised and lost`] : []),
    ...(stuck ? [`${stuck} stuck`] : []),
  ];
}
