import stableJson from 'fast-json-stable-stringify';
import { spendableCents } from '../../domain/accounts/account';
import { romeDay, romeMoment, type Day } from '../../domain/calendar/days';
import type { Language } from '../../domain/language';
import type { OperationRequest } from '../../domain/payments/api';
import { FEE_CENTS } from '../../domain/payments/fees';
import { KIND_RULES } from '../../domain/payments/kinds';
import { findDateFault } from '../../domain/payments/limits';
import { findPayingAccount } from '../accounts/accounts';
import { later } from '../clock';
import { Problem } from '../http/Problem';
import { validate } from '../http/validate';
import { newReference } from '../reference';
import type { Services } from '../services';
import { sha256 } from '../sha256';
import { enforceLimits } from './enforceLimits';
import { HANDLERS } from './handlers';
import {
  findOperation,
  isClaimed,
  OPERATION_COLUMNS,
  SPENT_TODAY,
  STANDS,
} from './operations';
import type { OwnedOperation } from './paymentHandler';

interface Submission {
  customerId: string;
  idempotencyKey: string;
  body: OperationRequest;
}

interface History {
  language: Language;
  /** The operation that this idempotency key made before. */
  earlierId: string | null;
  sameRequest: boolean | null;
  similarPaymentAt: string | null;
  spentTodayCents: number;
}

const READ_HISTORY = `
  select language, ${SPENT_TODAY},
    earlier.id as earlier_id, earlier.request_hash = $4 as same_request,
    (select max(authorised_at) from operations
     where customer_id = $1 and authorised_at > $5 and destination = $6 and amount_cents = $7
       and ${STANDS}) as similar_payment_at
  from customers
  left join operations earlier on earlier.customer_id = $1 and earlier.idempotency_key = $3
  where customers.id = $1`;

const INSERT_OPERATION = `
  insert into operations (customer_id, account_id, idempotency_key, request_hash, reference, kind,
    payload, details, payee, description, destination, claim, amount_cents, fee_cents,
    execution_date, future_dated, vop_result, vop_suggested_name, warning_acknowledged,
    similar_payment_at, created_at)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19,
    $20, $21)
  on conflict do nothing returning ${OPERATION_COLUMNS}`;

function wantedDate({ kind, executionDate }: OperationRequest, today: Day) {
  const wanted = executionDate ?? today;
  const fault =
    wanted > today && !KIND_RULES[kind].schedulable
      ? 'dateNotAllowed'
      : findDateFault(wanted, today);
  if (fault) throw Problem.at('executionDate', fault);
  return wanted;
}

/** Applies every rule that can be known before authorisation. */
async function examine(
  services: Services,
  customerId: string,
  request: OperationRequest,
  { spentTodayCents }: History,
) {
  const { db, clock } = services;
  const { kind } = request;
  const handler = HANDLERS[kind];
  const now = clock.now();
  const today = romeDay(now);
  const account = await findPayingAccount(
    db.lookUps,
    customerId,
    request.accountId,
  );

  const wanted = wantedDate(request, today);
  const futureDated = wanted > today;
  const executionDate = handler.executionDate?.(wanted, now) ?? wanted;
  const draft = {
    ...request,
    customerId,
    payerIban: account.iban,
    executionDate,
  };
  const prepared = (await handler.prepare?.(draft, services)) ?? {};
  const {
    amountCents = request.amountCents,
    details = {},
    claim,
    payeeCheck,
  } = prepared;
  if (claim && (await isClaimed(db, claim))) throw new Problem('alreadyPaid');

  const feeCents = FEE_CENTS[kind];
  enforceLimits({
    kind,
    amountCents,
    feeCents,
    spentTodayCents,
    spendableCents: futureDated ? undefined : spendableCents(account),
  });
  return {
    amountCents,
    feeCents,
    details,
    claim,
    payeeCheck,
    executionDate,
    futureDated,
  };
}

/** The same key with the same request gives the same operation, in whatever state it now is. */
export async function createOperation(
  services: Services,
  submission: Submission,
): Promise<OwnedOperation> {
  const { db, clock } = services;
  const { customerId, idempotencyKey, body } = submission;
  const rules = KIND_RULES[body.kind];
  const payload = validate(rules.payloadSchema, body.payload, 'payload');
  const request = { ...body, payload };
  const requestHash = sha256(stableJson(request));
  const destination = rules.destination?.(payload);
  const now = clock.now();

  const history = await db.lookUps.find<History>(READ_HISTORY, [
    customerId,
    romeMoment(romeDay(now)),
    idempotencyKey,
    requestHash,
    later(now, -(rules.duplicateWindowMs ?? 0)),
    destination,
    request.amountCents,
  ]);
  if (history.earlierId) {
    if (!history.sameRequest) throw new Problem('idempotencyConflict');
    return findOperation(db, customerId, history.earlierId);
  }

  const examined = await examine(services, customerId, request, history);
  const { payee, description } = rules.summarise(
    { ...examined, payload },
    history.language,
  );
  const created = await db.first<OwnedOperation>(INSERT_OPERATION, [
    customerId,
    request.accountId,
    idempotencyKey,
    requestHash,
    newReference(romeDay(now)),
    request.kind,
    payload,
    examined.details,
    payee,
    description,
    destination,
    examined.claim,
    examined.amountCents,
    examined.feeCents,
    examined.executionDate,
    examined.futureDated,
    examined.payeeCheck?.result,
    examined.payeeCheck?.suggestedName,
    Boolean(examined.payeeCheck && request.warningAcknowledged),
    history.similarPaymentAt,
    now,
  ]);
  // No row means that a twin request came first, or that the reference was taken.
  return created ?? createOperation(services, submission);
}
