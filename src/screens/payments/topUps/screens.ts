export const topUpsScreens = { TopUp: () => import('./TopUpScreen') };
