import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../helper/accessibility';
import { useReportActivity } from '../../hooks/useReportActivity';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { useAppSelector } from '../../store/hooks';
import { selectComingEnd, type ComingEnd } from '../../store/reducers/session';
import { makeStyles, space } from '../../theme';
import Button from '../components/Button';
import Card from '../components/Card';
import Text from '../components/Text';

const WORDS = { inactivity: 'auth.idle', expired: 'auth.hourUp' } as const;

// Not a modal, which iOS refuses while a sheet is open; at the top, it clears sheets and keyboards.
const Countdown = ({ at, reason }: ComingEnd) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const reportActivity = useReportActivity();
  const count = useSecondsUntil(at);
  const [seen, setSeen] = useState(false);
  const words = WORDS[reason];
  useAnnouncement(t(`${words}.spoken`));
  if (seen) return null;

  const carryOn = () => {
    reportActivity();
    setSeen(true);
  };

  return (
    <View style={[styles.scrim, { paddingTop: top + space.lg }]}>
      <Card>
        <Text variant="title" role="alert">
          {t(`${words}.title`)}
        </Text>
        <Text tone="muted">{t(`${words}.message`, { count })}</Text>
        <Button label={t(`${words}.stay`)} onPress={carryOn} />
      </Card>
    </View>
  );
};

const SignOutWarning = () => {
  const end = useAppSelector(selectComingEnd);
  return end && <Countdown key={end.at} {...end} />;
};

const useStyles = makeStyles(({ colours }) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: space.lg,
    backgroundColor: colours.scrim,
  },
}));

export default SignOutWarning;
