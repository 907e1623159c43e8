import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { formatFigure } from '../../../../domain/money/formatMoney';
import {
  depositParamsSchema,
  depositQuoteOf,
  exampleDeposit,
  timeDeposit,
  yieldFacts,
} from '../../../../domain/products/timeDeposit';
import { space } from '../../../theme';
import Card from '../../components/Card';
import Facts from '../../components/Facts';
import FormChoiceGrid from '../../components/FormChoiceGrid';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import { useVoice } from '../useVoice';
import AmountSlider from './AmountSlider';
import FormFrame from './FormFrame';
import LinkedAccountField from './LinkedAccountField';
import QuoteHero from './QuoteHero';
import { useApplicationForm, type FormProps } from './useApplicationForm';
import { useOfferedAmount } from './useOfferedAmount';

const DepositForm = ({ conditions, saved }: FormProps<'timeDeposit'>) => {
  const { t } = useTranslation();
  const voice = useVoice();
  const offered = useOfferedAmount(conditions);
  const start = saved ?? exampleDeposit(conditions);
  const initial = {
    accountId: saved?.accountId ?? '',
    amount: formatFigure(start.amountCents, voice.language),
    months: start.months,
  };
  const toParams = ({ amount, ...choices }: typeof initial) => ({
    ...choices,
    amountCents: offered.centsOf(amount),
  });
  const application = useApplicationForm({
    product: 'timeDeposit',
    schema: depositParamsSchema
      .omit(['amountCents'])
      .shape({ amount: offered.schema }),
    initial,
    resumed: !!saved,
    toParams,
  });

  const terms = { params: toParams(application.form.watch()), conditions };
  const quote = timeDeposit.findMisfit(terms)
    ? undefined
    : depositQuoteOf(terms);
  const hero = (
    <QuoteHero
      figures={[
        {
          label: t('products.deposit.gross'),
          value: quote && voice.money(quote.grossCents),
        },
        {
          label: t('products.deposit.net'),
          value: quote && voice.money(quote.netCents),
        },
      ]}
      caption={
        quote
          ? t('products.deposit.summary', {
              total: voice.money(quote.returnedCents),
            })
          : t('products.form.noQuote')
      }
    />
  );

  return (
    <FormFrame application={application} hero={hero}>
      <Card gap={space.lg}>
        <AmountSlider range={conditions} />
        <FormChoiceGrid
          control={application.form.control}
          name="months"
          label={t('products.form.term')}
          columns={2}
          options={conditions.durations.map(({ months, rate }) => ({
            value: months,
            label: t('products.months', { months }),
            detail: t('products.grossRate', { rate: voice.rate(rate) }),
          }))}
        />
      </Card>
      <LinkedAccountField />
      {quote && (
        <Section title={t('products.deposit.yield')}>
          <Card>
            <Facts facts={yieldFacts(quote, voice)} />
          </Card>
        </Section>
      )}
      <Notice icon={Lock} message={t('products.deposit.locked')} />
    </FormFrame>
  );
};

export default DepositForm;
