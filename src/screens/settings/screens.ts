export const settingsScreens = {
  Settings: () => import('./SettingsScreen'),
  Profile: () => import('./ProfileScreen'),
  ChangePassword: () => import('./ChangePasswordScreen'),
  EnrolBiometrics: () => import('./EnrolBiometricsScreen'),
  EnrolledPhones: () => import('./EnrolledPhonesScreen'),
};
