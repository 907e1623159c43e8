import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../helper/useErrorText';
import MovementsArt from '../../../images/MovementsArt';
import { useAppNavigation } from '../../../navigation/routes';
import { useListAccountsQuery } from '../../../store/api/accounts';
import AccountPicker from '../../accounts/AccountPicker';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import type { PaymentForm } from './usePaymentForm';

interface Props {
  title: string;
  payment: Omit<PaymentForm, 'form'>;
  disabled?: boolean;
  label?: string;
  actions?: ReactNode;
  /** Stands above the button. */
  footer?: ReactNode;
  /** For a form that explains `payment.failure` itself. */
  hideFailure?: boolean;
  children: ReactNode;
}

const PaymentFormScreen = ({
  payment,
  disabled,
  label,
  footer,
  hideFailure,
  children,
  ...frame
}: Props) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const navigation = useAppNavigation();
  const accountsQuery = useListAccountsQuery();
  const { account, failure } = payment;

  const foot = account && (
    <>
      {failure && !hideFailure && (
        <Notice tone="error" message={errorText(failure)} />
      )}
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
          <>
            <AccountPicker
              accounts={payment.accounts}
              value={account?.id}
              onChange={payment.chooseAccount}
            />
            {children}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default PaymentFormScreen;
