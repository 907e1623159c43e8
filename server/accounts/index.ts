import * as api from '../../domain/accounts/api';
import * as backoffice from '../../domain/accounts/backoffice';
import { romeDay } from '../../domain/calendar/days';
import type { Area } from '../area';
import { route } from '../http/route';
import { findAccount, listAccounts, openAccount } from './accounts';
import { bookMovement } from './bookMovement';
import { exportRequest } from './exports/exportRequest';
import { movementsCsv } from './exports/movementsCsv';
import { readStatement } from './exports/readStatement';
import { statementPdf } from './exports/statementPdf';
import { findMovement, latestMovements } from './movements';
import { pageMovements } from './pageMovements';
import { personaliseAccount } from './personaliseAccount';
import { sumMonths } from './sumMonths';

const owned = (call: { customerId: string; params: { id: string } }) => ({
  customerId: call.customerId,
  accountId: call.params.id,
});

export const accounts: Area = {
  routes: [
    route(api.listAccounts, async ({ customerId }, { db }) => ({
      items: await listAccounts(db, customerId),
    })),
    route(api.personaliseAccount, (call, { db }) =>
      personaliseAccount(db, owned(call), call.body),
    ),
    route(api.listMovements, (call, { db }) =>
      pageMovements(db, owned(call), call.query),
    ),
    route(api.listLatestMovements, async ({ customerId }, { db }) => ({
      items: await latestMovements(db, customerId),
    })),
    route(api.getMovement, (call, { db }) =>
      findMovement(db, owned(call), call.params.movementId),
    ),
    route(
      api.listMonths,
      async ({ customerId, params, query }, { db, clock }) => {
        const account = await findAccount(db, customerId, params.id);
        const until = query.until ?? romeDay(clock.now());
        return { items: await sumMonths(db, account.id, until) };
      },
    ),
    route(api.exportStatement, async (call, services) => {
      const request = await exportRequest(call, services);
      const statement = await readStatement(services.db, request);
      return {
        content: await statementPdf(request, statement, services.clock.now()),
        fileName: `${request.fileName}.pdf`,
      };
    }),
    route(api.exportMovements, async (call, services) => {
      const request = await exportRequest(call, services);
      return {
        content: movementsCsv(services.db, request),
        fileName: `${request.fileName}.csv`,
      };
    }),
    route(backoffice.createAccount, ({ body }, services) =>
      openAccount(services.db, services, body),
    ),
    route(backoffice.bookMovement, (call, services) =>
      bookMovement(services, call),
    ),
  ],
};
