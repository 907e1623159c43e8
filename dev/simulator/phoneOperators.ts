import { randomInt } from 'node:crypto';
import type { TopUpOrder } from '../../server/gateways/topup';
import type { World } from './world';

/** A number with nothing set belongs to whichever operator is asked. */
export interface Line {
  operator?: string;
  unknown?: boolean;
  /** Refuses every top-up, with this reason. */
  refusal?: string;
  /** No verdict on a top-up for this long after it first arrives. */
  answerAfterMs?: number;
}

function refusalOf(line: Line, order: TopUpOrder) {
  if (line.unknown) return 'unknownNumber';
  if (line.operator && line.operator !== order.operator) return 'wrongOperator';
  return line.refusal;
}

export function playPhoneOperators({
  gateways,
  controls,
  books,
  clock,
}: World) {
  const lines = new Map<string, Line>();
  const receivedCents = new Map<string, number>();
  const orders = new Map<string, { arrivedAt: number; verdict?: object }>();

  function deliver(order: TopUpOrder, line: Line) {
    const { id, phone, amountCents, operator } = order;
    const reason = refusalOf(line, order);
    if (reason) return { status: 'refused', reason };
    receivedCents.set(phone, (receivedCents.get(phone) ?? 0) + amountCents);
    books.push({ gateway: 'topup', reference: id, amountCents });
    const prefix = operator.slice(0, 3).toUpperCase();
    return { status: 'credited', reference: prefix + randomInt(1e9, 1e10) };
  }

  gateways.topup.post('/top-ups', (request, response) => {
    const order = request.body as TopUpOrder;
    const line = lines.get(order.phone) ?? {};
    const now = clock.now().getTime();
    const known = orders.get(order.id) ?? { arrivedAt: now };
    orders.set(order.id, known);
    if (!line.answerAfterMs || now >= known.arrivedAt + line.answerAfterMs)
      known.verdict ??= deliver(order, line);
    response.json(known.verdict ?? { status: 'processing' });
  });

  controls.put('/phones/:phone', (request, response) => {
    lines.set(request.params.phone, request.body as Line);
    response.status(204).end();
  });

  controls.get('/phones/:phone', (request, response) => {
    response.json({
      receivedCents: receivedCents.get(request.params.phone) ?? 0,
    });
  });
}
