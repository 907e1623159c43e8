import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../helper/accessibility';
import { useReportActivity } from '../../hooks/useReportActivity';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { useAppSelector } from '../../store/hooks';
import { selectIdleDeadline } from '../../store/reducers/session';
import { makeStyles, space } from '../../theme';
import Button from '../components/Button';
import Card from '../components/Card';
import Text from '../components/Text';

// Not a modal, which iOS refuses while a sheet is open; at the top, it clears sheets and keyboards.
const Countdown = ({ deadline }: { deadline: number }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const stay = useReportActivity();
  const count = useSecondsUntil(deadline);
  useAnnouncement(t('auth.idle.spoken'));

  return (
    <View style={[styles.scrim, { paddingTop: top + space.lg }]}>
      <Card>
        <Text variant="title" role="alert">
          {t('auth.idle.title')}
        </Text>
        <Text tone="muted">{t('auth.idle.message', { count })}</Text>
        <Button label={t('auth.idle.stay')} onPress={stay} />
      </Card>
    </View>
  );
};

const IdleWarning = () => {
  const deadline = useAppSelector(selectIdleDeadline);
  return deadline === null ? null : <Countdown deadline={deadline} />;
};

const useStyles = makeStyles(({ colours }) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: space.lg,
    backgroundColor: colours.scrim,
  },
}));

export default IdleWarning;
