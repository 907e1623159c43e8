import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_NAMES } from '../../../domain/accounts/categories';
import { toFailure } from '../../helper/failure';
import { useCopy } from '../../helper/useCopy';
import { useFormat } from '../../helper/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { useGetMovementQuery } from '../../store/api/accounts';
import { space } from '../../theme';
import Amount from '../components/Amount';
import Badge from '../components/Badge';
import Balance from '../components/Balance';
import Button from '../components/Button';
import Card from '../components/Card';
import Divider from '../components/Divider';
import FactRow from '../components/FactRow';
import Notice from '../components/Notice';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import Text from '../components/Text';
import PaymentActions from '../payments/checkout/PaymentActions';
import MovementIcon from './MovementIcon';
import { useAccountName } from './useAccountName';
import { useAccounts } from './useAccounts';

const MovementDetailScreen = ({
  route,
  navigation,
}: ScreenProps<'MovementDetail'>) => {
  const { accountId, movementId, listed } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const copy = useCopy();
  const nameOf = useAccountName();
  const account = useAccounts().accounts.find(({ id }) => id === accountId);
  const query = useGetMovementQuery({ params: { id: accountId, movementId } });
  const data = query.data ?? (listed && { ...listed, payment: null });
  const gone = query.isError && toFailure(query.error).code === 'notFound';

  return (
    <Screen title={t('accounts.movement.title')} onRefresh={query.refetch}>
      <QueryState query={{ ...query, data }}>
        {({ payment, ...movement }) => {
          const { counterparty, pending } = movement;
          const credit = movement.amountCents > 0;
          return (
            <>
              <Card>
                <View style={styles.headline}>
                  <MovementIcon movement={movement} size={52} />
                  <Balance
                    signed
                    cents={movement.amountCents}
                    tone={credit ? 'positive' : 'text'}
                  />
                  <Text variant="strong" align="center">
                    {counterparty || movement.description}
                  </Text>
                  {!gone && (
                    <Badge
                      tone={pending ? 'warning' : 'positive'}
                      icon={pending ? Clock : Check}
                      label={t(
                        pending ? 'accounts.pending' : 'accounts.booked',
                      )}
                    />
                  )}
                </View>
                <Divider />
                {!!counterparty && (
                  <FactRow
                    label={t(`accounts.movement.${credit ? 'payer' : 'payee'}`)}
                    value={counterparty}
                  />
                )}
                <FactRow
                  label={t('accounts.movement.description')}
                  value={movement.description}
                />
                <FactRow
                  label={t('accounts.movement.category')}
                  value={CATEGORY_NAMES[movement.category][language]}
                />
                <FactRow
                  label={t(
                    pending ? 'common.date' : 'accounts.movement.bookingDate',
                  )}
                  value={format.day(movement.bookingDate)}
                />
                {!pending && (
                  <FactRow
                    label={t('accounts.movement.valueDate')}
                    value={format.day(movement.valueDate)}
                  />
                )}
                {account && (
                  <FactRow
                    label={t('accounts.account')}
                    value={nameOf(account)}
                  />
                )}
                {payment && (
                  <>
                    <Divider />
                    <FactRow
                      label={t('common.reference')}
                      value={payment.reference}
                      onCopy={() => copy(payment.reference)}
                    />
                    <FactRow label={t('common.fee')}>
                      <Amount variant="label" cents={payment.feeCents} />
                    </FactRow>
                  </>
                )}
              </Card>
              {pending && (
                <Notice
                  message={t(
                    `accounts.movement.${gone ? 'noLongerPending' : 'heldNote'}`,
                  )}
                />
              )}
              {payment && !!movement.operationId && (
                <PaymentActions operationId={movement.operationId} />
              )}
              {!!counterparty && (
                <Button
                  needsNetwork
                  variant="text"
                  icon={Search}
                  label={t('accounts.movement.similar')}
                  onPress={() =>
                    navigation.push('AccountDetail', {
                      accountId,
                      filter: { search: counterparty },
                    })
                  }
                />
              )}
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
};

export default MovementDetailScreen;

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
});
