import { bilingual } from '../api/bilingual';
import { day, line, oneOf, parsedBy } from '../api/schemas';
import { boolean, number, object, type InferType } from '../api/yup';
import { parseIsin } from '../identifiers/isin';
import { decimal, price } from './decimal';

export const INSTRUMENT_TYPES = [
  'fund',
  'govBond',
  'bankBond',
  'bankShare',
] as const;
export type InstrumentType = (typeof INSTRUMENT_TYPES)[number];

/** The top of the scale that key information documents use. */
export const HIGHEST_RISK = 7;

/** A bond's quantity is its nominal in euros, and its price a percentage of that. */
export const isBond = (type: InstrumentType) =>
  type === 'govBond' || type === 'bankBond';

export const isin = () => parsedBy(parseIsin).max(40);

export const isinParams = object({ isin: isin() });

const bondTermsSchema = object({
  /** A year's interest, as a percentage of the nominal. */
  couponRate: decimal(2, 4),
  couponsPerYear: number().strict().required().oneOf([1, 2, 4]),
  maturityDate: day(),
});
export type BondTerms = InferType<typeof bondTermsSchema>;

export const instrumentTermsSchema = object({
  instrumentType: oneOf(INSTRUMENT_TYPES),
  name: line(70),
  description: bilingual(600),
  riskLevel: number().strict().required().integer().min(1).max(HIGHEST_RISK),
  tradable: boolean().strict().required(),
  bond: bondTermsSchema
    .nullable()
    .default(null)
    .when('instrumentType', ([type], terms) =>
      isBond(type)
        ? terms.required()
        : terms.test('absent', 'invalid', value => value === null),
    ),
});
export type InstrumentTerms = InferType<typeof instrumentTermsSchema>;

export const instrumentSchema = instrumentTermsSchema.shape({
  isin: isin(),
  lastPrice: price(),
  priceDate: day(),
});
export type Instrument = InferType<typeof instrumentSchema>;

export const dailyPriceSchema = object({ day: day(), price: price() });
export type DailyPrice = InferType<typeof dailyPriceSchema>;

export const PRICE_RANGES = ['1m', '6m', '1y', '3y'] as const;
export type PriceRange = (typeof PRICE_RANGES)[number];

export const RANGE_MONTHS: Record<PriceRange, number> = {
  '1m': 1,
  '6m': 6,
  '1y': 12,
  '3y': 36,
};
