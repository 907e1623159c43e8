import Users from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { parseIban } from '../../../../domain/identifiers/iban';
import { compactCode, inGroupsOfFour } from '../../../../domain/text';
import { useTheme } from '../../../theme';
import FormField from '../../components/FormField';
import IconButton from '../../components/IconButton';
import PayeeSheet, { type Payee } from './PayeeSheet';
import type { TransferForm } from './useTransferForm';

const COUNTRY_AND_CHECK_DIGITS = 4;
const IBAN_FITS_FROM_WIDTH = 375;
const VALIDATE = { shouldValidate: true, shouldTouch: true };

interface Props {
  payment: TransferForm;
  ibanError?: string;
}

const PayeeFields = ({ payment: { form, account }, ibanError }: Props) => {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  const { width } = useWindowDimensions();
  const [choosing, setChoosing] = useState(false);

  /** A whole IBAN is judged at once; one that is still short, only on leaving the field. */
  function judgeIban(typed: string) {
    const iban = parseIban(typed);
    if (iban.ok) form.setValue('iban', inGroupsOfFour(iban.value), VALIDATE);
    else if (
      iban.reason !== 'ibanLength' &&
      compactCode(typed).length > COUNTRY_AND_CHECK_DIGITS
    ) {
      form.setValue('iban', typed, VALIDATE);
    }
  }

  function choose({ name, iban }: Payee) {
    form.setValue('payeeName', name, VALIDATE);
    judgeIban(iban);
    setChoosing(false);
  }

  return (
    <>
      <FormField
        control={form.control}
        name="payeeName"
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
      <FormField
        control={form.control}
        name="iban"
        label="IBAN"
        dense
        multiline={largeText || width < IBAN_FITS_FROM_WIDTH}
        submitBehavior="submit"
        valid={parseIban(form.watch('iban')).ok}
        error={ibanError}
        onChangeText={judgeIban}
        autoCapitalize="characters"
        autoComplete="off"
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
