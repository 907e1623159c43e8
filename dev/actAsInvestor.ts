import { setTimeout as sleep } from 'node:timers/promises';
import * as api from '../domain/investments/api';
import type { Order, OrderSide } from '../domain/investments/order';
import type { actAsCustomer } from './actAsCustomer';

type Customer = Pick<ReturnType<typeof actAsCustomer>, 'call' | 'proofFor'>;
type Wanted = [side: OrderSide, isin: string, quantity: string];

const POLL_MS = 20;
const POLLS = 1500;

/** Places orders through the API, as the app does, on one account. */
export function actAsInvestor({ call, proofFor }: Customer, accountId: string) {
  const prepare = (...[side, positionIsin, quantity]: Wanted) =>
    call(api.createOrder, {
      body: { accountId, positionIsin, side, quantity },
    });

  const requestCode = async ({ id }: Order) =>
    proofFor(
      await call(api.challengeOrder, {
        params: { id },
        body: { method: 'code' },
      }),
    );

  const authorise = async (order: Order) =>
    call(api.authoriseOrder, {
      params: { id: order.id },
      body: await requestCode(order),
    });

  const read = ({ id }: Order) => call(api.getOrder, { params: { id } });

  async function ended(order: Order) {
    for (let poll = 0; poll < POLLS; poll++) {
      const current = await read(order);
      if (current.status !== 'submitted') return current;
      await sleep(POLL_MS);
    }
    throw new Error(`Order ${order.id} is still open`);
  }

  const submit = async (...wanted: Wanted) =>
    authorise(await prepare(...wanted));

  return {
    prepare,
    requestCode,
    authorise,
    submit,
    read,
    ended,
    /** Submits an order and waits for it to end. */
    trade: async (...wanted: Wanted) => ended(await submit(...wanted)),
    cancel: ({ id }: Order) => call(api.cancelOrder, { params: { id } }),
    positions: async () => (await call(api.listPositions)).items,
  };
}
