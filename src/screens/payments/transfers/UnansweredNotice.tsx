import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { useGetInstantLimitsQuery } from '../../../store/api/transfers';
import Notice from '../../components/Notice';

const POLL_MS = 5000;

const UnansweredNotice = ({ operationId }: { operationId: string }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // The form is freed as soon as the answer comes.
  useGetInstantLimitsQuery(undefined, { pollingInterval: POLL_MS });
  return (
    <Notice
      tone="warning"
      message={t('errors.instantUnanswered')}
      action={{
        label: t('transfers.seePending'),
        onPress: () => navigation.navigate('Outcome', { operationId }),
      }}
    />
  );
};

export default UnansweredNotice;
