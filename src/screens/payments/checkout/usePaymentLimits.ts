import { useTranslation } from 'react-i18next';
import {
  spendableCents,
  type Account,
} from '../../../../domain/accounts/account';
import { romeDay, type Day } from '../../../../domain/calendar/days';
import { FEE_CENTS } from '../../../../domain/payments/fees';
import { findLimitBreach } from '../../../../domain/payments/limits';
import type { OperationKind } from '../../../../domain/payments/operation';
import { useErrorText } from '../../../helper/useErrorText';
import { useFormat } from '../../../helper/useFormat';
import { useGetLimitsQuery } from '../../../store/api/payments';
import { answerOnly } from '../../../store/api/answerOnly';

interface Payment {
  kind: OperationKind;
  account: Account | undefined;
  amountCents: number;
  executionDate?: Day;
}

/** Says, as the amount is typed, which cap or balance it passes and what remains today. */
export function usePaymentLimits({
  kind,
  account,
  amountCents,
  executionDate,
}: Payment) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const { data: limits } = useGetLimitsQuery(undefined, {
    selectFromResult: answerOnly,
  });
  const today = limits?.today ?? romeDay(new Date());
  // A draft's date may have gone by.
  const laterDate =
    executionDate && executionDate > today ? executionDate : undefined;
  const breach = findLimitBreach({
    kind,
    amountCents,
    feeCents: FEE_CENTS[kind],
    spentTodayCents: limits?.spentTodayCents ?? 0,
    spendableCents: account && !laterDate ? spendableCents(account) : undefined,
  });

  return {
    today,
    laterDate,
    error: breach && amountCents > 0 ? errorText(breach) : undefined,
    hint:
      limits &&
      t('payments.remainingToday', {
        amount: format.money(limits.remainingTodayCents),
      }),
  };
}
