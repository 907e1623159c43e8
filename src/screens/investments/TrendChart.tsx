import { useMemo, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useDevice } from '../../native/DeviceContext';
import { useTheme } from '../../theme';

/** Room for the marker at the chart's edges. */
const INSET = 7;

interface Props {
  /** Two or more, evenly spaced in time. */
  values: number[];
  height: number;
  markedIndex?: number;
  /** Gets the value under the finger, or nothing once the touch turns into a scroll. */
  onMark?(index: number | undefined): void;
}

const TrendChart = ({ values, height, markedIndex, onMark }: Props) => {
  const { LineChart } = useDevice();
  const { colours } = useTheme();
  const [width, setWidth] = useState(0);
  const spacing = (width - 2 * INSET) / (values.length - 1);

  const points = useMemo(() => {
    const highest = Math.max(...values);
    const spread = highest - Math.min(...values);
    return values.map((value, index) => ({
      x: INSET + index * spacing,
      y:
        INSET +
        (height - 3 * INSET) * (spread ? (highest - value) / spread : 0.5),
    }));
  }, [values, spacing, height]);

  const mark = ({ nativeEvent }: GestureResponderEvent) => {
    const nearest = Math.round((nativeEvent.locationX - INSET) / spacing);
    onMark?.(Math.min(Math.max(nearest, 0), values.length - 1));
  };

  return (
    <View
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => !!onMark}
      onResponderGrant={mark}
      onResponderMove={mark}
      onResponderTerminate={() => onMark?.(undefined)}
    >
      {width > 0 && (
        <View style={styles.canvas}>
          <LineChart
            width={width}
            height={height}
            points={points}
            markedIndex={markedIndex}
            colour={colours.accent}
            surfaceColour={colours.card}
          />
        </View>
      )}
    </View>
  );
};

export default TrendChart;

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
