import type { Product, TermsOf } from '../../domain/products/products';
import { creditCard } from './creditCard';
import { currentAccount } from './currentAccount';
import { personalLoan } from './personalLoan';
import type { ProductHandler } from './productHandler';
import { timeDeposit } from './timeDeposit';

export const PRODUCT_HANDLERS: Record<
  Product,
  ProductHandler<TermsOf[Product]>
> = {
  currentAccount,
  timeDeposit,
  creditCard,
  personalLoan,
};
