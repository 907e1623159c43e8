import ChangePasswordScreen from './ChangePasswordScreen';
import EnrolBiometricsScreen from './EnrolBiometricsScreen';
import EnrolledPhonesScreen from './EnrolledPhonesScreen';
import ProfileScreen from './ProfileScreen';
import SettingsScreen from './SettingsScreen';

export const settingsScreens = {
  Settings: () => SettingsScreen,
  Profile: () => ProfileScreen,
  ChangePassword: () => ChangePasswordScreen,
  EnrolBiometrics: () => EnrolBiometricsScreen,
  EnrolledPhones: () => EnrolledPhonesScreen,
};
