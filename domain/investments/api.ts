import { endpoint } from '../api/endpoint';
import { id, idParams, listOf, oneOf, pageQuery } from '../api/schemas';
import { object } from '../api/yup';
import {
  challengeRequestSchema,
  challengeSchema,
  proofSchema,
} from '../auth/challenge';
import {
  dailyPriceSchema,
  instrumentSchema,
  isinParams,
  PRICE_RANGES,
} from './instrument';
import { orderRequestSchema, orderSchema } from './order';
import { pensionFundSchema } from './pension';
import { positionSchema } from './position';

export const listInstruments = endpoint({
  method: 'GET',
  path: '/v1/instruments',
  summary: 'List what can be bought today',
  access: 'customer',
  response: listOf(instrumentSchema),
});

export const getInstrument = endpoint({
  method: 'GET',
  path: '/v1/instruments/:isin',
  summary: 'Read an instrument and its last price',
  access: 'customer',
  params: isinParams,
  response: instrumentSchema,
});

export const listPrices = endpoint({
  method: 'GET',
  path: '/v1/instruments/:isin/prices',
  summary:
    "List an instrument's prices up to the last, oldest first, thinned for a chart",
  access: 'customer',
  params: isinParams,
  query: object({ range: oneOf(PRICE_RANGES) }),
  response: listOf(dailyPriceSchema),
});

export const listPositions = endpoint({
  method: 'GET',
  path: '/v1/positions',
  summary: 'List what the customer holds, most valuable first',
  access: 'customer',
  response: listOf(positionSchema),
});

export const getPensionFund = endpoint({
  method: 'GET',
  path: '/v1/pension-fund',
  summary: "Read the customer's pension fund, which is null for a non-member",
  access: 'customer',
  response: object({ pensionFund: pensionFundSchema.nullable() }),
});

export const createOrder = endpoint({
  method: 'POST',
  path: '/v1/orders',
  summary:
    'Prepare a market order for authorisation, with its estimate and fee',
  access: 'customer',
  idempotent: true,
  body: orderRequestSchema,
  response: orderSchema,
  status: 201,
});

export const listOrders = endpoint({
  method: 'GET',
  path: '/v1/orders',
  summary: 'List authorised orders, newest first',
  access: 'customer',
  query: object({ ...pageQuery, cursor: id().optional() }),
  response: listOf(orderSchema),
});

export const getOrder = endpoint({
  method: 'GET',
  path: '/v1/orders/:id',
  summary: 'Read an order and its status',
  access: 'customer',
  params: idParams,
  response: orderSchema,
});

export const challengeOrder = endpoint({
  method: 'POST',
  path: '/v1/orders/:id/challenge',
  summary: 'Ask for a code, or a text to sign, bound to this order',
  access: 'customer',
  params: idParams,
  body: challengeRequestSchema,
  response: challengeSchema,
});

export const authoriseOrder = endpoint({
  method: 'POST',
  path: '/v1/orders/:id/authorise',
  summary: 'Submit an order, holding its money or its units',
  access: 'customer',
  params: idParams,
  body: proofSchema,
  response: orderSchema,
});

export const cancelOrder = endpoint({
  method: 'POST',
  path: '/v1/orders/:id/cancel',
  summary: 'Cancel an order; it stays submitted until the market confirms',
  access: 'customer',
  params: idParams,
  response: orderSchema,
});
