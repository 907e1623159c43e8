import type { ErrorRequestHandler } from 'express';
import { STATUS_CODES } from 'node:http';
import { ERROR_STATUS } from '../../domain/api/errorCodes';
import type { ProblemBody } from '../../domain/api/problem';
import { isPassing, logFailure } from '../failures';
import type { Log } from '../log';
import { Problem } from './Problem';

export function toProblem(error: Error & { status?: number }) {
  if (error instanceof Problem) return error;
  // Express and its body parsers put a status on what the caller got wrong.
  if (error.status === 413) return new Problem('bodyTooLarge');
  if (error.status && error.status < 500)
    return new Problem('malformedRequest');
  return new Problem(isPassing(error) ? 'serviceUnavailable' : 'internalError');
}

export const answerError =
  (log: Log): ErrorRequestHandler =>
  (error: Error, _request, response, _next) => {
    const { code, facts } = toProblem(error);
    const status = ERROR_STATUS[code];
    if (status >= 500) {
      logFailure(log, 'request failed', {
        requestId: response.get('X-Request-ID'),
        error,
      });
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
