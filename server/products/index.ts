import * as api from '../../domain/products/api';
import * as backoffice from '../../domain/products/backoffice';
import { PRODUCTS } from '../../domain/products/products';
import type { Area } from '../area';
import { route } from '../http/route';
import { subjectOf } from '../signatures/documents';
import { sendSigningCode, sign } from '../signatures/signing';
import {
  findApplication,
  listApplications,
  listForReview,
} from './applications';
import { collectInstalments } from './collectInstalments';
import { decideApplication } from './decideApplication';
import { invariants } from './invariants';
import { putOnSale, readOffers, takeOffSale } from './offers';
import { repayDeposits } from './repayDeposits';
import { discardApplication, saveApplication } from './saveApplication';
import { submission } from './submission';

export const products: Area = {
  routes: [
    route(api.getOffers, (_call, { db }) => readOffers(db)),
    route(api.listApplications, async ({ customerId }, { db }) => ({
      items: await listApplications(db, customerId),
    })),
    route(api.saveApplication, ({ customerId, body }, services) =>
      saveApplication(services, customerId, body),
    ),
    route(api.getApplication, (call, { db }) =>
      findApplication(db, subjectOf(call)),
    ),
    route(api.discardApplication, (call, services) =>
      discardApplication(services, subjectOf(call)),
    ),
    route(api.challengeApplication, (call, services) =>
      sendSigningCode(services, submission, subjectOf(call)),
    ),
    route(api.signApplication, async (call, services) => {
      await sign(services, submission, subjectOf(call), call.body);
      return findApplication(services.db, subjectOf(call));
    }),

    ...PRODUCTS.map(product =>
      route(backoffice.publishOffer(product), ({ body }, { db }) =>
        putOnSale(db, product, body),
      ),
    ),
    route(backoffice.withdrawOffer, ({ params }, { db }) =>
      takeOffSale(db, params.product),
    ),
    route(backoffice.reviewApplications, ({ query }, { db }) =>
      listForReview(db, query),
    ),
    route(backoffice.decideApplication, (call, services) =>
      decideApplication(services, call),
    ),
  ],
  sweeps: [repayDeposits, collectInstalments],
  invariants,
};
