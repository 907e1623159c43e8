import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';

interface Props {
  fraction: number;
  colour?: string;
}

/** Decoration for a figure that stands beside it. */
const ProgressBar = ({ fraction, colour }: Props) => {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${Math.min(Math.max(fraction, 0), 1) * 100}%` },
          !!colour && { backgroundColor: colour },
        ]}
      />
    </View>
  );
};

export default ProgressBar;

const useStyles = makeStyles(({ colours }) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radius.pill,
    backgroundColor: colours.divider,
  },
  fill: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colours.accent,
  },
}));
