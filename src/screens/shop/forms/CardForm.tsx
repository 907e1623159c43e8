import { useTranslation } from 'react-i18next';
import {
  cardParamsSchema,
  creditCard,
  MAX_CARD_NAME_LENGTH,
  parseCardName,
} from '../../../../domain/products/creditCard';
import { useFormat } from '../../../helper/useFormat';
import { useCustomer } from '../../../hooks/useCustomer';
import { space } from '../../../theme';
import Card from '../../components/Card';
import Facts from '../../components/Facts';
import FormChoiceGrid from '../../components/FormChoiceGrid';
import FormField from '../../components/FormField';
import { centsOf } from '../../payments/checkout/centsOf';
import { useVoice } from '../useVoice';
import CardPreview from './CardPreview';
import FormFrame from './FormFrame';
import { typedMeans, typedMeansFields } from './means';
import MeansFields from './MeansFields';
import { useApplicationForm, type FormProps } from './useApplicationForm';

const schema = cardParamsSchema
  .omit(['monthlyIncomeCents'])
  .shape(typedMeansFields);

function embossed(name: string) {
  const parsed = parseCardName(name);
  return parsed.ok ? parsed.value : '';
}

const CardForm = ({ conditions, saved }: FormProps<'creditCard'>) => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const voice = useVoice();
  const { fullName } = useCustomer();
  const application = useApplicationForm({
    product: 'creditCard',
    schema,
    initial: {
      accountId: saved?.accountId ?? '',
      limitCents: saved?.limitCents ?? conditions.limits[0]?.limitCents ?? 0,
      nameOnCard: saved?.nameOnCard ?? embossed(fullName),
      ...typedMeans(saved, voice.language),
    },
    resumed: !!saved,
    toParams: ({ monthlyIncome, ...choices }) => ({
      ...choices,
      monthlyIncomeCents: centsOf(monthlyIncome),
    }),
  });
  const { control, watch } = application.form;
  const terms = { params: watch(), conditions };

  return (
    <FormFrame application={application}>
      <Card gap={space.lg}>
        <CardPreview name={embossed(terms.params.nameOnCard)} />
        <FormField
          control={control}
          name="nameOnCard"
          label={t('products.form.nameOnCard')}
          counter={MAX_CARD_NAME_LENGTH}
          autoCapitalize="characters"
          autoComplete="name"
          autoCorrect={false}
        />
        <FormChoiceGrid
          control={control}
          name="limitCents"
          label={t('products.form.limit')}
          options={conditions.limits.map(({ limitCents }) => ({
            value: limitCents,
            label: money(limitCents, { compact: true }),
          }))}
        />
        {!creditCard.findMisfit(terms) && (
          <Facts facts={creditCard.keyFacts(terms, voice)} />
        )}
      </Card>
      <MeansFields />
    </FormFrame>
  );
};

export default CardForm;
