import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../domain/calendar/days';
import { useFormat } from '../../helper/useFormat';
import LockedArt from '../../images/LockedArt';
import type { ScreenProps } from '../../navigation/routes';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Notice from '../components/Notice';
import Screen from '../components/Screen';

/** The time is shown without seconds, and trying at that time must work. */
const nextWholeMinute = (moment: string) =>
  new Date(Math.ceil(Date.parse(moment) / MINUTE_MS) * MINUTE_MS).toISOString();

const LockedScreen = ({ route, navigation }: ScreenProps<'Locked'>) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { lockedUntil } = route.params;

  return (
    <Screen
      title={t('auth.locked.title')}
      footer={
        <>
          <Button
            variant="outlined"
            icon={Phone}
            label={t('auth.locked.contact')}
            onPress={() => navigation.navigate('Contacts')}
          />
          <Button
            label={t('auth.signIn.again')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <EmptyState
        illustration={LockedArt}
        title={
          lockedUntil
            ? t('auth.locked.until', {
                time: format.time(nextWholeMinute(lockedUntil)),
              })
            : t('auth.locked.byBank')
        }
        message={t(lockedUntil ? 'auth.locked.why' : 'auth.locked.callUs')}
      />
      {lockedUntil && <Notice message={t('auth.locked.notYou')} />}
    </Screen>
  );
};

export default LockedScreen;
