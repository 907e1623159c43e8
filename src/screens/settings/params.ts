export type SettingsParams = {
  Settings: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  EnrolBiometrics: undefined;
  EnrolledPhones: undefined;
};
