import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBiometrics } from '../../hooks/useBiometrics';
import { findUnlockableCustomer } from '../../store/enrolment';
import { useAppDispatch } from '../../store/hooks';
import { sessionOpened } from '../../store/reducers/session';
import Button from '../components/Button';
import Card from '../components/Card';
import { useOnline } from '../components/contexts';
import Text from '../components/Text';
import { showToast } from '../components/toast';

/** Opens the cached balances with no token, so the server's return leads back to sign-in. */
const OfflineUnlock = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { sensor, icon, sign } = useBiometrics();
  const [customer] = useState(() => dispatch(findUnlockableCustomer()));
  if (online || !customer || !sensor) return null;

  const unlock = async () => {
    const { status } = await sign('unlock', t('auth.unlock.title'));
    if (status === 'signed') dispatch(sessionOpened(customer));
    if (status === 'failed') showToast(t('auth.unlock.failed'), 'error');
  };

  return (
    <Card>
      <Text variant="title" role="heading">
        {t('auth.unlock.title')}
      </Text>
      <Text tone="muted">{t('auth.unlock.message')}</Text>
      <Button
        icon={icon}
        label={t(`auth.biometrics.use.${sensor}`)}
        onPress={unlock}
      />
    </Card>
  );
};

export default OfflineUnlock;
