import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LANGUAGES } from '../../../domain/language';
import { usePreferences } from '../../hooks/usePreferences';
import Logo from '../../images/Logo';
import { space } from '../../theme';
import Button from '../components/Button';
import Chip from '../components/Chip';
import Row from '../components/Row';
import Screen from '../components/Screen';
import Text from '../components/Text';
import ServiceNotices from '../content/ServiceNotices';
import OfflineUnlock from './OfflineUnlock';
import SignInCard from './SignInCard';

const TALL_PHONE_HEIGHT = 760;

const WelcomeScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language, choose } = usePreferences();
  const tall = useWindowDimensions().height >= TALL_PHONE_HEIGHT;

  return (
    <Screen
      variant="hero"
      title={t('auth.welcome.title')}
      overlap={88}
      offlineText={t('auth.welcome.offline')}
      hero={
        <View style={[styles.brand, tall && styles.roomy]}>
          <Logo stacked />
          <Text tone="onBand" align="center">
            {t('auth.welcome.motto')}
          </Text>
        </View>
      }
    >
      <OfflineUnlock />
      <SignInCard />
      <ServiceNotices />
      <View>
        <Button
          variant="text"
          label={t('auth.welcome.explore')}
          onPress={() => navigation.navigate('Impact')}
        />
        <Button
          compact
          variant="text"
          label={t('auth.welcome.help')}
          onPress={() => navigation.navigate('Contacts')}
        />
      </View>
      <Row wrap gap={space.sm} justify="center" style={styles.languages}>
        {LANGUAGES.map(option => (
          <Chip
            key={option}
            label={t(`settings.languages.${option}`)}
            selected={option === language}
            onPress={() => choose({ language: option })}
          />
        ))}
      </Row>
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.xs },
  roomy: { paddingTop: space.xxl * 2, paddingBottom: space.xxl },
  languages: { marginTop: 'auto' },
});

export default WelcomeScreen;
