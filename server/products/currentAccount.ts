import {
  PLAN_NAMES,
  type AccountTerms,
} from '../../domain/products/currentAccount';
import { openAccount } from '../accounts/accounts';
import { accountPapers } from './papers/accountPapers';
import type { ProductHandler } from './productHandler';

export const currentAccount: ProductHandler<AccountTerms> = {
  papers: accountPapers,
  describe: ({ params }) => ({
    it: `conto corrente ${PLAN_NAMES[params.plan].it}`,
    en: `the ${PLAN_NAMES[params.plan].en} current account`,
  }),
  async onApproved(tx, { customerId, params }, bank) {
    const { id } = await openAccount(tx, bank, { customerId, type: 'current' });
    await tx.run('update accounts set custom_name = $2 where id = $1', [
      id,
      params.customName,
    ]);
    return id;
  },
};
