import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

const SIZE = 108;
const THICKNESS = 20;
const CORNER = 3;
const GAP = 3;
/** A sliver must still be wide enough for its gap and its corners. */
const SMALLEST_PERCENT = 4.5;

function arcEnds(radius: number, from: number, to: number) {
  const trim = (GAP / 2 + CORNER) / radius;
  const at = (angle: number) =>
    `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
  const large = to - from - 2 * trim > Math.PI ? 1 : 0;
  return {
    start: at(from + trim),
    end: at(to - trim),
    arc: `A${radius} ${radius} 0 ${large}`,
  };
}

/** Drawn smaller by CORNER all round, which a stroke with round joins then adds back. */
function slicePath(from: number, to: number) {
  const outer = arcEnds(SIZE / 2 - CORNER, from, to);
  const inner = arcEnds(SIZE / 2 - THICKNESS + CORNER, from, to);
  return `M${outer.start}${outer.arc} 1 ${outer.end}L${inner.end}${inner.arc} 0 ${inner.start}Z`;
}

const Doughnut = ({
  slices,
}: {
  slices: { colour: string; percent: number }[];
}) => {
  const percentBefore = (count: number) =>
    slices
      .slice(0, count)
      .reduce(
        (sum, { percent }) => sum + Math.max(percent, SMALLEST_PERCENT),
        0,
      );
  const angleAt = (index: number) =>
    (2 * Math.PI * percentBefore(index)) / percentBefore(slices.length);

  return (
    <View aria-hidden style={styles.ring}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
      >
        {slices.map(({ colour }, index) =>
          slices.length === 1 ? (
            <Circle
              key={colour}
              r={(SIZE - THICKNESS) / 2}
              fill="none"
              stroke={colour}
              strokeWidth={THICKNESS}
            />
          ) : (
            <Path
              key={colour}
              d={slicePath(angleAt(index), angleAt(index + 1))}
              fill={colour}
              stroke={colour}
              strokeWidth={2 * CORNER}
              strokeLinejoin="round"
            />
          ),
        )}
      </Svg>
    </View>
  );
};

export default Doughnut;

const styles = StyleSheet.create({ ring: { width: '35%', aspectRatio: 1 } });
