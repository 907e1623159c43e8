import { memo, useId } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { makeStyles, useTheme } from '../../../theme';

// Android draws an SVG into a bitmap of its size, so this one is short and the ripples are views.
const GRADIENT_HEIGHT = 400;
const RIPPLE_COUNT = 12;
const RIPPLE_GAP = 22;

interface Props {
  /** How far below the screen's top this piece of the band begins. */
  offset?: number;
  /** Centres the ripples below a bar of this height. Otherwise they are in the corner. */
  centredBelow?: number;
}

/** Fills its parent with the gradient and its ripples. */
const Band = ({ offset = 0, centredBelow }: Props) => {
  const { colours } = useTheme();
  const ripples = useRipples();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      style={[styles.band, { backgroundColor: colours.bandEnd }]}
    >
      <View style={{ marginTop: -offset }}>
        <Svg width="100%" height={GRADIENT_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0.9" y1="0" x2="0.74" y2="0.7">
              <Stop offset="0" stopColor={colours.bandStart} />
              <Stop offset="1" stopColor={colours.bandEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
        <View
          style={
            centredBelow === undefined
              ? styles.corner
              : [styles.centre, { marginTop: centredBelow }]
          }
        >
          {Object.entries(ripples).map(([ring, style]) => (
            <View key={ring} style={style} />
          ))}
        </View>
      </View>
    </View>
  );
};

export default memo(Band);

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  corner: { position: 'absolute', top: 30, right: 40 },
  centre: { position: 'absolute', top: 106, left: '50%' },
});

const useRipples = makeStyles(({ colours }) =>
  Object.fromEntries(
    Array.from({ length: RIPPLE_COUNT }, (_, ring) => {
      const radius = 18 + ring * RIPPLE_GAP;
      const style: ViewStyle = {
        position: 'absolute',
        top: -radius,
        left: -radius,
        width: radius * 2,
        height: radius * 2,
        borderRadius: radius,
        borderWidth: 1,
        borderColor: colours.onBand,
        opacity: 0.2 * (1 - ring / RIPPLE_COUNT),
      };
      return [ring, style];
    }),
  ),
);
