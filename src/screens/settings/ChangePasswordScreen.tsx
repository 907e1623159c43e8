import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { string } from '../../../domain/api/yup';
import { passwordChangeSchema } from '../../../domain/settings/api';
import { toFailure, type Failure } from '../../helper/failure';
import { useErrorText } from '../../helper/useErrorText';
import { useChallengePasswordChangeMutation } from '../../store/api/settings';
import Button from '../components/Button';
import Card from '../components/Card';
import FormField from '../components/FormField';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import PasswordCodeStep, { type StartedChange } from './PasswordCodeStep';

const resolver = yupResolver(
  passwordChangeSchema.shape({
    repeated: string()
      .required()
      .test(
        'same',
        'passwordsDiffer',
        (repeated, { parent }) => repeated === parent.newPassword,
      ),
  }),
);

// Both steps share a route, so that no password enters the navigation state.
const ChangePasswordScreen = () => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [requestCode, { isLoading }] = useChallengePasswordChangeMutation();
  const [started, setStarted] = useState<StartedChange>();
  const [failure, setFailure] = useState<Failure>();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver,
    mode: 'onTouched',
    defaultValues: { currentPassword: '', newPassword: '', repeated: '' },
  });

  const submit = handleSubmit(async ({ repeated, ...change }) => {
    if (isLoading) return;
    setFailure(undefined);
    try {
      const challenge = await requestCode({ body: change }).unwrap();
      setStarted({ change, challenge });
    } catch (error) {
      const refusal = toFailure(error);
      if (refusal.code === 'wrongPassword') {
        const message = errorText(refusal);
        setError('currentPassword', { message }, { shouldFocus: true });
      } else {
        setFailure(refusal);
      }
    }
  });

  if (started) {
    return (
      <PasswordCodeStep {...started} onBack={() => setStarted(undefined)} />
    );
  }
  return (
    <Screen
      title={t('settings.links.ChangePassword.title')}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => submit()}
          loading={isLoading}
          needsNetwork
        />
      }
    >
      <Card>
        <FormField
          control={control}
          name="currentPassword"
          label={t('settings.password.current')}
          password
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <FormField
          control={control}
          name="newPassword"
          label={t('settings.password.new')}
          hint={t('settings.password.hint')}
          password
          autoComplete="new-password"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('repeated')}
        />
        <FormField
          control={control}
          name="repeated"
          label={t('settings.password.repeated')}
          password
          autoComplete="new-password"
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
        />
      </Card>
      {failure && <Notice tone="error" message={errorText(failure)} />}
      <Notice message={t('settings.password.next')} />
    </Screen>
  );
};

export default ChangePasswordScreen;
