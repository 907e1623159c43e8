import LockedScreen from './LockedScreen';
import SignInCodeScreen from './SignInCodeScreen';

export const authScreens = {
  SignInCode: () => SignInCodeScreen,
  Locked: () => LockedScreen,
};
