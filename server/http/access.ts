import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { timingSafeEqual } from 'node:crypto';
import type { Access } from '../../domain/api/endpoint';
import { MINUTE_MS } from '../../domain/calendar/days';
import { sessionFinder } from '../auth/sessions';
import type { Services } from '../services';
import { sha256 } from '../sha256';
import { Problem } from './Problem';
import type { SignedIn } from './route';

interface Caller {
  session?: SignedIn;
  holdsKey?: boolean;
}

export const callerOf = (response: Response): Caller => response.locals;

const bearerOf = (request: Request) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

function identifyCustomer(services: Services): RequestHandler {
  const findSession = sessionFinder(services);
  return async (request, response, next) => {
    const bearer = bearerOf(request);
    if (bearer) callerOf(response).session = await findSession(bearer);
    next();
  };
}

function identifyKeyHolder(key: string): RequestHandler {
  const keyHash = sha256(key);
  return (request, response, next) => {
    const bearer = bearerOf(request);
    if (bearer)
      callerOf(response).holdsKey = timingSafeEqual(sha256(bearer), keyHash);
    next();
  };
}

const refuseStrangers: RequestHandler = (_request, response, next) => {
  const { session, holdsKey } = callerOf(response);
  next(session || holdsKey ? undefined : new Problem('unauthenticated'));
};

/** Gives the checks that stand before a route of each kind of access. */
export function accessGuards(services: Services) {
  // Many customers share one mobile address, so only strangers are counted by theirs.
  const limiter = rateLimit({
    windowMs: MINUTE_MS,
    limit: services.settings.REQUESTS_PER_MINUTE,
    legacyHeaders: false,
    skip: (_request, response) => callerOf(response).holdsKey === true,
    keyGenerator: (request, response) =>
      callerOf(response).session?.customerId ??
      ipKeyGenerator(request.ip ?? ''),
    handler: (_request, _response, next) =>
      next(
        new Problem('tooManyRequests', { retryAfterSeconds: MINUTE_MS / 1000 }),
      ),
  });

  const identify = {
    customer: identifyCustomer(services),
    backoffice: identifyKeyHolder(services.settings.BACKOFFICE_KEY),
    network: identifyKeyHolder(services.settings.NETWORK_KEY),
  };

  return (access: Access): RequestHandler[] =>
    access === 'public'
      ? [limiter]
      : [identify[access], limiter, refuseStrangers];
}
