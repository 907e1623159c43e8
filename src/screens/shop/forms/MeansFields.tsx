import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  EMPLOYMENT_NAMES,
  EMPLOYMENTS,
} from '../../../../domain/products/fields';
import { useLanguage } from '../../../i18n/useLanguage';
import Card from '../../components/Card';
import FormAmountField from '../../components/FormAmountField';
import FormSelectField from '../../components/FormSelectField';
import Section from '../../components/Section';
import LinkedAccountField from './LinkedAccountField';
import type { TypedMeans } from './means';

/** What the bank asks before it lends, on a card or as a loan. */
const MeansFields = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = useFormContext<TypedMeans>();
  return (
    <Section title={t('products.form.aboutYou')}>
      <Card>
        <FormSelectField
          control={control}
          name="employment"
          label={t('products.form.employment')}
          options={EMPLOYMENTS.map(value => ({
            value,
            label: EMPLOYMENT_NAMES[value][language],
          }))}
        />
        <FormAmountField
          control={control}
          name="monthlyIncome"
          label={t('products.form.income')}
          hint={t('products.form.incomeHint')}
          large={false}
        />
      </Card>
      <LinkedAccountField label={t('products.form.linkedAccount')} />
    </Section>
  );
};

export default MeansFields;
