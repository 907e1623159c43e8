import { useTranslation } from 'react-i18next';
import {
  blankSlipSchema,
  MAX_REASON_LENGTH,
} from '../../../../domain/slips/postalSlip';
import { useCustomer } from '../../../hooks/useCustomer';
import { DIGITS } from '../../components/codeKeyboards';
import FactRow from '../../components/FactRow';
import FormField from '../../components/FormField';
import PaymentAmountField from '../checkout/PaymentAmountField';
import PaymentFormScreen from '../checkout/PaymentFormScreen';
import { useWrapping } from '../checkout/useWrapping';
import BoxNumber from './BoxNumber';
import PaperCard from './PaperCard';
import type { SlipFormProps } from './papers';
import { useCopiedSlip } from './useCopiedSlip';

const BLANK = { postalAccount: '', payeeName: '', reason: '' };

const BlankSlipForm = (props: SlipFormProps) => {
  const { t } = useTranslation();
  const wrapping = useWrapping();
  const { fullName } = useCustomer();
  const { payment, control, limits } = useCopiedSlip(
    props,
    blankSlipSchema,
    BLANK,
  );

  return (
    <PaymentFormScreen
      title={t('slips.papers.blank.title')}
      payment={payment}
      disabled={!!limits.error}
    >
      <PaperCard {...props}>
        <FormField
          control={control}
          name="postalAccount"
          label={t('slips.postalAccount')}
          trailing={<BoxNumber number={1} />}
          {...DIGITS}
        />
        <PaymentAmountField
          error={limits.error}
          trailing={<BoxNumber number={2} />}
        />
        <FormField
          control={control}
          name="payeeName"
          label={t('slips.holder')}
          autoCapitalize="words"
          autoComplete="off"
          trailing={<BoxNumber number={3} />}
        />
        <FormField
          control={control}
          name="reason"
          label={t('slips.reason')}
          counter={MAX_REASON_LENGTH}
          {...wrapping}
          trailing={<BoxNumber number={4} />}
        />
        <FactRow label={t('slips.paidBy')} value={fullName} />
      </PaperCard>
    </PaymentFormScreen>
  );
};

export default BlankSlipForm;
