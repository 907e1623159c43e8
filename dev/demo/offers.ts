import { publishOffer } from '../../domain/products/backoffice';
import { PRODUCTS, type Offers } from '../../domain/products/products';
import type { HttpClient } from '../httpClient';

export const DEMO_OFFERS: Required<Offers> = {
  currentAccount: {
    plans: [
      {
        plan: 'essential',
        monthlyFeeCents: 200,
        withdrawalFeeCents: 150,
        branchTransferFeeCents: 300,
      },
      {
        plan: 'complete',
        monthlyFeeCents: 500,
        withdrawalFeeCents: 0,
        branchTransferFeeCents: 0,
      },
    ],
  },
  timeDeposit: {
    minCents: 50_000,
    maxCents: 5_000_000,
    durations: [
      { months: 6, rate: '1.75' },
      { months: 12, rate: '2.25' },
      { months: 24, rate: '2.50' },
      { months: 36, rate: '2.75' },
    ],
  },
  creditCard: {
    limits: [
      { limitCents: 150_000, annualFeeCents: 2400 },
      { limitCents: 300_000, annualFeeCents: 3600 },
      { limitCents: 500_000, annualFeeCents: 4800 },
    ],
    cashAdvanceRate: '3.00',
    foreignCurrencyRate: '1.50',
  },
  personalLoan: {
    minCents: 100_000,
    maxCents: 3_000_000,
    minMonths: 12,
    maxMonths: 120,
    purposes: [
      { purpose: 'personal', tan: '6.00' },
      { purpose: 'home', tan: '5.50' },
      { purpose: 'energy', tan: '4.50' },
      { purpose: 'education', tan: '3.90' },
    ],
    setUpFeeCents: 7500,
    stampDutyCents: 1600,
    feePerInstalmentCents: 0,
  },
};

export const publishOffers = (backoffice: HttpClient) =>
  Promise.all(
    PRODUCTS.map(product =>
      backoffice.call(publishOffer(product), { body: DEMO_OFFERS[product] }),
    ),
  );
