import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isReversed } from '../../../../domain/accounts/movementFilter';
import { object } from '../../../../domain/api/yup';
import { formatFigure } from '../../../../domain/money/formatMoney';
import { useLanguage } from '../../../i18n/useLanguage';
import Button from '../../components/Button';
import FormAmountField from '../../components/FormAmountField';
import Sheet from '../../components/Sheet';
import { centsOf, optionalAmount } from '../optionalAmount';
import type { FilterSheetProps } from './useFilter';

const rangeSchema = object({
  min: optionalAmount(),
  max: optionalAmount().test(
    'order',
    'amountRangeReversed',
    (max, { parent }) => !isReversed(centsOf(parent.min), centsOf(max)),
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
    onApply({ minCents: centsOf(min), maxCents: centsOf(max) }),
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
        placeholder=""
        hint={t('accounts.filters.amountHint')}
        onSubmitEditing={() => apply()}
      />
    </Sheet>
  );
};

export default AmountSheet;
