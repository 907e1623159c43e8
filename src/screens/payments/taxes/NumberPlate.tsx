import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import { printedPlate } from '../../../../domain/taxes/plate';
import { FONTS } from '../../../theme';

// A plate has the same colours in either theme.
const INKS = {
  ground: '#FFFFFF',
  letters: '#14253A',
  band: '#17459A',
  stars: '#F5C46B',
};

const NumberPlate = ({ plate }: { plate: string }) => (
  <View
    accessible
    role="img"
    aria-label={printedPlate(plate)}
    style={styles.plate}
  >
    <Svg width={208} height={48} viewBox="0 0 208 48" aria-hidden>
      <Rect
        x={1}
        y={1}
        width={206}
        height={46}
        rx={7}
        fill={INKS.ground}
        stroke={INKS.band}
        strokeWidth={2}
      />
      <Path
        d="M24 1H8a7 7 0 0 0-7 7v32a7 7 0 0 0 7 7h16ZM184 1h16a7 7 0 0 1 7 7v32a7 7 0 0 1-7 7h-16Z"
        fill={INKS.band}
      />
      <Circle
        cx={12.5}
        cy={15}
        r={6}
        fill="none"
        stroke={INKS.stars}
        strokeWidth={1.6}
        strokeDasharray="1.5 1.64"
      />
      <Circle cx={195.5} cy={15} r={6} fill="none" stroke={INKS.stars} />
      <Path d="M12.5 29v11" stroke={INKS.ground} strokeWidth={2.2} />
      <Text
        x={104}
        y={32}
        textAnchor="middle"
        fontFamily={FONTS.bold}
        fontSize={23}
        fill={INKS.letters}
      >
        {printedPlate(plate)}
      </Text>
    </Svg>
  </View>
);

export default NumberPlate;

const styles = StyleSheet.create({ plate: { alignSelf: 'center' } });
