import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../../theme';

const GRADIENT_HEIGHT = 720;
const RIPPLE_COUNT = 12;
const RIPPLE_GAP = 22;
const REACH = RIPPLE_COUNT * RIPPLE_GAP;

interface Props {
  /** How far below the screen's top this piece of the band begins. */
  offset?: number;
  /** Centres the ripples below a bar of this height. Otherwise they are in the corner. */
  centredBelow?: number;
}

/** Fills its parent with the gradient and its ripples. */
const Band = ({ offset = 0, centredBelow }: Props) => {
  const { colours } = useTheme();
  const gradientId = useId();
  return (
    <View
      aria-hidden
      style={[styles.band, { backgroundColor: colours.bandEnd }]}
    >
      <View style={{ marginTop: -offset }}>
        <Svg width="100%" height={GRADIENT_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0.9" y1="0" x2="0.85" y2="0.4">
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
          <Svg width={REACH * 2} height={REACH * 2}>
            {Array.from({ length: RIPPLE_COUNT }, (_, ring) => (
              <Circle
                key={ring}
                cx={REACH}
                cy={REACH}
                r={18 + ring * RIPPLE_GAP}
                fill="none"
                stroke={colours.onBand}
                strokeOpacity={0.2 * (1 - ring / RIPPLE_COUNT)}
              />
            ))}
          </Svg>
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
  corner: { position: 'absolute', top: 30 - REACH, right: 40 - REACH },
  centre: {
    position: 'absolute',
    top: 106 - REACH,
    left: '50%',
    marginLeft: -REACH,
  },
});
