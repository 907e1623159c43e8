import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles, radius } from '../../theme';
import ListRow, { type ListRowProps } from './ListRow';

const TRAVEL = 20;

interface Props extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconTone' | 'disabled' | 'needsNetwork'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that it is one large target with one name. */
const SwitchRow = ({ value, onChange, ...row }: Props) => {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? TRAVEL : 0, { duration: 140 }) },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View
            style={[styles.thumb, value && styles.thumbOn, slide]}
          />
        </View>
      }
      {...row}
    />
  );
};

export default SwitchRow;

const useStyles = makeStyles(({ colours }) => ({
  track: {
    width: 30 + TRAVEL,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colours.border,
  },
  trackOn: { backgroundColor: colours.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colours.onTile,
  },
  thumbOn: { backgroundColor: colours.onAccent },
}));
