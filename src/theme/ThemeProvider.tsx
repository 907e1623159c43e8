import {
  createContext,
  useContext,
  useMemo,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import type { Accent, ThemeChoice } from '../../domain/customers/customer';
import { coloursFor } from './colours';
import { typeFor } from './type';

const LARGE_TEXT_SCALE = 1.35;
const NARROW_BELOW = 360;

const buildTheme = (
  dark: boolean,
  accent: Accent,
  textScale: number,
  systemScale: number,
  narrow: boolean,
) => ({
  dark,
  narrow,
  colours: coloursFor(dark ? 'dark' : 'light', accent),
  type: typeFor(textScale),
  shadow: `0 2px 8px rgba(12, 22, 36, ${dark ? 0.4 : 0.08})`,
  /** Text is so large that things side by side should stack. */
  largeText: textScale * systemScale >= LARGE_TEXT_SCALE,
});

export type Theme = ReturnType<typeof buildTheme>;

function paperThemeOf({ dark, colours }: Theme) {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const own = { primary: colours.accent, outlineVariant: colours.divider };
  return { ...base, colors: { ...base.colors, ...own } };
}

/** Enlarges text where the host has no text size of its own to follow. */
export const TextScaleContext = createContext(1);

const ThemeContext = createContext(buildTheme(false, 'blue', 1, 1, false));

export const useTheme = () => useContext(ThemeContext);

function watchAppearance(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

interface Props {
  theme: ThemeChoice;
  accent: Accent;
  children: ReactNode;
}

export const ThemeProvider = ({ theme, accent, children }: Props) => {
  const system = useSyncExternalStore(
    watchAppearance,
    Appearance.getColorScheme,
  );
  const textScale = useContext(TextScaleContext);
  const { fontScale, width } = useWindowDimensions();
  const narrow = width < NARROW_BELOW;
  const dark = (theme === 'system' ? system : theme) === 'dark';
  const value = useMemo(
    () => buildTheme(dark, accent, textScale, fontScale, narrow),
    [dark, accent, textScale, fontScale, narrow],
  );
  const paperTheme = useMemo(() => paperThemeOf(value), [value]);
  return (
    <ThemeContext value={value}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
};

/** Gives a hook whose styles are built once per theme, however many rows use them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
) {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create<Styles>(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
