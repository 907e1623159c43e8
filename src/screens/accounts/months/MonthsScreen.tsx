import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  MONTHS_PER_PAGE,
  startOfMonth,
  wholeMonth,
} from '../../../../domain/accounts/months';
import type { MovementFilter } from '../../../../domain/accounts/movementFilter';
import { addMonths, romeDay } from '../../../../domain/calendar/days';
import { useFormat } from '../../../helper/useFormat';
import type { ScreenProps } from '../../../navigation/routes';
import { useListMonthsQuery } from '../../../store/api/accounts';
import { space } from '../../../theme';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import AccountPicker from '../AccountPicker';
import { useAccounts } from '../useAccounts';
import MonthBars, { CHART_HEIGHT } from './MonthBars';
import MonthFigures from './MonthFigures';

const MonthsScreen = ({ route, navigation }: ScreenProps<'Months'>) => {
  const { accountId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { accounts } = useAccounts();
  const [monthsBack, setMonthsBack] = useState(0);

  const thisMonth = startOfMonth(romeDay(new Date()));
  const month = addMonths(thisMonth, -monthsBack);
  const pageEndsBack = monthsBack - (monthsBack % MONTHS_PER_PAGE);
  const until = pageEndsBack ? addMonths(thisMonth, -pageEndsBack) : undefined;
  const query = useListMonthsQuery({
    params: { id: accountId },
    query: { until },
  });
  const months = query.currentData?.items;
  const chosenIndex = MONTHS_PER_PAGE - 1 - (monthsBack - pageEndsBack);
  const chosen = months?.[chosenIndex];

  return (
    <Screen title={t('accounts.months.title')} onRefresh={query.refetch}>
      <AccountPicker
        label={t('accounts.account')}
        accounts={accounts.filter(account => !account.hidden)}
        value={accountId}
        onChange={id => navigation.setParams({ accountId: id })}
      />
      <Card>
        <Row style={styles.stepper}>
          <IconButton
            icon={ChevronLeft}
            label={t('accounts.months.previous')}
            onPress={() => setMonthsBack(monthsBack + 1)}
          />
          <Text
            aria-live="polite"
            variant="heading"
            align="center"
            style={styles.month}
          >
            {format.day(chosen?.month ?? month, 'month')}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('accounts.months.next')}
            disabled={monthsBack === 0}
            onPress={() => setMonthsBack(monthsBack - 1)}
          />
        </Row>
        {months ? (
          <MonthBars
            months={months}
            chosenIndex={chosenIndex}
            onChoose={index => setMonthsBack(monthsBack + chosenIndex - index)}
          />
        ) : (
          query.isFetching && <Skeleton height={CHART_HEIGHT} />
        )}
      </Card>
      <QueryState query={{ ...query, data: chosen }}>
        {summary => (
          <MonthFigures
            summary={summary}
            onOpen={(filter: MovementFilter) =>
              navigation.push('AccountDetail', {
                accountId,
                filter: { ...wholeMonth(summary.month), ...filter },
              })
            }
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default MonthsScreen;

const styles = StyleSheet.create({
  stepper: { margin: -space.sm },
  month: { flex: 1 },
});
