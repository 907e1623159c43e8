import { useTranslation } from 'react-i18next';
import {
  arrowSlipSchema,
  EXEMPTION_CODES,
} from '../../../../domain/slips/arrowSlip';
import { MAX_REASON_LENGTH } from '../../../../domain/slips/postalSlip';
import Card from '../../components/Card';
import { LETTERS_AND_DIGITS } from '../../components/codeKeyboards';
import FormField from '../../components/FormField';
import FormSelectField from '../../components/FormSelectField';
import Section from '../../components/Section';
import Text from '../../components/Text';
import IbanField from '../checkout/IbanField';
import PaymentAmountField from '../checkout/PaymentAmountField';
import PaymentFormScreen from '../checkout/PaymentFormScreen';
import { useWrapping } from '../checkout/useWrapping';
import BoxNumber from './BoxNumber';
import PaperCard from './PaperCard';
import type { SlipFormProps } from './papers';
import { useCopiedSlip } from './useCopiedSlip';

const CINS = ['amountCin', 'middleCin', 'overallCin'] as const;

const BLANK = {
  payeeName: '',
  iban: '',
  reason: '',
  paymentCode: '',
  amountCin: '',
  middleCin: '',
  overallCin: '',
  exemptionCode: '1',
};

const ArrowSlipForm = (props: SlipFormProps) => {
  const { t } = useTranslation();
  const wrapping = useWrapping();
  const { payment, control, limits } = useCopiedSlip(
    props,
    arrowSlipSchema,
    BLANK,
  );

  return (
    <PaymentFormScreen
      title={t('slips.papers.arrow.title')}
      payment={payment}
      disabled={!!limits.error}
    >
      <PaperCard {...props}>
        <FormField
          control={control}
          name="payeeName"
          label={t('slips.creditor')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <IbanField valid={false} trailing={<BoxNumber number={1} />} />
        <PaymentAmountField
          error={limits.error}
          trailing={<BoxNumber number={2} />}
        />
        <FormField
          control={control}
          name="reason"
          label={t('slips.reason')}
          counter={MAX_REASON_LENGTH}
          {...wrapping}
        />
      </PaperCard>
      <Section title={t('slips.codeline')}>
        <Card>
          <Text variant="small" tone="muted">
            {t('slips.codelineHint')}
          </Text>
          <FormField
            control={control}
            name="paymentCode"
            label={t('slips.paymentCode')}
            dense
            trailing={<BoxNumber number={3} />}
            {...wrapping}
            {...LETTERS_AND_DIGITS}
          />
          {CINS.map(name => (
            <FormField
              key={name}
              control={control}
              name={name}
              label={t(`slips.${name}`)}
              trailing={<BoxNumber number={4} />}
              {...LETTERS_AND_DIGITS}
            />
          ))}
          <FormSelectField
            control={control}
            name="exemptionCode"
            label={t('slips.exemptionCode')}
            options={EXEMPTION_CODES.map(value => ({ value, label: value }))}
          />
        </Card>
      </Section>
    </PaymentFormScreen>
  );
};

export default ArrowSlipForm;
