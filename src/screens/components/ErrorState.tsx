import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../helper/accessibility';
import { toFailure } from '../../helper/failure';
import { useErrorText } from '../../helper/useErrorText';
import ErrorArt from '../../images/ErrorArt';
import OfflineArt from '../../images/OfflineArt';
import EmptyState from './EmptyState';

interface Props {
  error: unknown;
  onRetry?(): void;
}

const ErrorState = ({ error, onRetry }: Props) => {
  const { t } = useTranslation();
  const message = useErrorText()(error);
  const offline = toFailure(error).code === 'offline';
  useAnnouncement(message);
  return (
    <View role="alert">
      <EmptyState
        illustration={offline ? OfflineArt : ErrorArt}
        title={t(offline ? 'common.offlineTitle' : 'common.errorTitle')}
        message={message}
        action={
          onRetry && {
            label: t('common.retry'),
            icon: RefreshCw,
            onPress: onRetry,
          }
        }
      />
    </View>
  );
};

export default ErrorState;
