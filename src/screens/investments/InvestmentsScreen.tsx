import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { totalOf } from '../../../domain/investments/position';
import InvestmentsArt from '../../images/InvestmentsArt';
import { useAppNavigation } from '../../navigation/routes';
import {
  useGetPensionFundQuery,
  useListPositionsQuery,
} from '../../store/api/investments';
import { useListProposalsQuery } from '../../store/api/proposals';
import { answerOnly } from '../../store/api/answerOnly';
import Balance from '../components/Balance';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import ListRow from '../components/ListRow';
import Notice from '../components/Notice';
import QueryState from '../components/QueryState';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import Text from '../components/Text';
import NewProposalBanner from '../proposals/NewProposalBanner';
import CatalogueLink from './catalogue/CatalogueLink';
import { useOrders } from './orders/useOrders';
import AllocationCard from './portfolio/AllocationCard';
import PensionRow from './portfolio/PensionRow';
import Positions from './portfolio/Positions';
import { useInvestmentFormat } from './useInvestmentFormat';

const InvestmentsScreen = () => {
  const { t } = useTranslation();
  const format = useInvestmentFormat();
  const navigation = useAppNavigation();
  const portfolio = useListPositionsQuery();
  const pension = useGetPensionFundQuery(undefined, {
    selectFromResult: answerOnly,
  });
  const orders = useOrders();
  const proposals = useListProposalsQuery(undefined, {
    selectFromResult: answerOnly,
  });
  const positions = portfolio.data?.items ?? [];
  const total = totalOf(positions);
  const fetchedAt = portfolio.fulfilledTimeStamp;
  const refresh = () =>
    Promise.all(
      [portfolio, pension, orders.query, proposals].map(query =>
        query.refetch(),
      ),
    );

  return (
    <Screen
      variant="tab"
      title={t('investments.title')}
      actions={
        <IconButton
          icon={Inbox}
          tone="onBand"
          label={t('investments.proposals')}
          onPress={() => navigation.navigate('Proposals')}
        />
      }
      hero={
        positions.length > 0 && (
          <>
            <Balance cents={total.valueCents} tone="onBand" />
            <Text variant="small" tone="onBand">
              {t('investments.sincePurchase', { gain: format.gain(total) })}
            </Text>
          </>
        )
      }
      offlineText={
        fetchedAt
          ? t('investments.offline', {
              moment: format.moment(new Date(fetchedAt).toISOString()),
            })
          : undefined
      }
      onRefresh={refresh}
    >
      <QueryState
        query={{ ...portfolio, refetch: refresh }}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            illustration={InvestmentsArt}
            title={t('investments.empty.title')}
            message={t('investments.empty.message')}
            action={{
              label: t('investments.empty.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Shop' }),
            }}
          />
        }
      >
        {({ items }) => <AllocationCard positions={items} />}
      </QueryState>
      <NewProposalBanner />
      {orders.openCount > 0 && (
        <Notice
          icon={Hourglass}
          message={t('investments.orders.open', { count: orders.openCount })}
          onPress={() => navigation.navigate('Orders')}
        />
      )}
      <Positions positions={positions} />
      <RowGroup>
        <PensionRow fund={pension.data?.pensionFund} />
        <CatalogueLink />
        <ListRow
          chevron
          icon={ArrowLeftRight}
          title={t('investments.orders.title')}
          subtitle={t('investments.orders.invitation')}
          onPress={() => navigation.navigate('Orders')}
        />
      </RowGroup>
    </Screen>
  );
};

export default InvestmentsScreen;
