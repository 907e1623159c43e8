import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatFigure } from '../../../../domain/money/formatMoney';
import {
  parseOfferedAmount,
  type AmountRange,
} from '../../../../domain/products/amountRange';
import { useFormat } from '../../../helper/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import FormAmountField from '../../components/FormAmountField';
import Slider from '../../components/Slider';

const STEP_CENTS = 50_000;

const AmountSlider = ({ range }: { range: AmountRange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const { control, watch, setValue } = useFormContext<{ amount: string }>();
  const typed = parseOfferedAmount(watch('amount'), range);

  return (
    <View>
      <FormAmountField
        control={control}
        name="amount"
        label={t('common.amount')}
        selectTextOnFocus
      />
      <Slider
        label={t('products.form.adjustAmount')}
        value={typed.ok ? typed.value : 0}
        min={range.minCents}
        max={range.maxCents}
        step={STEP_CENTS}
        describe={cents => format.money(cents, { compact: true })}
        onChange={cents =>
          setValue('amount', formatFigure(cents, language), {
            shouldValidate: true,
          })
        }
      />
    </View>
  );
};

export default AmountSlider;
