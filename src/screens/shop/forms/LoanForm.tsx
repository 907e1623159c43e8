import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PURPOSE_NAMES } from '../../../../domain/products/personalLoan';
import { space } from '../../../theme';
import Card from '../../components/Card';
import FormChoiceGrid from '../../components/FormChoiceGrid';
import FormField from '../../components/FormField';
import Slider from '../../components/Slider';
import { useVoice } from '../useVoice';
import AmountSlider from './AmountSlider';
import FormFrame from './FormFrame';
import LoanCost from './LoanCost';
import MeansFields from './MeansFields';
import QuoteHero from './QuoteHero';
import type { FormProps } from './useApplicationForm';
import { useLoanForm } from './useLoanForm';

const STEP_MONTHS = 6;

const LoanForm = (props: FormProps<'personalLoan'>) => {
  const { conditions } = props;
  const { t } = useTranslation();
  const { money, rate, language } = useVoice();
  const { application, months, quote } = useLoanForm(props);
  const { control, setValue } = application.form;

  const hero = (
    <QuoteHero
      figures={[
        {
          label: t('products.loan.instalment'),
          value: quote && money(quote.instalmentCents),
        },
        { label: t('products.loan.taeg'), value: quote && rate(quote.taeg) },
      ]}
      caption={
        quote
          ? t('products.loan.summary', {
              tan: rate(quote.tan),
              total: money(quote.totalDueCents),
            })
          : t('products.form.noQuote')
      }
    />
  );

  return (
    <FormFrame application={application} hero={hero}>
      <Card gap={space.lg}>
        <AmountSlider range={conditions} />
        <View>
          <FormField
            control={control}
            name="months"
            label={t('products.form.term')}
            suffix={t('products.form.monthsUnit')}
            inputMode="numeric"
            autoComplete="off"
            selectTextOnFocus
            large
          />
          <Slider
            label={t('products.form.adjustTerm')}
            value={months}
            min={conditions.minMonths}
            max={conditions.maxMonths}
            step={STEP_MONTHS}
            describe={count => t('products.months', { months: count })}
            onChange={count =>
              setValue('months', String(count), { shouldValidate: true })
            }
          />
        </View>
        <FormChoiceGrid
          control={control}
          name="purpose"
          label={t('products.form.purpose')}
          columns={2}
          options={conditions.purposes.map(({ purpose, tan }) => ({
            value: purpose,
            label: PURPOSE_NAMES[purpose][language],
            detail: `TAN ${rate(tan)}`,
          }))}
        />
      </Card>
      {quote && <LoanCost quote={quote} />}
      <MeansFields />
    </FormFrame>
  );
};

export default LoanForm;
