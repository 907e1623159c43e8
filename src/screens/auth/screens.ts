export const authScreens = {
  SignInCode: () => import('./SignInCodeScreen'),
  Locked: () => import('./LockedScreen'),
};
