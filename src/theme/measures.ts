export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { input: 6, control: 10, card: 12, sheet: 20, pill: 999 };

export const TOUCH_TARGET = 44;
