import { useTranslation } from 'react-i18next';
import ErrorArt from '../../images/ErrorArt';
import { useAppDispatch } from '../../store/hooks';
import { forgetAnswers } from '../../store/keptAnswers';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';

const RecoveryScreen = ({ onRestart }: { onRestart(): void }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  const restart = () => {
    // A cached answer may be what the screen could not draw.
    dispatch(forgetAnswers());
    onRestart();
  };

  return (
    <Screen
      variant="tab"
      title={t('auth.recovery.title')}
      footer={<Button label={t('auth.recovery.restart')} onPress={restart} />}
    >
      <EmptyState
        illustration={ErrorArt}
        title={t('auth.recovery.heading')}
        message={t('auth.recovery.message')}
      />
    </Screen>
  );
};

export default RecoveryScreen;
