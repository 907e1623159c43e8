import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import {
  nearPayments,
  upcomingCents,
} from '../../../../domain/collections/comingUp';
import { useAppNavigation } from '../../../navigation/routes';
import { useListUpcomingPaymentsQuery } from '../../../store/api/collections';
import { answerOnly } from '../../../store/api/answerOnly';
import Amount from '../../components/Amount';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { useUpcomingSummary } from './useUpcomingSummary';

const ComingUpCard = ({ onlyWhenNear }: { onlyWhenNear?: boolean }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summarise = useUpcomingSummary();
  const { data } = useListUpcomingPaymentsQuery(undefined, {
    selectFromResult: answerOnly,
  });
  const payments =
    data && onlyWhenNear
      ? nearPayments(data.items, data.today)
      : (data?.items ?? []);
  if (onlyWhenNear && payments.length === 0) return null;

  return (
    <RowGroup>
      <ListRow
        icon={CalendarClock}
        title={t('collections.comingUp.title')}
        subtitle={summarise(payments)}
        trailing={
          payments.length > 0 && <Amount cents={upcomingCents(payments)} />
        }
        chevron={payments.length === 0}
        onPress={() => navigation.navigate('ComingUp')}
      />
    </RowGroup>
  );
};

export default ComingUpCard;
