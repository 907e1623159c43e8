import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatFigure } from '../../../../domain/money/formatMoney';
import { useLanguage } from '../../../i18n/useLanguage';
import type { FieldProps } from '../../components/Field';
import FormAmountField from '../../components/FormAmountField';
import { centsOf } from './centsOf';

/** The `amount` of the payment form around it. Once left, it shows the figure as it was understood. */
const PaymentAmountField = (props: Partial<FieldProps>) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, getValues, setValue } = useFormContext<{ amount: string }>();

  function writeInFull() {
    const cents = centsOf(getValues('amount'));
    if (cents) setValue('amount', formatFigure(cents, language));
  }

  return (
    <FormAmountField
      control={control}
      name="amount"
      label={t('common.amount')}
      onBlur={writeInFull}
      {...props}
    />
  );
};

export default PaymentAmountField;
