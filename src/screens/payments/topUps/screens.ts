import TopUpScreen from './TopUpScreen';

export const topUpsScreens = { TopUp: () => TopUpScreen };
