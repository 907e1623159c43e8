import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { credentialsSchema } from '../../../domain/auth/api';
import { toFailure, type Failure } from '../../helper/failure';
import { useErrorText } from '../../helper/useErrorText';
import { useSignInMutation } from '../../store/api/auth';
import { useAppSelector } from '../../store/hooks';
import { selectUnsentLanguage } from '../../store/reducers/preferences';
import { selectSessionEnd } from '../../store/reducers/session';
import Button from '../components/Button';
import Card from '../components/Card';
import FormField from '../components/FormField';
import Notice from '../components/Notice';
import Text from '../components/Text';
import { isLockOut } from './authorisation/progress';

const resolver = yupResolver(credentialsSchema.omit(['language']));

const SignInCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const endedBy = useAppSelector(selectSessionEnd);
  const language = useAppSelector(selectUnsentLanguage);
  const [signIn, { isLoading }] = useSignInMutation();
  const [failure, setFailure] = useState<Failure>();
  const { control, handleSubmit, resetField, setFocus } = useForm({
    resolver,
    defaultValues: { customerCode: '', password: '' },
  });

  const submit = handleSubmit(async credentials => {
    if (isLoading) return;
    setFailure(undefined);
    try {
      const challenge = await signIn({
        body: { ...credentials, language },
      }).unwrap();
      resetField('password');
      navigation.navigate('SignInCode', { challenge });
    } catch (error) {
      const refusal = toFailure(error);
      if (isLockOut(refusal)) {
        resetField('password');
        navigation.navigate('Locked', { lockedUntil: refusal.lockedUntil });
      } else {
        setFailure(refusal);
      }
    }
  });

  return (
    <Card>
      <Text variant="title" role="heading">
        {t('auth.signIn.title')}
      </Text>
      {endedBy && endedBy !== 'signedOut' && !failure && (
        <Notice message={t(`auth.signIn.endedBy.${endedBy}`)} />
      )}
      <FormField
        control={control}
        name="customerCode"
        label={t('auth.signIn.customerCode')}
        inputMode="numeric"
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('auth.signIn.password')}
        password
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      {failure && <Notice tone="error" message={errorText(failure)} />}
      <Button
        label={t('common.continue')}
        onPress={() => submit()}
        loading={isLoading}
        needsNetwork
      />
    </Card>
  );
};

export default SignInCard;
