import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { PALETTE, useTheme, type Theme } from '../theme';

const inksOf = ({ dark, colours }: Theme) => ({
  main: colours.tile,
  deep: colours.bandEnd,
  paper: dark ? '#EAF1F9' : '#FFFFFF',
  line: '#C5D1DF',
  sun: '#F5C46B',
  gold: PALETTE.amber,
  leaf: PALETTE.green,
  sprout: '#9BCB8A',
  coral: PALETTE.coral,
});

interface Props {
  children(ink: ReturnType<typeof inksOf>): ReactNode;
}

/** The ground that the illustrations share: 200 by 140, with its floor at 124. */
const Scene = ({ children }: Props) => {
  const theme = useTheme();
  const ink = inksOf(theme);
  const { tint, divider } = theme.colours;
  return (
    <View aria-hidden style={styles.scene}>
      <Svg width={220} height={154} viewBox="0 0 200 140">
        <G strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path
            d="M36 124C14 100 16 54 42 28S112 0 144 18s50 74 22 106Z"
            fill={tint}
          />
          <Circle cx={174} cy={34} r={5} fill={tint} />
          <Circle cx={22} cy={46} r={3} fill={tint} />
          <Path
            d="M27 124c-11-3-16-13-15-24 10 3 16 12 15 24Z"
            fill={ink.sprout}
          />
          <Path d="M27 124c-4-13-1-26 8-34 5 12 2 25-8 34Z" fill={ink.leaf} />
          <Path
            d="M172 124c0-9 5-16 14-18 0 10-5 16-14 18Z"
            fill={ink.sprout}
          />
          <Path d="M10 125h180" stroke={divider} strokeWidth={2.5} />
          {children(ink)}
        </G>
      </Svg>
    </View>
  );
};

export default Scene;

const styles = StyleSheet.create({ scene: { alignSelf: 'center' } });
