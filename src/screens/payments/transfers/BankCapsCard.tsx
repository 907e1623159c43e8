import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../helper/useFormat';
import { useGetLimitsQuery } from '../../../store/api/payments';
import Balance from '../../components/Balance';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import FactRow from '../../components/FactRow';
import ProgressBar from '../../components/ProgressBar';
import QueryState from '../../components/QueryState';
import Text from '../../components/Text';

const BankCapsCard = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useGetLimitsQuery();
  return (
    <QueryState query={query}>
      {caps => (
        <Card>
          <View>
            <Text variant="small" tone="muted">
              {t('transfers.limits.remaining')}
            </Text>
            <Balance cents={caps.remainingTodayCents} alwaysShown />
          </View>
          <ProgressBar
            fraction={caps.remainingTodayCents / caps.dailyCapCents}
          />
          <FactRow
            label={t('transfers.limits.spentToday')}
            value={format.money(caps.spentTodayCents)}
          />
          <Divider />
          <FactRow
            label={t('transfers.limits.dailyCap')}
            value={format.money(caps.dailyCapCents)}
          />
          <FactRow
            label={t('transfers.limits.transferCap')}
            value={format.money(caps.transferCapCents)}
          />
        </Card>
      )}
    </QueryState>
  );
};

export default BankCapsCard;
