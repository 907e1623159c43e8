import { setTimeout as wait } from 'node:timers/promises';
import { json, Router } from 'express';
import { commonErrors } from '../domain/api/commonErrors';
import type { ProblemBody } from '../domain/api/problem';
import { oneOf } from '../domain/api/schemas';
import { boolean, number, object, type InferType } from '../domain/api/yup';

const ERRORS = [
  'unauthenticated',
  'notFound',
  'validationFailed',
  'tooManyRequests',
  'internalError',
  'serviceUnavailable',
] as const;

export const conditionsSchema = object({
  offline: boolean().default(false),
  delayMs: number().integer().min(0).max(120_000).default(0),
  error: oneOf(ERRORS).nullable().default(null),
});
export type Conditions = InferType<typeof conditionsSchema>;

export const CONDITIONS_HELP = `The delay is 0 to 120000 ms, and the error is one of ${ERRORS.join(', ')}.`;

/** Delays, refuses or drops the app's calls, as last set by `PUT /conditions`. */
export function networkConditions(initial = conditionsSchema.cast({})) {
  let conditions = initial;
  return Router()
    .put('/conditions', json(), (request, response) => {
      if (!conditionsSchema.isValidSync(request.body)) {
        response.status(422).send(CONDITIONS_HELP);
        return;
      }
      conditions = conditionsSchema.cast(request.body);
      response.json(conditions);
    })
    .use(['/v1', '/health'], async (_request, response, next) => {
      const { offline, delayMs, error } = conditions;
      if (offline) return void response.destroy();
      if (delayMs) await wait(delayMs);
      if (!error) return next();
      const problem: ProblemBody = {
        type: 'about:blank',
        title: error,
        status: commonErrors[error],
        code: error,
      };
      response
        .status(problem.status)
        .type('application/problem+json')
        .json(problem);
    });
}
