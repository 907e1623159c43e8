import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../../helper/useErrorText';
import type { ScreenProps } from '../../../navigation/routes';
import {
  useListRibaBillsQuery,
  useRefuseRibaBillMutation,
} from '../../../store/api/collections';
import AccountPicker from '../../accounts/AccountPicker';
import { usePayableAccounts } from '../../accounts/usePayableAccounts';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { showToast } from '../../components/toast';
import { useCheckout } from '../checkout/useCheckout';
import { usePaymentLimits } from '../checkout/usePaymentLimits';
import FinalStepButton from './FinalStepButton';
import RibaBillCard from './RibaBillCard';

const kind = 'riba';

const RibaBillScreen = ({ route, navigation }: ScreenProps<'RibaBill'>) => {
  const { billId } = route.params;
  const { t } = useTranslation();
  const errorText = useErrorText();
  const bills = useListRibaBillsQuery();
  const bill = bills.data?.items.find(({ id }) => id === billId);
  const { amountCents = 0, operationId } = bill ?? {};

  const accounts = usePayableAccounts();
  const [chosenId, setChosenId] = useState<string>();
  const account =
    accounts.find(({ id }) => id === (chosenId ?? bill?.accountId)) ??
    accounts[0];
  const limits = usePaymentLimits({ kind, account, amountCents });
  const obstacle = account ? limits.error : t('payments.noAccount.message');
  const checkout = useCheckout(`riba/${billId}`);
  const [refuse] = useRefuseRibaBillMutation();

  async function pay() {
    if (!account) return;
    try {
      await checkout.start({
        kind,
        accountId: account.id,
        amountCents,
        payload: { billId },
      });
    } catch (error) {
      showToast(errorText(error), 'error');
      bills.refetch();
    }
  }

  const footer =
    bill?.status === 'due' ? (
      <>
        {obstacle && <Notice tone="error" message={obstacle} />}
        <FinalStepButton
          step="refuse"
          creditor={bill.creditor}
          perform={() => refuse({ params: { id: billId } })}
        />
        <Button
          label={t('collections.riba.pay')}
          onPress={pay}
          loading={checkout.busy}
          disabled={!!obstacle}
          needsNetwork
        />
      </>
    ) : (
      operationId && (
        <Button
          label={t('collections.riba.seePayment')}
          onPress={() => navigation.navigate('Outcome', { operationId })}
        />
      )
    );

  return (
    <Screen title={t('collections.riba.title')} footer={footer}>
      <QueryState
        query={{
          ...bills,
          data: bill,
          error: bills.error ?? { code: 'notFound' },
        }}
      >
        {found => <RibaBillCard bill={found} />}
      </QueryState>
      {bill?.status === 'due' && account && (
        <AccountPicker
          accounts={accounts}
          value={account.id}
          onChange={setChosenId}
        />
      )}
      {bill && bill.status !== 'paid' && (
        <Notice message={t(`collections.riba.about.${bill.status}`)} />
      )}
    </Screen>
  );
};

export default RibaBillScreen;
