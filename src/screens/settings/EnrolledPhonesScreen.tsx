import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EnrolledPhone } from '../../../domain/settings/api';
import { useFormat } from '../../helper/useFormat';
import { useBiometrics } from '../../hooks/useBiometrics';
import LockedArt from '../../images/LockedArt';
import type { ScreenProps } from '../../navigation/routes';
import { useListEnrolledPhonesQuery } from '../../store/api/settings';
import Badge from '../components/Badge';
import ConfirmDialog from '../components/ConfirmDialog';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import ListRow from '../components/ListRow';
import Notice from '../components/Notice';
import QueryState from '../components/QueryState';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import { useRemovePhone } from './useRemovePhone';

const EnrolledPhonesScreen = ({
  navigation,
}: ScreenProps<'EnrolledPhones'>) => {
  const { t } = useTranslation();
  const format = useFormat();
  const phones = useListEnrolledPhonesQuery();
  const { sensor, deviceId, icon } = useBiometrics();
  const { removePhone, removing } = useRemovePhone();
  const [toRemove, setToRemove] = useState<EnrolledPhone>();

  const enrolAction = {
    icon,
    label: t('settings.phones.enrol'),
    onPress: () => navigation.navigate('EnrolBiometrics'),
  };

  return (
    <Screen
      title={t('settings.links.EnrolledPhones.title')}
      onRefresh={phones.refetch}
    >
      <QueryState
        query={phones}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            illustration={LockedArt}
            title={t('settings.phones.emptyTitle')}
            message={t('settings.phones.emptyMessage')}
            action={sensor ? enrolAction : undefined}
          />
        }
      >
        {({ items }) => (
          <RowGroup>
            {items.map(phone => (
              <ListRow
                key={phone.id}
                icon={Smartphone}
                title={phone.name}
                subtitle={t('settings.phones.since', {
                  day: format.day(phone.enrolledAt, 'medium'),
                })}
                action={
                  <IconButton
                    icon={Trash}
                    label={t('settings.phones.removeNamed', {
                      name: phone.name,
                    })}
                    onPress={() => setToRemove(phone)}
                    needsNetwork
                  />
                }
              >
                {phone.id === deviceId && (
                  <Badge
                    tone="positive"
                    label={t('settings.phones.thisPhone')}
                  />
                )}
              </ListRow>
            ))}
          </RowGroup>
        )}
      </QueryState>
      <Notice
        title={t('settings.phones.lostTitle')}
        message={t('settings.phones.lostMessage')}
        onPress={() => navigation.navigate('Contacts')}
      />
      {toRemove && (
        <ConfirmDialog
          visible
          destructive
          title={t('settings.phones.removeTitle', { name: toRemove.name })}
          message={t('settings.phones.removeMessage')}
          confirmLabel={t('settings.phones.remove')}
          loading={removing}
          needsNetwork
          onConfirm={async () => {
            await removePhone(toRemove.id, t('settings.phones.removed'));
            setToRemove(undefined);
          }}
          onCancel={() => setToRemove(undefined)}
        />
      )}
    </Screen>
  );
};

export default EnrolledPhonesScreen;
