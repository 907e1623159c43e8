import Big from 'big.js';
import { romeDay } from '../../domain/calendar/days';
import { valueCentsOf } from '../../domain/investments/position';
import type {
  MarketReport,
  OrderEnding,
  Ticket,
} from '../../server/gateways/market';
import type { World } from './world';

/** What `PUT /market/:isin` sets. It also applies to the orders that are already open. */
export interface Listing {
  /** By default, orders fill at the bank's last price. */
  price?: string;
  outcome?: 'fill' | 'reject' | 'wait';
  fillAfterMs?: number;
}

export function playMarket({ gateways, controls, books, clock }: World) {
  const listings = new Map<string, Listing>();
  const open = new Map<string, Ticket & { placedAt: number }>();
  const ended = new Map<string, OrderEnding>();

  function end(reference: string, ending: OrderEnding) {
    open.delete(reference);
    ended.set(reference, ending);
    return ending;
  }

  function fill(ticket: Ticket, price: string) {
    const { reference, quantity } = ticket;
    const cents =
      valueCentsOf(ticket.instrumentType, { quantity, price }) +
      ticket.accruedCents;
    books.push({
      gateway: 'market',
      reference,
      amountCents: ticket.side === 'buy' ? cents : -cents,
    });
    return end(reference, { status: 'filled', price });
  }

  function match(reference: string): MarketReport {
    const ticket = open.get(reference);
    if (!ticket) return ended.get(reference) ?? { status: 'open' };

    const {
      price = ticket.referencePrice,
      outcome,
      fillAfterMs = 0,
    } = listings.get(ticket.isin) ?? {};
    const now = clock.now();
    if (outcome === 'reject')
      return end(reference, { status: 'rejected', reason: 'notTraded' });
    if (outcome === 'wait' || now.getTime() < ticket.placedAt + fillAfterMs) {
      return romeDay(now) < ticket.settlementDate
        ? { status: 'open' }
        : end(reference, { status: 'rejected', reason: 'noCounterparty' });
    }
    return ticket.limitPrice && Big(price).gt(ticket.limitPrice)
      ? end(reference, { status: 'rejected', reason: 'priceAboveLimit' })
      : fill(ticket, price);
  }

  gateways.market.post('/orders', (request, response) => {
    const ticket = request.body as Ticket;
    const { reference } = ticket;
    if (!open.has(reference) && !ended.has(reference))
      open.set(reference, { ...ticket, placedAt: clock.now().getTime() });
    response.json({ reference, ...match(reference) });
  });

  // An unknown reference is cancelled too, in case its order is still on the way.
  gateways.market.post('/cancellations', (request, response) => {
    const { reference } = request.body as Pick<Ticket, 'reference'>;
    if (match(reference).status === 'open')
      end(reference, { status: 'cancelled' });
    response.json({ reference, ...ended.get(reference) });
  });

  controls.put('/market/:isin', (request, response) => {
    listings.set(request.params.isin, request.body as Listing);
    response.status(204).end();
  });
}
