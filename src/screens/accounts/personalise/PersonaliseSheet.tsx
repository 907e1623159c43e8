import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ACCOUNT_COLOURS,
  accountColour,
  MAX_ACCOUNT_NAME_LENGTH,
  type Account,
} from '../../../../domain/accounts/account';
import { personaliseAccount } from '../../../../domain/accounts/api';
import { useErrorText } from '../../../helper/useErrorText';
import { usePersonaliseAccountMutation } from '../../../store/api/accounts';
import { PALETTE } from '../../../theme';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Swatches from '../../components/Swatches';
import SwitchRow from '../../components/SwitchRow';
import { showToast } from '../../components/toast';
import { useAccountName } from '../useAccountName';

interface Props {
  account: Account;
  onClose(): void;
}

const PersonaliseSheet = ({ account, onClose }: Props) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const nameOf = useAccountName();
  const [personalise, { error, isLoading }] = usePersonaliseAccountMutation();
  const [leaving, setLeaving] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    mode: 'onChange',
    resolver: yupResolver(personaliseAccount.body),
    defaultValues: {
      customName: account.customName ?? '',
      colour: accountColour(account),
      hidden: account.hidden,
    },
  });

  const save = handleSubmit(async body => {
    const { data } = await personalise({ params: { id: account.id }, body });
    if (!data) return;
    onClose();
    showToast(t('accounts.personalise.saved'));
  });

  return (
    <Sheet
      visible
      title={nameOf(account)}
      onClose={isDirty ? () => setLeaving(true) : onClose}
      footer={
        <>
          {leaving && (
            <Notice
              tone="warning"
              message={t('accounts.personalise.unsaved')}
              action={{
                label: t('accounts.personalise.discard'),
                onPress: onClose,
              }}
            />
          )}
          {error && <Notice tone="error" message={errorText(error)} />}
          <Button
            needsNetwork
            label={t('common.save')}
            loading={isLoading}
            onPress={save}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="customName"
        label={t('accounts.personalise.name')}
        placeholder={nameOf({ ...account, customName: null })}
        counter={MAX_ACCOUNT_NAME_LENGTH}
        autoComplete="off"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="colour"
        render={({ field }) => (
          <Swatches
            label={t('accounts.personalise.colour')}
            options={ACCOUNT_COLOURS.map(value => ({
              value,
              label: t(`accounts.colours.${value}`),
              colour: PALETTE[value],
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="hidden"
        render={({ field }) => (
          <Card tone="tint" padded={false}>
            <SwitchRow
              title={t('accounts.personalise.hide')}
              subtitle={t('accounts.personalise.hideHint')}
              value={!!field.value}
              onChange={field.onChange}
            />
          </Card>
        )}
      />
    </Sheet>
  );
};

export default PersonaliseSheet;
