import { MAX_ACCOUNT_NAME_LENGTH } from '../accounts/account';
import { line, oneOf } from '../api/schemas';
import { object, type InferType } from '../api/yup';
import type { Bilingual } from '../language';
import { choices, fee } from './fields';
import {
  chosen,
  unlessOffered,
  type ProductRules,
  type Terms,
} from './productRules';

const PLANS = ['essential', 'complete'] as const;
export const ACCOUNT_USES = ['everyday', 'household', 'saving'] as const;

export const PLAN_NAMES: Record<(typeof PLANS)[number], Bilingual> = {
  essential: { it: 'Essenziale', en: 'Essential' },
  complete: { it: 'Completo', en: 'Complete' },
};

export const USE_NAMES: Record<(typeof ACCOUNT_USES)[number], Bilingual> = {
  everyday: { it: 'Spese di ogni giorno', en: 'Everyday spending' },
  household: { it: 'Casa e famiglia', en: 'Home and family' },
  saving: { it: 'Risparmio', en: 'Saving' },
};

export const accountConditionsSchema = object({
  plans: choices(
    object({
      plan: oneOf(PLANS),
      monthlyFeeCents: fee(),
      withdrawalFeeCents: fee(),
      branchTransferFeeCents: fee(),
    }),
    'plan',
  ),
});

export const accountParamsSchema = object({
  plan: oneOf(PLANS),
  use: oneOf(ACCOUNT_USES),
  customName: line(MAX_ACCOUNT_NAME_LENGTH)
    .transform((name: unknown) => name || undefined)
    .optional(),
});

export type AccountTerms = Terms<
  InferType<typeof accountParamsSchema>,
  InferType<typeof accountConditionsSchema>
>;

export const planOf = ({ params, conditions }: AccountTerms) =>
  chosen(conditions.plans, 'plan', params.plan);

export const currentAccount: ProductRules<AccountTerms> = {
  name: { it: 'Conto corrente', en: 'Current account' },
  paramsSchema: accountParamsSchema,
  findMisfit: ({ params, conditions }) =>
    unlessOffered(
      'plan',
      conditions.plans.some(({ plan }) => plan === params.plan),
    ),
  keyFacts(terms, { say, money, language }) {
    const plan = planOf(terms);
    return [
      { label: say('Piano', 'Plan'), value: PLAN_NAMES[plan.plan][language] },
      {
        label: say('Prelievo da altre banche', 'Cash at other banks'),
        value: money(plan.withdrawalFeeCents),
      },
      {
        label: say('Bonifico in filiale', 'Transfer at a branch'),
        value: money(plan.branchTransferFeeCents),
      },
      {
        label: say('Canone mensile', 'Monthly fee'),
        value: money(plan.monthlyFeeCents),
        strong: true,
      },
    ];
  },
};
