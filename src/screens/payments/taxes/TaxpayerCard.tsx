import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Day } from '../../../../domain/calendar/days';
import { parseTaxCode } from '../../../../domain/identifiers/taxCode';
import type { F24 } from '../../../../domain/taxes/f24';
import { F24_FORMS } from '../../../../domain/taxes/f24Sheet';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { DIGITS, LETTERS_AND_DIGITS } from '../../components/codeKeyboards';
import FormField from '../../components/FormField';
import Segments from '../../components/Segments';
import { useWrapping } from '../checkout/useWrapping';

export type F24Values = F24 & { executionDate?: Day };

const RARE_BOXES = [
  'secondTaxCode',
  'roleCode',
  'officeCode',
  'actCode',
  'operationCode',
] as const;

const TaxpayerCard = ({ form }: { form: UseFormReturn<F24Values> }) => {
  const { t } = useTranslation();
  const wrapping = useWrapping();
  const { control } = form;
  const values = form.watch();
  const [showsAll, setShowsAll] = useState(
    RARE_BOXES.some(name => values[name]),
  );

  return (
    <Card>
      <Segments
        label={t('taxes.f24.form')}
        options={F24_FORMS.map(value => ({
          value,
          label: t(`taxes.f24.${value}`),
        }))}
        value={values.form}
        onChange={chosen => form.setValue('form', chosen)}
      />
      <FormField
        control={control}
        name="taxpayerCode"
        label={t('taxes.f24.taxpayerCode')}
        valid={parseTaxCode(values.taxpayerCode).ok}
        {...wrapping}
        {...LETTERS_AND_DIGITS}
      />
      <FormField
        control={control}
        name="taxpayerName"
        label={t('taxes.f24.taxpayerName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      {showsAll ? (
        RARE_BOXES.map(name => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`taxes.f24.${name}`)}
            {...(name === 'actCode' ? DIGITS : LETTERS_AND_DIGITS)}
          />
        ))
      ) : (
        <Button
          variant="text"
          compact
          icon={ChevronDown}
          label={t('taxes.f24.moreBoxes')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
};

export default TaxpayerCard;
