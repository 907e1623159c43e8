import {
  Canvas,
  Circle,
  Line,
  LinearGradient,
  Path,
  vec,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { LineChartProps } from './device';

const LineChart = ({
  width,
  height,
  points,
  markedIndex,
  colour,
  surfaceColour,
}: LineChartProps) => {
  const line = useMemo(
    () => `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`,
    [points],
  );
  const [first] = points;
  if (!first) return null;
  const marked = markedIndex === undefined ? undefined : points[markedIndex];

  return (
    <Canvas style={{ width, height }}>
      <Path path={`${line}V${height}H${first.x}Z`} opacity={0.25}>
        <LinearGradient
          start={vec(0, 0)}
          end={vec(0, height)}
          colors={[colour, surfaceColour]}
        />
      </Path>
      <Path
        path={line}
        color={colour}
        style="stroke"
        strokeWidth={2.5}
        strokeJoin="round"
        strokeCap="round"
      />
      {marked && (
        <>
          <Line
            p1={vec(marked.x, 0)}
            p2={vec(marked.x, height)}
            color={colour}
            opacity={0.4}
            strokeWidth={1}
          />
          <Circle cx={marked.x} cy={marked.y} r={7} color={surfaceColour} />
          <Circle cx={marked.x} cy={marked.y} r={4.5} color={colour} />
        </>
      )}
    </Canvas>
  );
};

export default LineChart;
