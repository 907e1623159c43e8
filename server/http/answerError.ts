import type { ErrorRequestHandler } from 'express';
import { STATUS_CODES } from 'node:http';
import { ERROR_STATUS } from '../../domain/api/errorCodes';
import type { ProblemBody } from '../../domain/api/problem';
import { isOutage } from '../database/outage';
import { GatewayError } from '../gateways/gateway';
import type { Log } from '../log';
import { Problem } from './Problem';

export function toProblem(error: Error & { status?: number }) {
  if (error instanceof Problem) return error;
  // Express and its body parsers put a status on what the caller got wrong.
  if (error.status === 413) return new Problem('bodyTooLarge');
  if (error.status && error.status < 500)
    return new Problem('malformedRequest');
  const away = error instanceof GatewayError || isOutage(error);
  return new Problem(away ? 'serviceUnavailable' : 'internalError');
}

export const answerError =
  (log: Log): ErrorRequestHandler =>
  (error: Error, _request, response, _next) => {
    const { code, facts } = toProblem(error);
    const status = ERROR_STATUS[code];
    if (status >= 500) {
      const entry = { requestId: response.get('X-Request-ID'), error };
      log[code === 'internalError' ? 'error' : 'warn'](entry, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }

    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (facts.retryAfterSeconds)
      response.set('Retry-After', String(facts.retryAfterSeconds));
    const title = STATUS_CODES[status] ?? code;
    const body: ProblemBody = {
      type: 'about:blank',
      title,
      status,
      code,
      ...facts,
    };
    response.status(status).type('application/problem+json').json(body);
  };
