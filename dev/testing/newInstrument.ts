import { romeDay } from '../../domain/calendar/days';
import {
  publishInstrument,
  publishPrices,
  transferPosition,
} from '../../domain/investments/backoffice';
import type { InstrumentTerms } from '../../domain/investments/instrument';
import { inventIsin } from '../inventIsin';
import type { Listing } from '../simulator/market';
import type { TestBank } from './testBank';

let serial = 1000;

/** An instrument with today's price: a fund at 10 EUR, unless told otherwise. */
export async function newInstrument(
  {
    backoffice,
    simulator,
    clock,
  }: Pick<TestBank, 'backoffice' | 'simulator'> & { clock: { now(): Date } },
  {
    price = '10',
    ...terms
  }: Partial<InstrumentTerms> & { price?: string } = {},
) {
  const isin = inventIsin(++serial);
  const body: InstrumentTerms = {
    instrumentType: 'fund',
    name: 'Fondo Sorgente',
    description: {
      it: 'Investe in imprese responsabili.',
      en: 'Invests in responsible companies.',
    },
    riskLevel: 3,
    tradable: true,
    bond: null,
    ...terms,
  };
  await backoffice.call(publishInstrument, { params: { isin }, body });
  await backoffice.call(publishPrices, {
    params: { isin },
    body: { items: [{ day: romeDay(clock.now()), price }] },
  });

  return {
    ...body,
    isin,
    setMarket: (listing: Listing) => simulator.put(`/market/${isin}`, listing),
    giveTo: ({ id }: { id: string }, quantity: string, costPrice = price) =>
      backoffice.call(transferPosition, {
        params: { id },
        body: { isin, direction: 'in', quantity, price: costPrice },
      }),
  };
}
