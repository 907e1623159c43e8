import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../helper/useErrorText';
import MovementsArt from '../../../images/MovementsArt';
import { useAppNavigation } from '../../../navigation/routes';
import { useListAccountsQuery } from '../../../store/api/accounts';
import { answerOnly } from '../../../store/api/answerOnly';
import AccountPicker from '../../accounts/AccountPicker';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import ResumedNotice from './ResumedNotice';
import type { PaymentForm } from './usePaymentForm';

interface Props<Values extends FieldValues> {
  title: string;
  payment: PaymentForm<Values>;
  disabled?: boolean;
  label?: string;
  actions?: ReactNode;
  /** Stands above the button. */
  footer?: ReactNode;
  children: ReactNode;
}

const PaymentFormScreen = <Values extends FieldValues>({
  payment,
  disabled,
  label,
  footer,
  children,
  ...frame
}: Props<Values>) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const navigation = useAppNavigation();
  const accountsQuery = useListAccountsQuery(undefined, {
    selectFromResult: answerOnly,
  });
  const { account, failure } = payment;

  const foot = account && (
    <>
      {failure && <Notice tone="error" message={errorText(failure)} />}
      {footer}
      <Button
        label={label ?? t('common.continue')}
        onPress={payment.submit}
        loading={payment.busy}
        disabled={disabled || payment.needsCorrection}
        needsNetwork
      />
    </>
  );
  const noAccount = (
    <EmptyState
      illustration={MovementsArt}
      title={t('payments.noAccount.title')}
      message={t('payments.noAccount.message')}
      action={{
        label: t('payments.noAccount.action'),
        onPress: () => navigation.navigate('PersonaliseAccounts'),
      }}
    />
  );

  return (
    <Screen {...frame} footer={foot}>
      <QueryState
        query={accountsQuery}
        isEmpty={() => !account}
        empty={noAccount}
      >
        {() => (
          <FormProvider {...payment.form}>
            <AccountPicker
              accounts={payment.accounts}
              value={account?.id}
              onChange={payment.chooseAccount}
            />
            {payment.resumed && (
              <ResumedNotice onStartOver={payment.startOver} />
            )}
            {children}
          </FormProvider>
        )}
      </QueryState>
    </Screen>
  );
};

export default PaymentFormScreen;
