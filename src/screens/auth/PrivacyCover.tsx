import { StyleSheet, View } from 'react-native';
import { useSignedIn } from '../../hooks/useCustomer';
import Logo from '../../images/Logo';
import { useAppSelector } from '../../store/hooks';
import { selectAppActive } from '../../store/reducers/connection';
import Band from '../components/frame/Band';

/** Hides what the eye leaves readable, such as an amount being typed, while the app is not in front. */
const PrivacyCover = () => {
  const signedIn = useSignedIn();
  const appActive = useAppSelector(selectAppActive);
  if (appActive || !signedIn) return null;

  return (
    <View style={styles.cover}>
      <Band />
      <Logo stacked />
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default PrivacyCover;
