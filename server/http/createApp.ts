import express, { type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Endpoint } from '../../domain/api/endpoint';
import type { Services } from '../services';
import { accessGuards } from './access';
import { answerError } from './answerError';
import { logRequests } from './logRequests';
import { Problem } from './Problem';
import type { Route } from './route';
import { serveRoute } from './serveRoute';

// A phone's HTTP cache is not encrypted.
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function createApp(routes: Route[], services: Services) {
  const app = express();
  app.set('trust proxy', services.settings.TRUSTED_PROXIES);
  app.disable('etag');
  app.use(logRequests(services.log), helmet(), forbidCaching);

  app.get(
    '/health/live',
    (_request, response) => void response.status(204).end(),
  );
  app.get('/health/ready', async (_request, response) => {
    await services.db.run('select from migrations limit 1');
    response.json({ ready: true });
  });

  const guardsFor = accessGuards(services);
  for (const route of routes) {
    const { method, path, access } = route.endpoint;
    app[method.toLowerCase() as Lowercase<Endpoint['method']>](
      path,
      ...guardsFor(access),
      ...serveRoute(route, services),
      ...(route.onError ? [route.onError] : []),
    );
  }

  app.use((_request, _response, next) => next(new Problem('notFound')));
  app.use(answerError(services.log));
  return app;
}
