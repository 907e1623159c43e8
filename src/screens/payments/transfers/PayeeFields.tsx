import Users from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inGroupsOfFour } from '../../../../domain/text';
import FormField from '../../components/FormField';
import IconButton from '../../components/IconButton';
import IbanField, { VALIDATED } from '../checkout/IbanField';
import { useWrapping } from '../checkout/useWrapping';
import PayeeSheet, { type Payee } from './PayeeSheet';
import type { TransferForm } from './useTransferForm';

interface Props {
  payment: TransferForm;
  ibanError?: string;
}

const PayeeFields = ({ payment: { form, account }, ibanError }: Props) => {
  const { t } = useTranslation();
  const wrapping = useWrapping();
  const [choosing, setChoosing] = useState(false);

  function choose({ name, iban }: Payee) {
    form.setValue('payeeName', name, VALIDATED);
    form.setValue('iban', inGroupsOfFour(iban), VALIDATED);
    setChoosing(false);
  }

  return (
    <>
      <FormField
        control={form.control}
        name="payeeName"
        {...wrapping}
        label={t('transfers.payee')}
        placeholder={t('transfers.payeePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('iban')}
        trailing={
          <IconButton
            icon={Users}
            label={t('transfers.payees.title')}
            onPress={() => setChoosing(true)}
          />
        }
      />
      <IbanField
        error={ibanError}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('amount')}
      />
      <PayeeSheet
        visible={choosing}
        payingAccountId={account?.id}
        onChoose={choose}
        onClose={() => setChoosing(false)}
      />
    </>
  );
};

export default PayeeFields;
