import express, {
  Router,
  type ErrorRequestHandler,
  type RequestHandler,
} from 'express';
import type { Clock } from '../../server/clock';
import { GATEWAY_NAMES } from '../../server/gateways/gateway';
import { listen } from '../../server/http/listen';
import { httpClient } from '../httpClient';
import { playBillers } from './billers';
import { injectFaults } from './faults';
import { playMarket } from './market';
import { playOtherBanks } from './otherBanks';
import { playPhoneOperators } from './phoneOperators';
import { playSms } from './sms';
import { playTaxAgency } from './taxAgency';
import { GATEWAY_KEY, type BankLink, type World } from './world';

const PARTIES = [
  playSms,
  playOtherBanks,
  playPhoneOperators,
  playBillers,
  playTaxAgency,
  playMarket,
];

const requireKeys: RequestHandler = (request, response, next) => {
  if (request.get('Authorization') !== `Bearer ${GATEWAY_KEY}`)
    response.sendStatus(401);
  else if (!request.get('Idempotency-Key')) response.sendStatus(400);
  else next();
};

const tellCaller: ErrorRequestHandler = (
  error: Error,
  _request,
  response,
  _next,
) => void response.status(500).json({ message: error.message });

/** Plays everything outside the bank over HTTP, so that the real gateway clients run. */
export async function startSimulator({
  port,
  clock,
}: {
  port: number;
  clock: Clock;
}) {
  const controls = Router();
  const app = express().use(express.json(), express.text({ type: '*/xml' }));
  const faultsOf = injectFaults(controls);
  const gateways = Object.fromEntries(
    GATEWAY_NAMES.map(name => [name, Router()]),
  ) as World['gateways'];
  for (const name of GATEWAY_NAMES) {
    app.use(`/gateways/${name}`, requireKeys, faultsOf(name), gateways[name]);
  }
  app.use(controls);

  let link: BankLink | undefined;
  const world: World = {
    clock,
    gateways,
    controls,
    books: [],
    inboxes: new Map(),
    bank() {
      if (!link) throw new Error('The simulator is not linked to a bank yet');
      return link;
    },
  };
  controls.get(
    '/books',
    (_request, response) => void response.json({ items: world.books }),
  );
  for (const play of PARTIES) play(world);
  app.use(tellCaller);

  const http = await listen(app, {
    host: '127.0.0.1',
    port,
    setting: 'SIMULATOR_PORT',
  });
  return {
    ...httpClient(http.url),
    books: world.books,
    inboxes: world.inboxes,
    linkTo: (bank: BankLink) => void (link = bank),
    async stop() {
      const stopped = http.stop();
      http.server.closeAllConnections();
      await stopped;
    },
  };
}

export type Simulator = Awaited<ReturnType<typeof startSimulator>>;
