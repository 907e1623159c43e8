import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { FONTS, useTheme } from '../../../theme';
import { PAPER_LAYOUTS } from './paperLayouts';
import type { Paper } from './papers';

const SQUARE_CORNERS = 'M18 44h16v16H18ZM64 44h16v16H64ZM18 90h16v16H18Z';
const SQUARE_MODULES =
  'M24 52h4M70 52h4M24 98h4M42 44h8v8h6M42 58v10h-8M16 70h10v10h8M50 62v14h12v-8h10M80 66v12h-10' +
  'M40 78v10h10M44 96v10h10M56 84v12h10v-10M72 88h8v10M62 106h12v-6M78 106h4';

const SlipDrawing = ({ paper }: { paper: Paper }) => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { heading, colour, tearAt, boxes, print, symbol } =
    PAPER_LAYOUTS[paper];

  return (
    <View
      accessible
      role="img"
      aria-label={t(`slips.papers.${paper}.drawing`)}
      style={styles.sheet}
    >
      <Svg width="100%" height="100%" viewBox="0 0 320 124" aria-hidden>
        <Rect
          x={0.5}
          y={0.5}
          width={319}
          height={123}
          rx={8}
          fill={colours.page}
          stroke={colours.divider}
        />
        <Path
          d="M0 22V8a8 8 0 0 1 8-8h304a8 8 0 0 1 8 8v14Z"
          fill={colour}
          opacity={0.24}
        />
        <Text
          x={tearAt + 14}
          y={15}
          fontFamily={FONTS.bold}
          fontSize={9}
          letterSpacing={0.6}
          fill={colours.text}
        >
          {heading}
        </Text>
        <G fill="none" stroke={colours.border}>
          {tearAt > 0 && <Path d={`M${tearAt} 0v124`} strokeDasharray="3 4" />}
          {symbol === 'square' && (
            <Path d={SQUARE_CORNERS + SQUARE_MODULES} strokeWidth={4} />
          )}
          {symbol === 'bars' && (
            <Path
              d="M204 73h104"
              strokeWidth={20}
              strokeDasharray="3 1 1 2 2 1 1 3 1 1"
            />
          )}
          <Path
            d={print.map(([x, y, width]) => `M${x} ${y}h${width}`).join('')}
            stroke={colours.divider}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </G>
        {boxes.map(([x, y, width], index) => (
          <G key={index} transform={`translate(${x} ${y})`}>
            <Rect
              width={width}
              height={18}
              rx={4}
              fill={colours.tint}
              stroke={colours.accent}
            />
            <Path
              d={`M15 9H${width - 6}`}
              stroke={colours.accent}
              strokeWidth={5}
              strokeDasharray="4 2.5"
              opacity={0.45}
            />
            <Circle cy={9} r={9.5} fill={colours.accent} />
            <Text
              y={13}
              textAnchor="middle"
              fontFamily={FONTS.bold}
              fontSize={11}
              fill={colours.onAccent}
            >
              {index + 1}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
};

export default SlipDrawing;

const styles = StyleSheet.create({
  sheet: { width: '100%', aspectRatio: 320 / 124 },
});
