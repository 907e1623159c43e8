import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isReversed } from '../../../../domain/accounts/movementFilter';
import { checkedBy } from '../../../../domain/api/schemas';
import { object } from '../../../../domain/api/yup';
import { formatFigure } from '../../../../domain/money/formatMoney';
import { parseAmount } from '../../../../domain/money/parseAmount';
import { useLanguage } from '../../../i18n/useLanguage';
import Button from '../../components/Button';
import FormAmountField from '../../components/FormAmountField';
import Sheet from '../../components/Sheet';
import { centsOf } from '../../payments/checkout/centsOf';
import type { FilterSheetProps } from './useFilter';

/** Blank and zero both mean that there is no bound. */
const bound = () =>
  checkedBy(parseAmount)
    .transform((typed: string) => (/^[\s0.,]*$/.test(typed) ? '' : typed))
    .notRequired()
    .nonNullable()
    .defined();

const boundOf = (typed: string) => centsOf(typed) || undefined;

const rangeSchema = object({
  min: bound(),
  max: bound().test(
    'order',
    'amountRangeReversed',
    (max, { parent }) => !isReversed(boundOf(parent.min), boundOf(max)),
  ),
});

const AmountSheet = ({ filter, onApply, onClose }: FilterSheetProps) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const textOf = (cents?: number) =>
    cents ? formatFigure(cents, language) : '';
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(rangeSchema),
    defaultValues: {
      min: textOf(filter.minCents),
      max: textOf(filter.maxCents),
    },
  });
  const apply = handleSubmit(({ min, max }) =>
    onApply({ minCents: boundOf(min), maxCents: boundOf(max) }),
  );

  return (
    <Sheet
      visible
      title={t('accounts.filters.amount')}
      onClose={onClose}
      footer={<Button label={t('accounts.filters.apply')} onPress={apply} />}
    >
      <FormAmountField
        control={control}
        name="min"
        label={t('accounts.filters.min')}
      />
      <FormAmountField
        control={control}
        name="max"
        label={t('accounts.filters.max')}
        hint={t('accounts.filters.amountHint')}
        onSubmitEditing={() => apply()}
      />
    </Sheet>
  );
};

export default AmountSheet;
