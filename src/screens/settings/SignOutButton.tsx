import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { sessionEnded } from '../../store/reducers/session';
import Button from '../components/Button';
import ConfirmDialog from '../components/ConfirmDialog';

const SignOutButton = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Button
        variant="outlined"
        icon={LogOut}
        label={t('settings.signOut.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        onConfirm={() => dispatch(sessionEnded('signedOut'))}
        onCancel={() => setAsking(false)}
      />
    </>
  );
};

export default SignOutButton;
