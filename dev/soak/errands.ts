import { randomUUID } from 'node:crypto';
import { createOrder } from '../../domain/investments/api';
import {
  createOperation,
  type OperationRequest,
} from '../../domain/payments/api';
import { OPERATION_KINDS } from '../../domain/payments/operation';
import { actAsInvestor } from '../actAsInvestor';
import type { TestCustomer } from '../testing/newCustomer';
import { newPayee } from '../testing/newPayee';
import { paymentRequest } from '../testing/paymentRequests';
import { transferRequest } from '../transferRequest';
import type { Cluster } from './cluster';
import type { Dice } from './dice';
import { insist, tolerate } from './insist';

export interface Errand {
  cluster: Cluster;
  customer: TestCustomer;
  neighbour: TestCustomer;
  isins: string[];
  dice: Dice;
}

const someCents = (dice: Dice) => 100 + dice.below(9900);

/** Now and then the last reply never reaches the customer, who starts over with the same key. */
async function overBadLine<Result>(dice: Dice, attempt: () => Promise<Result>) {
  if (dice.oneIn(10)) await insist(attempt);
  return insist(attempt);
}

/** Keeps one idempotency key through every failure, as the app does. */
async function pay(
  { customer, dice }: Errand,
  prepare: () => Promise<OperationRequest>,
) {
  const body = { ...(await insist(prepare)), warningAcknowledged: true };
  const idempotencyKey = randomUUID();
  return overBadLine(dice, async () => {
    const operation = await customer.call(createOperation, {
      body,
      idempotencyKey,
    });
    return operation.status === 'awaitingAuth'
      ? customer.authorise(operation)
      : operation;
  }).catch(tolerate('instantUnanswered'));
}

function payAnyKind(errand: Errand) {
  const { cluster, customer, dice } = errand;
  const [kind, cents] = [dice.pick(OPERATION_KINDS), someCents(dice)];
  return pay(errand, () => paymentRequest(cluster, customer, kind, cents));
}

function payNeighbour(errand: Errand) {
  const { customer, neighbour, dice } = errand;
  const payee = { name: neighbour.fullName, iban: neighbour.iban };
  const amountCents = someCents(dice);
  return pay(errand, () => transferRequest(customer, payee, { amountCents }));
}

async function payAwkwardPayee(errand: Errand) {
  const { cluster, customer, dice } = errand;
  const payee = await newPayee(cluster, {
    outcome: dice.pick(['accept', 'reject']),
    answerAfterMs: dice.oneIn(8) ? 11_000 : 0,
  });
  return pay(errand, () => transferRequest(customer, payee));
}

/** Another bank pays in, and delivers its message twice at once. */
async function receiveTwice({ cluster, customer, dice }: Errand) {
  const transfer = {
    id: randomUUID().slice(0, 23),
    iban: customer.iban,
    amountCents: someCents(dice),
  };
  const deliver = () =>
    insist(() => cluster.simulator.post('/incoming-transfers', transfer));
  await Promise.all([deliver(), deliver()]);
}

async function trade({ customer, isins, dice }: Errand) {
  const investor = actAsInvestor(customer, customer.accountId);
  const idempotencyKey = randomUUID();
  const body = {
    accountId: customer.accountId,
    positionIsin: dice.pick(isins),
    side: dice.pick(['buy', 'sell'] as const),
    quantity: `${2 + dice.below(8)}.${dice.below(10)}`,
  };
  const order = await overBadLine(dice, async () => {
    const prepared = await customer.call(createOrder, { body, idempotencyKey });
    return prepared.status === 'awaitingAuth'
      ? investor.authorise(prepared)
      : prepared;
  });
  if (dice.oneIn(3))
    await insist(() => investor.cancel(order)).catch(
      tolerate('orderNotCancellable'),
    );
  return order;
}

const ERRANDS = [
  ...Array<typeof payAnyKind>(11).fill(payAnyKind),
  payNeighbour,
  payAwkwardPayee,
  receiveTwice,
  trade,
  trade,
];

/** Gives the payment or order that the customer authorised, if the errand made one. */
export const runErrand = (errand: Errand): Promise<{ id: string } | void> =>
  errand.dice.pick(ERRANDS)(errand);
