import { useTranslation } from 'react-i18next';
import CalendarArt from '../../../images/CalendarArt';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetPensionFundQuery } from '../../../store/api/investments';
import Balance from '../../components/Balance';
import EmptyState from '../../components/EmptyState';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useInvestmentFormat } from '../useInvestmentFormat';
import PensionDetails from './PensionDetails';

const PensionFundScreen = ({ navigation }: ScreenProps<'PensionFund'>) => {
  const { t } = useTranslation();
  const format = useInvestmentFormat();
  const query = useGetPensionFundQuery();
  const fund = query.data?.pensionFund;

  return (
    <Screen
      title={t('investments.pension.title')}
      onRefresh={query.refetch}
      hero={
        fund && (
          <>
            <Text variant="small" tone="onBand">
              {t('investments.pension.balance')}
            </Text>
            <Balance cents={fund.balanceCents} tone="onBand" />
            <Text variant="small" tone="onBand">
              {t('investments.pension.onContributions', {
                gain: format.gain({
                  valueCents: fund.balanceCents,
                  costCents: fund.contributionsCents,
                }),
              })}
            </Text>
          </>
        )
      }
    >
      <QueryState query={query}>
        {({ pensionFund }) =>
          pensionFund ? (
            <PensionDetails fund={pensionFund} />
          ) : (
            <EmptyState
              illustration={CalendarArt}
              title={t('investments.pension.emptyTitle')}
              message={t('investments.pension.emptyMessage')}
              action={{
                label: t('investments.pension.emptyAction'),
                onPress: () => navigation.navigate('Branches'),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
};

export default PensionFundScreen;
