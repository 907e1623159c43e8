import * as api from '../../domain/accounts/api';
import * as backoffice from '../../domain/accounts/backoffice';
import type { Area } from '../area';
import { route } from '../http/route';
import { listAccounts, openAccount } from './accounts';
import { bookMovement } from './bookMovement';

export const accounts: Area = {
  routes: [
    route(api.listAccounts, async ({ customerId }, { db }) => ({
      items: await listAccounts(db, customerId),
    })),
    route(backoffice.createAccount, ({ body }, services) =>
      openAccount(services.db, services, body),
    ),
    route(backoffice.bookMovement, (call, services) =>
      bookMovement(services, call),
    ),
  ],
};
