export type QuickRepeatParams = {
  QuickRepeats: undefined;
};
