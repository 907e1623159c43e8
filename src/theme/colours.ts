import type { AccountColour } from '../../domain/accounts/account';
import type { Accent } from '../../domain/customers/customer';

export type Mode = 'light' | 'dark';

const WHITE = '#FFFFFF';

const shades = (
  accent: string,
  tint: string,
  bandStart: string,
  bandEnd: string,
) => ({ accent, tint, bandStart, bandEnd });

export const ACCENT_COLOURS = {
  blue: {
    light: shades('#1F6FBF', '#E7F1FB', '#1F6FBF', '#17549A'),
    dark: shades('#7DB8F2', '#1B3450', '#17497C', '#10305A'),
  },
  teal: {
    light: shades('#0B7872', '#E1F4F2', '#0B7872', '#08585A'),
    dark: shades('#5FD0C5', '#143A40', '#0F514F', '#0B3639'),
  },
  green: {
    light: shades('#2F7A3B', '#E8F4E6', '#2F7A3B', '#215C2F'),
    dark: shades('#8ED18A', '#1D3A2B', '#24542D', '#173821'),
  },
  violet: {
    light: shades('#6F4FC0', '#F0EBFB', '#6F4FC0', '#523897'),
    dark: shades('#BDA6F5', '#2D2B55', '#46347F', '#2E2359'),
  },
  terracotta: {
    light: shades('#B04E2C', '#FBEDE6', '#B04E2C', '#8A381F'),
    dark: shades('#F2A583', '#3F2C2B', '#73351F', '#4F2417'),
  },
  slate: {
    light: shades('#4A5F7A', '#EAEEF4', '#4A5F7A', '#334459'),
    dark: shades('#B9CBE3', '#26364B', '#36475D', '#232F41'),
  },
} satisfies Record<Accent, Record<Mode, object>>;

/** For charts and accounts, always beside a label. */
export const PALETTE: Record<AccountColour, string> = {
  blue: '#1F6FBF',
  teal: '#1E9E8A',
  amber: '#E39A2B',
  violet: '#8A63D2',
  coral: '#D9634F',
  green: '#5E9B3A',
};

const NEUTRALS = {
  light: {
    onAccent: WHITE,
    page: '#F7FAFC',
    card: WHITE,
    text: '#14253A',
    muted: '#5A6B80',
    divider: '#E1E8F0',
    border: '#8494A8',
    positive: '#17794A',
    positiveTint: '#E3F5EB',
    warning: '#7A4B00',
    warningTint: '#FFF3D9',
    error: '#B3261E',
    errorTint: '#FDECEA',
    scrim: 'rgba(12, 22, 36, 0.5)',
  },
  dark: {
    onAccent: '#0C1624',
    page: '#0C1624',
    card: '#152336',
    text: '#EAF1F9',
    muted: '#9DAEC3',
    divider: '#26374E',
    border: '#6B7F97',
    positive: '#63D29A',
    positiveTint: '#15382C',
    warning: '#F5C46B',
    warningTint: '#3A2E14',
    error: '#FF9C94',
    errorTint: '#40201F',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
};

export function coloursFor(mode: Mode, accent: Accent) {
  const chosen = ACCENT_COLOURS[accent][mode];
  return {
    ...NEUTRALS[mode],
    ...chosen,
    // The light accent falls just short of AA on its own tint.
    onTint: mode === 'light' ? chosen.bandEnd : chosen.accent,
    tile: ACCENT_COLOURS[accent].light.accent,
    positiveTile: NEUTRALS.light.positive,
    warningTile: NEUTRALS.light.warning,
    errorTile: NEUTRALS.light.error,
    onTile: WHITE,
    onBand: WHITE,
    bandWell: 'rgba(0, 0, 0, 0.2)',
  };
}

export type Colours = ReturnType<typeof coloursFor>;

export type StatusTone = 'info' | 'positive' | 'warning' | 'error' | 'neutral';

/** The colour of a status's words and icon, and of the ground behind them. */
export const STATUS_COLOURS = {
  info: { ink: 'onTint', ground: 'tint' },
  positive: { ink: 'positive', ground: 'positiveTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  error: { ink: 'error', ground: 'errorTint' },
  neutral: { ink: 'text', ground: 'divider' },
} as const satisfies Record<StatusTone, Record<string, keyof Colours>>;
