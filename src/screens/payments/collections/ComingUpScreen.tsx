import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { upcomingCents } from '../../../../domain/collections/comingUp';
import CalendarArt from '../../../images/CalendarArt';
import type { ScreenProps } from '../../../navigation/routes';
import { useListAccountsQuery } from '../../../store/api/accounts';
import { useListUpcomingPaymentsQuery } from '../../../store/api/collections';
import Balance from '../../components/Balance';
import EmptyState from '../../components/EmptyState';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import Projection from './Projection';
import { useUpcomingSummary } from './useUpcomingSummary';

const ComingUpScreen = ({ navigation }: ScreenProps<'ComingUp'>) => {
  const { t } = useTranslation();
  const summarise = useUpcomingSummary();
  const upcoming = useListUpcomingPaymentsQuery();
  const accounts = useListAccountsQuery();
  const payments = upcoming.data?.items ?? [];

  return (
    <Screen
      title={t('collections.comingUp.title')}
      onRefresh={() => Promise.all([upcoming.refetch(), accounts.refetch()])}
      hero={
        payments.length > 0 && (
          <View>
            <Balance cents={upcomingCents(payments)} tone="onBand" />
            <Text variant="small" tone="onBand">
              {summarise(payments)}
            </Text>
          </View>
        )
      }
    >
      <QueryState
        query={upcoming}
        isEmpty={() => payments.length === 0}
        empty={
          <EmptyState
            illustration={CalendarArt}
            title={t('collections.comingUp.empty.title')}
            message={t('collections.comingUp.empty.message')}
            action={{
              label: t('collections.comingUp.empty.action'),
              needsNetwork: true,
              onPress: () =>
                navigation.navigate('Transfer', { kind: 'transfer' }),
            }}
          />
        }
      >
        {() => (
          <QueryState query={accounts}>
            {({ items }) => <Projection upcoming={payments} accounts={items} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
};

export default ComingUpScreen;
