import { randomUUID } from 'node:crypto';
import { line, oneOf } from '../../domain/api/schemas';
import { object } from '../../domain/api/yup';
import { VOP_RESULTS, type VopResult } from '../../domain/payments/operation';
import { MAX_VERIFIED_NAME_LENGTH } from '../../domain/transfers/api';
import {
  epcTimestamp,
  VOP_CODES,
  type VopRequest,
} from '../../domain/transfers/network';
import type { Gateway } from './gateway';

const TIMEOUT_MS = 5000;

export interface Verification {
  result: VopResult;
  suggestedName?: string;
}

const answerSchema = object({
  partyNameMatch: oneOf(Object.values(VOP_CODES)),
  matchedName: line(MAX_VERIFIED_NAME_LENGTH).notRequired(),
}).test(
  answer =>
    answer.partyNameMatch !== VOP_CODES.closeMatch ||
    Boolean(answer.matchedName),
);

export async function askPayeeBank(
  gateway: Gateway,
  question: {
    name: string;
    iban: string;
    payeeBic: string;
    ownBic: string;
    at: Date;
  },
): Promise<Verification> {
  const requestId = randomUUID();
  const body: VopRequest = {
    party: { name: question.name },
    partyAccount: { iban: question.iban },
    partyAgent: { financialInstitutionId: { bicfi: question.payeeBic } },
    requestingAgent: { financialInstitutionId: { bicfi: question.ownBic } },
  };
  const { partyNameMatch, matchedName } = await gateway.json(
    {
      path: '/vop/v1/payee-verifications',
      body,
      idempotencyKey: requestId,
      headers: {
        'x-request-id': requestId,
        'x-request-timestamp': epcTimestamp(question.at),
      },
      timeoutMs: TIMEOUT_MS,
    },
    answerSchema,
  );
  const result =
    VOP_RESULTS.find(name => VOP_CODES[name] === partyNameMatch) ??
    'unavailable';
  return result === 'closeMatch'
    ? { result, suggestedName: matchedName ?? undefined }
    : { result };
}
