import QuickRepeatsScreen from './QuickRepeatsScreen';

export const quickRepeatScreens = { QuickRepeats: () => QuickRepeatsScreen };
