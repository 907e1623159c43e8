import type { Day } from '../../domain/calendar/days';
import { addMonths } from '../../domain/calendar/days';
import { isTraded } from '../../domain/investments/estimate';
import {
  RANGE_MONTHS,
  type DailyPrice,
  type Instrument,
  type InstrumentTerms,
  type PriceRange,
} from '../../domain/investments/instrument';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';

/** About one for every two points of a phone's width. */
const MAX_CHART_PRICES = 160;

const COLUMNS =
  'isin, instrument_type, name, description, risk_level, tradable, bond, last_price, price_date';

export const findInstrument = (db: Queries, isin: string) =>
  db.find<Instrument>(
    `select ${COLUMNS} from priced_instruments where isin = $1`,
    [isin],
  );

export async function findTradedInstrument(
  db: Queries,
  isin: string,
  today: Day,
) {
  const instrument = await findInstrument(db, isin);
  if (!isTraded(instrument, today)) throw new Problem('instrumentNotTraded');
  return instrument;
}

export async function listTradedInstruments(db: Queries, today: Day) {
  const instruments = await db.all<Instrument>(
    `select ${COLUMNS} from priced_instruments where tradable order by name`,
  );
  return instruments.filter(instrument => isTraded(instrument, today));
}

export async function listPrices(db: Queries, isin: string, range: PriceRange) {
  const { priceDate } = await findInstrument(db, isin);
  const prices = await db.all<DailyPrice>(
    'select day, price from prices where isin = $1 and day >= $2 order by day',
    [isin, addMonths(priceDate, -RANGE_MONTHS[range])],
  );
  const stride = Math.ceil(prices.length / MAX_CHART_PRICES);
  return prices.filter(
    (_price, index) => index % stride === 0 || index === prices.length - 1,
  );
}

export async function saveInstrument(
  db: Queries,
  isin: string,
  terms: InstrumentTerms,
) {
  // The type decides what a quantity and a price mean, so it cannot change under a holder.
  const saved = await db.run(
    `insert into instruments (isin, instrument_type, name, description, risk_level, tradable, bond)
     values ($1, $2, $3, $4, $5, $6, $7)
     on conflict (isin) do update
       set name = $3, description = $4, risk_level = $5, tradable = $6, bond = $7
       where instruments.instrument_type = $2`,
    [
      isin,
      terms.instrumentType,
      terms.name,
      terms.description,
      terms.riskLevel,
      terms.tradable,
      terms.bond,
    ],
  );
  if (!saved) throw Problem.at('instrumentType', 'instrumentTypeFixed');
}

export async function savePrices(
  db: Queries,
  isin: string,
  prices: DailyPrice[],
  today: Day,
) {
  const days = prices.map(({ day }) => day);
  days.forEach((day, index) => {
    if (day > today) throw Problem.at(`items[${index}].day`, 'dateInFuture');
    if (days.indexOf(day) < index)
      throw Problem.at(`items[${index}].day`, 'alreadyExists');
  });
  await db.find('select from instruments where isin = $1', [isin]);
  await db.run(
    `insert into prices (isin, day, price) select $1, * from unnest($2::date[], $3::numeric[])
     on conflict (isin, day) do update set price = excluded.price`,
    [isin, days, prices.map(({ price }) => price)],
  );
}
