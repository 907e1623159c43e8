import { romeDay } from '../../domain/calendar/days';
import * as api from '../../domain/investments/api';
import * as backoffice from '../../domain/investments/backoffice';
import { route } from '../http/route';
import { authoriseOrder, challengeOrder } from './authoriseOrder';
import { cancelOrder } from './cancelOrder';
import { createOrder } from './createOrder';
import {
  findInstrument,
  listPrices,
  listTradedInstruments,
  saveInstrument,
  savePrices,
} from './instruments';
import { findOrder, listOrders } from './orders';
import { readPensionFund, savePensionStatement } from './pensionFunds';
import { listPositions } from './positions';
import { transferPosition } from './transferPosition';

export const portfolioRoutes = [
  route(api.listInstruments, async (_call, { db, clock }) => ({
    items: await listTradedInstruments(db, romeDay(clock.now())),
  })),
  route(api.getInstrument, ({ params }, { db }) =>
    findInstrument(db, params.isin),
  ),
  route(api.listPrices, async ({ params, query }, { db }) => ({
    items: await listPrices(db, params.isin, query.range),
  })),
  route(api.listPositions, async ({ customerId }, { db }) => ({
    items: await listPositions(db, customerId),
  })),
  route(api.getPensionFund, async ({ customerId }, { db }) => ({
    pensionFund: await readPensionFund(db, customerId),
  })),
];

export const orderRoutes = [
  route(api.createOrder, (call, services) => createOrder(services, call)),
  route(api.listOrders, ({ customerId, query }, { db }) =>
    listOrders(db, customerId, query),
  ),
  route(api.getOrder, ({ customerId, params }, { db }) =>
    findOrder(db, customerId, params.id),
  ),
  route(api.challengeOrder, async ({ customerId, params, body }, services) => {
    const order = await findOrder(services.db, customerId, params.id);
    return challengeOrder(services, order, body.method);
  }),
  route(api.authoriseOrder, async ({ customerId, params, body }, services) => {
    const order = await findOrder(services.db, customerId, params.id);
    return authoriseOrder(services, order, body);
  }),
  route(api.cancelOrder, async ({ customerId, params }, services) =>
    cancelOrder(services, await findOrder(services.db, customerId, params.id)),
  ),
];

export const backofficeRoutes = [
  route(backoffice.publishInstrument, ({ params, body }, { db }) =>
    saveInstrument(db, params.isin, body),
  ),
  route(backoffice.publishPrices, ({ params, body }, { db, clock }) =>
    savePrices(db, params.isin, body.items, romeDay(clock.now())),
  ),
  route(backoffice.transferPosition, (call, services) =>
    transferPosition(services, call),
  ),
  route(backoffice.publishPensionStatement, ({ params, body }, { db }) =>
    savePensionStatement(db, params.id, body),
  ),
];
