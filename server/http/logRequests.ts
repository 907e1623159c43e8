import type { RequestHandler } from 'express';
import { randomUUID } from 'node:crypto';
import type { Log } from '../log';

/** Logs the route's pattern and not the address, which can hold what a customer searched for. */
export const logRequests =
  (log: Log): RequestHandler =>
  (request, response, next) => {
    const requestId = randomUUID();
    const start = performance.now();
    response.setHeader('X-Request-ID', requestId);
    response.on('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const ms = Math.round(performance.now() - start);
      log.info(
        {
          requestId,
          method: request.method,
          route,
          status: response.statusCode,
          ms,
        },
        'request',
      );
    });
    next();
  };
