import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AccountPicker from '../../accounts/AccountPicker';
import { usePayableAccounts } from '../../accounts/usePayableAccounts';
import Notice from '../../components/Notice';

const LinkedAccountField = ({ label }: { label?: string }) => {
  const { t } = useTranslation();
  const accounts = usePayableAccounts();
  const {
    field: { value, onChange },
    fieldState,
  } = useController<{ accountId: string }>({ name: 'accountId' });
  const usableId = (accounts.find(({ id }) => id === value) ?? accounts[0])?.id;

  useEffect(() => {
    if (usableId && usableId !== value) onChange(usableId);
  }, [usableId, value, onChange]);

  return (
    <>
      <AccountPicker
        accounts={accounts}
        value={usableId}
        onChange={onChange}
        label={label}
      />
      {fieldState.error && (
        <Notice tone="error" message={t('products.form.accountNeeded')} />
      )}
    </>
  );
};

export default LinkedAccountField;
