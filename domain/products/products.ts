import { object } from '../api/yup';
import { cardConditionsSchema, creditCard, type CardTerms } from './creditCard';
import {
  accountConditionsSchema,
  currentAccount,
  type AccountTerms,
} from './currentAccount';
import {
  loanConditionsSchema,
  personalLoan,
  type LoanTerms,
} from './personalLoan';
import type { ProductRules } from './productRules';
import {
  depositConditionsSchema,
  timeDeposit,
  type DepositTerms,
} from './timeDeposit';

export const PRODUCTS = [
  'currentAccount',
  'timeDeposit',
  'creditCard',
  'personalLoan',
] as const;
export type Product = (typeof PRODUCTS)[number];

export interface TermsOf {
  currentAccount: AccountTerms;
  timeDeposit: DepositTerms;
  creditCard: CardTerms;
  personalLoan: LoanTerms;
}

export type ProductTerms = {
  [P in Product]: { product: P } & TermsOf[P];
}[Product];

export const PRODUCT_RULES: Record<Product, ProductRules<TermsOf[Product]>> = {
  currentAccount,
  timeDeposit,
  creditCard: creditCard as ProductRules<CardTerms>,
  personalLoan: personalLoan as ProductRules<LoanTerms>,
};

export const CONDITIONS_SCHEMAS = {
  currentAccount: accountConditionsSchema,
  timeDeposit: depositConditionsSchema,
  creditCard: cardConditionsSchema,
  personalLoan: loanConditionsSchema,
};

/** The conditions of each product that is on sale. */
export const offersSchema = object(CONDITIONS_SCHEMAS).partial();
export type Offers = { [P in Product]?: TermsOf[P]['conditions'] };
