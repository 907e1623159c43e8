import { useTranslation } from 'react-i18next';
import { MAX_ACCOUNT_NAME_LENGTH } from '../../../../domain/accounts/account';
import {
  ACCOUNT_USES,
  accountParamsSchema,
  currentAccount,
  PLAN_NAMES,
  USE_NAMES,
} from '../../../../domain/products/currentAccount';
import { useFormat } from '../../../helper/useFormat';
import Card from '../../components/Card';
import Facts from '../../components/Facts';
import FormChoiceGrid from '../../components/FormChoiceGrid';
import FormField from '../../components/FormField';
import FormSelectField from '../../components/FormSelectField';
import Section from '../../components/Section';
import { useVoice } from '../useVoice';
import FormFrame from './FormFrame';
import { useApplicationForm, type FormProps } from './useApplicationForm';

const AccountForm = ({ conditions, saved }: FormProps<'currentAccount'>) => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const voice = useVoice();
  const application = useApplicationForm({
    product: 'currentAccount',
    schema: accountParamsSchema,
    initial: {
      plan: saved?.plan ?? conditions.plans[0]?.plan ?? 'essential',
      use: saved?.use ?? 'everyday',
      customName: saved?.customName ?? '',
    },
    resumed: !!saved,
    toParams: values => values,
  });
  const { control, watch } = application.form;
  const terms = { params: watch(), conditions };

  return (
    <FormFrame application={application}>
      <Card>
        <FormChoiceGrid
          control={control}
          name="plan"
          label={t('products.form.plan')}
          columns={2}
          options={conditions.plans.map(({ plan, monthlyFeeCents }) => ({
            value: plan,
            label: PLAN_NAMES[plan][voice.language],
            detail: t('products.perMonth', {
              amount: money(monthlyFeeCents, { compact: true }),
            }),
          }))}
        />
        {!currentAccount.findMisfit(terms) && (
          <Facts facts={currentAccount.keyFacts(terms, voice)} />
        )}
      </Card>
      <Section title={t('products.form.yourAccount')}>
        <Card>
          <FormSelectField
            control={control}
            name="use"
            label={t('products.form.use')}
            hint={t('products.form.useHint')}
            options={ACCOUNT_USES.map(value => ({
              value,
              label: USE_NAMES[value][voice.language],
            }))}
          />
          <FormField
            control={control}
            name="customName"
            label={t('products.form.accountName')}
            hint={t('products.form.accountNameHint')}
            counter={MAX_ACCOUNT_NAME_LENGTH}
            autoComplete="off"
          />
        </Card>
      </Section>
    </FormFrame>
  );
};

export default AccountForm;
