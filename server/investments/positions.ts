import {
  averagePrice,
  valueCentsOf,
  type Lot,
  type Position,
  type Valued,
} from '../../domain/investments/position';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';

export interface Units {
  customerId: string;
  isin: string;
  quantity: string;
}

const OWN = 'customer_id = $1 and isin = $2';

const valuesOf = (units: Units) => [
  units.customerId,
  units.isin,
  units.quantity,
];

export async function listPositions(
  db: Queries,
  customerId: string,
): Promise<Position[]> {
  const held = await db.all<Omit<Position, keyof Valued>>(
    `select id, customer_id, isin, instrument_type, name, trim_scale(quantity) as quantity,
       trim_scale(quantity - held_quantity) as sellable_quantity, avg_price, last_price, price_date
     from positions join priced_instruments using (isin) where customer_id = $1 and quantity > 0`,
    [customerId],
  );
  return held
    .map(position => {
      const { instrumentType, quantity } = position;
      const at = (price: string) =>
        valueCentsOf(instrumentType, { quantity, price });
      return {
        ...position,
        valueCents: at(position.lastPrice),
        costCents: at(position.avgPrice),
      };
    })
    .sort((a, b) => b.valueCents - a.valueCents);
}

export async function addUnits(tx: Queries, added: Units & Lot) {
  // Writing the row first locks it, whether or not it existed.
  const held = await tx.find<Lot>(
    `insert into positions (customer_id, isin) values ($1, $2)
     on conflict (customer_id, isin) do update set quantity = positions.quantity
     returning quantity, avg_price as price`,
    [added.customerId, added.isin],
  );
  await tx.run(
    `update positions set quantity = quantity + $3, avg_price = $4 where ${OWN}`,
    [...valuesOf(added), averagePrice(held, added)],
  );
}

/** Sets units aside, or refuses the call. */
export async function holdUnits(tx: Queries, units: Units) {
  const held = await tx.run(
    `update positions set held_quantity = held_quantity + $3
     where ${OWN} and quantity - held_quantity >= $3`,
    valuesOf(units),
  );
  if (!held) throw Problem.at('quantity', 'insufficientUnits');
}

export async function releaseUnits(tx: Queries, units: Units) {
  await tx.run(
    `update positions set held_quantity = held_quantity - $3 where ${OWN}`,
    valuesOf(units),
  );
}

/** The units that remain keep their average price. */
export async function removeHeldUnits(tx: Queries, units: Units) {
  await tx.run(
    `update positions set quantity = quantity - $3, held_quantity = held_quantity - $3 where ${OWN}`,
    valuesOf(units),
  );
}
