import type { ErrorRequestHandler, Request, Response } from 'express';
import { STATUS_CODES } from 'node:http';
import { ERROR_STATUS } from '../../domain/api/errorCodes';
import { id } from '../../domain/api/schemas';
import { MINUTE_MS } from '../../domain/calendar/days';
import {
  epcTimestamp,
  verifyPayee,
  VOP_CODES,
} from '../../domain/transfers/network';
import { systemClock } from '../clock';
import { toProblem } from '../http/answerError';
import { route } from '../http/route';
import { isOwnBic, verifyOwnPayee } from './ownPayees';

const CLOCK_TOLERANCE_MS = MINUTE_MS;
const TIMESTAMP =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(?:\.\d{0,2}[1-9])?(?:Z|[+-]\d\d:\d\d)$/;
const requestIdSchema = id();

class VopRefusal extends Error {
  constructor(
    readonly code: 'FORMAT_ERROR' | 'TIMESTAMP_INVALID' | 'CLIENT_INVALID',
    detail: string,
    /** Points at the bad field or header. */
    readonly instance?: string,
  ) {
    super(detail);
  }
}

function requestIdOf(request: Request) {
  const requestId = request.get('X-Request-ID');
  return requestIdSchema.isValidSync(requestId) ? requestId : undefined;
}

function setEpcHeaders(request: Request, response: Response, now: Date) {
  const requestId = requestIdOf(request);
  if (requestId) response.set('X-Request-ID', requestId);
  response.set('X-Response-Timestamp', epcTimestamp(now));
}

function checkHeaders(request: Request, now: Date) {
  if (!requestIdOf(request)) {
    throw new VopRefusal(
      'FORMAT_ERROR',
      'The request id must be a UUID.',
      'X-Request-ID',
    );
  }
  const sentAt = request.get('X-Request-Timestamp') ?? '';
  const isCurrent =
    Math.abs(now.getTime() - Date.parse(sentAt)) <= CLOCK_TOLERANCE_MS;
  if (!TIMESTAMP.test(sentAt) || !isCurrent) {
    throw new VopRefusal(
      'TIMESTAMP_INVALID',
      'The timestamp must be ISO 8601, within a minute of now, with no trailing zero.',
      'X-Request-Timestamp',
    );
  }
}

function toRefusal(error: Error) {
  if (error instanceof VopRefusal) return error;
  const { code, facts } = toProblem(error);
  if (code === 'unauthenticated')
    return new VopRefusal('CLIENT_INVALID', 'The requester is not recognised.');
  if (![400, 422].includes(ERROR_STATUS[code])) return undefined;
  const [field = ''] = Object.keys(facts.fields ?? {});
  return new VopRefusal(
    'FORMAT_ERROR',
    'A field is missing, unknown, malformed or in conflict with another.',
    `/${field.replace(/[.[]/g, '/').replaceAll(']', '')}`,
  );
}

const answerInEpcFormat: ErrorRequestHandler = (
  error: Error,
  request,
  response,
  next,
) => {
  setEpcHeaders(request, response, systemClock.now());
  const refusal = toRefusal(error);
  if (!refusal) return next(error);

  const { code, message: detail, instance } = refusal;
  const status = code === 'CLIENT_INVALID' ? 401 : 400;
  response.status(status).type('application/problem+json').json({
    type: 'about:blank',
    code,
    title: STATUS_CODES[status],
    status,
    detail,
    instance,
  });
};

export const answerVop = route(
  verifyPayee,
  async ({ body, request, response }, { db, clock, settings }) => {
    checkHeaders(request, clock.now());
    setEpcHeaders(request, response, clock.now());

    const { party, partyAccount, partyAgent } = body;
    // Customers are people, so there is no organisation's identifier to compare.
    if (party.name === undefined)
      return { partyIdMatch: VOP_CODES.unavailable };
    if (!isOwnBic(partyAgent.financialInstitutionId.bicfi, settings)) {
      return { partyNameMatch: VOP_CODES.unavailable };
    }
    const { result, suggestedName } = await verifyOwnPayee(
      db,
      party.name,
      partyAccount.iban,
    );
    return { partyNameMatch: VOP_CODES[result], matchedName: suggestedName };
  },
  answerInEpcFormat,
);
