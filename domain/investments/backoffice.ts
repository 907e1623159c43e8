import { endpoint } from '../api/endpoint';
import { idParams, oneOf } from '../api/schemas';
import { array, object } from '../api/yup';
import { price, quantity } from './decimal';
import {
  dailyPriceSchema,
  instrumentTermsSchema,
  isin,
  isinParams,
} from './instrument';
import { pensionStatementSchema } from './pension';

const MAX_PRICES_PER_CALL = 2000;

export const publishInstrument = endpoint({
  method: 'PUT',
  path: '/backoffice/v1/instruments/:isin',
  summary: 'Add or change an instrument; customers see it once it has a price',
  access: 'backoffice',
  params: isinParams,
  body: instrumentTermsSchema,
});

export const publishPrices = endpoint({
  method: 'PUT',
  path: '/backoffice/v1/instruments/:isin/prices',
  summary: "Add or correct an instrument's daily prices",
  access: 'backoffice',
  params: isinParams,
  body: object({
    items: array(dailyPriceSchema.required())
      .required()
      .min(1)
      .max(MAX_PRICES_PER_CALL),
  }),
});

export const transferPosition = endpoint({
  method: 'POST',
  path: '/backoffice/v1/customers/:id/position-transfers',
  summary:
    'Bring in units held from before, or take out units redeemed or moved away',
  access: 'backoffice',
  idempotent: true,
  params: idParams,
  body: object({
    isin: isin(),
    direction: oneOf(['in', 'out']),
    quantity: quantity(),
    /** What the units cost, or were redeemed at. */
    price: price(),
  }),
});

export const publishPensionStatement = endpoint({
  method: 'PUT',
  path: '/backoffice/v1/customers/:id/pension-fund',
  summary: "Replace a customer's pension fund statement",
  access: 'backoffice',
  params: idParams,
  body: pensionStatementSchema,
});
