import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import Mark from '../../../images/Mark';
import { INK } from '../../../images/Panorama';
import { makeStyles, space, useTheme } from '../../../theme';
import Text from '../../components/Text';

const RIPPLES = [34, 58, 82, 106, 130, 154];

/** The card as it will arrive, with the name being typed. */
const CardPreview = ({ name }: { name: string }) => {
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.card}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 280 176" fill="none">
          <Path d="M0 132c80-40 160 28 280-36v80H0Z" fill={colours.bandEnd} />
          {RIPPLES.map(r => (
            <Circle
              key={r}
              cx={244}
              cy={36}
              r={r}
              stroke={colours.onBand}
              opacity={0.12}
            />
          ))}
          <Rect x={20} y={62} width={40} height={30} rx={6} fill={INK.sun} />
          <Path d="M20 72h40M20 82h40M40 62v30" stroke={INK.amber} />
          <Path
            d="M72 71a11 11 0 0 1 0 12M78 67a18 18 0 0 1 0 20"
            stroke={colours.onBand}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.mark}>
        <Mark size={36} colour={colours.onBand} />
      </View>
      <Text variant="label" tone="onBand" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </View>
  );
};

export default CardPreview;

const useStyles = makeStyles(({ colours }) => ({
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 280,
    aspectRatio: 280 / 176,
    justifyContent: 'space-between',
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: 14,
    backgroundColor: colours.bandStart,
  },
  mark: { alignSelf: 'flex-end' },
  name: { letterSpacing: 1, marginLeft: space.xs },
}));
