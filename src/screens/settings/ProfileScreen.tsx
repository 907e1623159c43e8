import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMobileNumber } from '../../../domain/identifiers/mobileNumber';
import { useCopy } from '../../helper/useCopy';
import { useCustomer } from '../../hooks/useCustomer';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import Avatar from '../components/Avatar';
import Card from '../components/Card';
import FactRow from '../components/FactRow';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import Text from '../components/Text';

const ProfileScreen = ({ navigation }: ScreenProps<'Profile'>) => {
  const { t } = useTranslation();
  const copy = useCopy();
  const { fullName, customerCode, taxCode, phone, email } = useCustomer();

  return (
    <Screen
      title={t('settings.profile.title')}
      hero={
        <View style={styles.identity}>
          <Avatar name={fullName} size={84} />
          <Text variant="figure" tone="onBand" align="center">
            {fullName}
          </Text>
        </View>
      }
    >
      <Card>
        <FactRow
          label={t('auth.signIn.customerCode')}
          value={customerCode}
          onCopy={() => copy(customerCode)}
        />
        <FactRow
          label={t('settings.profile.taxCode')}
          value={taxCode}
          onCopy={() => copy(taxCode)}
        />
        <FactRow
          label={t('settings.profile.phone')}
          value={formatMobileNumber(phone)}
        />
        <FactRow label={t('settings.profile.email')} value={email} />
      </Card>
      <Notice
        title={t('settings.profile.changeTitle')}
        message={t('settings.profile.changeMessage')}
        onPress={() => navigation.navigate('Contacts')}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.md, paddingVertical: space.sm },
});

export default ProfileScreen;
