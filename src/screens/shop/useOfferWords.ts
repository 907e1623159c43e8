import { useTranslation } from 'react-i18next';
import { PLAN_NAMES } from '../../../domain/products/currentAccount';
import {
  exampleLoan,
  personalLoan,
} from '../../../domain/products/personalLoan';
import type { Fact } from '../../../domain/fact';
import type { Offers, Product } from '../../../domain/products/products';
import { basisPoints, rateOf } from '../../../domain/products/rates';
import { useFormat } from '../../helper/useFormat';
import { useVoice } from './useVoice';

type Describers = {
  [P in Product]: (conditions: NonNullable<Offers[P]>) => {
    highlight: string;
    facts: Fact[];
  };
};

/** Gives an offer's one-line highlight and the conditions that its page lists. */
export function useOfferWords<P extends Product>(
  product: P,
  conditions: NonNullable<Offers[P]>,
) {
  const { t } = useTranslation();
  const format = useFormat();
  const voice = useVoice();
  const money = (cents: number) => format.money(cents, { compact: true });

  const describers: Describers = {
    currentAccount: ({ plans }) => ({
      highlight: t('products.currentAccount.highlight', {
        fee: money(Math.min(...plans.map(plan => plan.monthlyFeeCents))),
      }),
      facts: plans.map(({ plan, monthlyFeeCents }) => ({
        label: t('products.planNamed', {
          plan: PLAN_NAMES[plan][voice.language],
        }),
        value: t('products.perMonth', { amount: money(monthlyFeeCents) }),
      })),
    }),
    timeDeposit: ({ durations, minCents, maxCents }) => ({
      highlight: t('products.timeDeposit.highlight', {
        rate: voice.rate(
          rateOf(
            Math.max(...durations.map(({ rate }) => Number(basisPoints(rate)))),
          ),
        ),
      }),
      facts: [
        ...durations.map(({ months, rate }) => ({
          label: t('products.months', { months }),
          value: t('products.grossRate', { rate: voice.rate(rate) }),
        })),
        {
          label: t('common.amount'),
          value: t('products.range', {
            min: money(minCents),
            max: money(maxCents),
          }),
        },
      ],
    }),
    creditCard: ({ limits }) => ({
      highlight: t('products.creditCard.highlight', {
        fee: money(Math.min(...limits.map(limit => limit.annualFeeCents))),
      }),
      facts: limits.map(({ limitCents, annualFeeCents }) => ({
        label: t('products.limitOf', { amount: money(limitCents) }),
        value: t('products.perYear', { amount: money(annualFeeCents) }),
      })),
    }),
    personalLoan: offer => ({
      highlight: t('products.range', {
        min: money(offer.minCents),
        max: money(offer.maxCents),
      }),
      facts: personalLoan.keyFacts(exampleLoan(offer), voice),
    }),
  };
  return describers[product](conditions);
}
