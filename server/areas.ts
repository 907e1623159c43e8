import type { Area } from './area';
import { accounts } from './accounts';
import { auth } from './auth';
import { checkout } from './checkout';
import { collections } from './collections';
import { content } from './content';
import { customers } from './customers';
import { investments } from './investments';
import { ledger } from './ledger';
import { payments } from './payments';
import { products } from './products';
import { proposals } from './proposals';
import { quickRepeat } from './quickRepeat';
import { settings } from './settings';
import { signatures } from './signatures';
import { slips } from './slips';
import { taxes } from './taxes';
import { topUps } from './topUps';
import { transfers } from './transfers';

// Express tries routes one by one, so the busiest areas come first.
export const areas: Area[] = [
  payments,
  accounts,
  transfers,
  auth,
  checkout,
  collections,
  content,
  customers,
  investments,
  ledger,
  products,
  proposals,
  quickRepeat,
  settings,
  signatures,
  slips,
  taxes,
  topUps,
];
