import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { PALETTE, radius, useTheme } from '../theme';

export const INK = {
  ...PALETTE,
  navy: '#17549A',
  night: '#14253A',
  paper: '#FFFFFF',
  line: '#C5D1DF',
  glass: '#BFDDF8',
  sun: '#F5C46B',
  sprout: '#9BCB8A',
  bark: '#8A5A3C',
};

const SKIES = {
  blue: { light: '#DCECFB', dark: '#2A4C73' },
  amber: { light: '#FFF0CF', dark: '#5A4058' },
  violet: { light: '#ECE5FB', dark: '#3D3A6E' },
  teal: { light: '#D8F1EC', dark: '#24565C' },
};

export const Cloud = ({ x, y }: { x: number; y: number }) => (
  <Path
    d={`M${x} ${y}a7 7 0 0 1 2-14 11 11 0 0 1 21-3 8.5 8.5 0 0 1 8 17Z`}
    fill={INK.paper}
    opacity={useTheme().dark ? 0.2 : 0.9}
  />
);

interface Props {
  sky: keyof typeof SKIES;
  children: ReactNode;
}

/** A picture across the top of a card: 360 by 150, with its ground at 132. */
const Panorama = ({ sky, children }: Props) => {
  const { dark } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 150"
        preserveAspectRatio="xMidYMax slice"
      >
        <Rect
          width={360}
          height={150}
          fill={SKIES[sky][dark ? 'dark' : 'light']}
        />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
        <Rect y={132} width={360} height={18} fill={INK.green} />
      </Svg>
    </View>
  );
};

export default Panorama;

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 360 / 150,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
});
