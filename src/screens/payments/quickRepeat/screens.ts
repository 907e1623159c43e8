export const quickRepeatScreens = {
  QuickRepeats: () => import('./QuickRepeatsScreen'),
};
