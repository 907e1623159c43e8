import * as backoffice from '../../domain/investments/backoffice';
import { actAsInvestor } from '../actAsInvestor';
import type { Listing } from '../simulator/market';
import { savingsAccountOf } from './accounts';
import type { DemoPart } from './demoPart';
import { DEMO_INSTRUMENTS } from './investments/instruments';
import { pensionStatement } from './investments/pensionStatement';
import { priceHistory, tradingDays } from './investments/priceHistory';

const { climateFund, waterFund, greenBtp, bankBond, bankShare } =
  DEMO_INSTRUMENTS;

const LISTINGS: Record<string, Listing> = {
  [bankShare.isin]: { fillAfterMs: 60_000 },
  [waterFund.isin]: { price: '13.35' },
};

const HELD_FROM_BEFORE = [
  { isin: climateFund.isin, quantity: '1189.31', price: '6.117' },
  { isin: greenBtp.isin, quantity: '5000', price: '100.15' },
  { isin: bankBond.isin, quantity: '3000', price: '100' },
  { isin: bankShare.isin, quantity: '35', price: '59' },
];

export const investments: DemoPart = {
  async primeSimulator({ bank }) {
    for (const [isin, listing] of Object.entries(LISTINGS))
      await bank.simulator.put(`/market/${isin}`, listing);
  },

  async seed({ bank, today, customer }) {
    const { call } = bank.backoffice;
    const days = tradingDays(today);
    for (const instrument of Object.values(DEMO_INSTRUMENTS)) {
      const params = { isin: instrument.isin };
      await call(backoffice.publishInstrument, { params, body: instrument });
      await call(backoffice.publishPrices, {
        params,
        body: { items: priceHistory(instrument, days) },
      });
    }

    const giulia = await customer('giulia');
    const params = { id: giulia.id };
    for (const lot of HELD_FROM_BEFORE)
      await call(backoffice.transferPosition, {
        params,
        body: { ...lot, direction: 'in' },
      });
    await call(backoffice.publishPensionStatement, {
      params,
      body: pensionStatement(today),
    });

    const savings = await savingsAccountOf(giulia);
    const investor = actAsInvestor(giulia, savings.id);
    await investor.cancel(await investor.submit('buy', bankShare.isin, '5'));
    await investor.trade('buy', climateFund.isin, '15');
  },
};
