import { View } from 'react-native';
import { makeStyles, radius, TOUCH_TARGET } from '../../theme';
import Text from './Text';

function initialsOf(name: string) {
  const [first, ...others] = name.split(' ').map(([initial]) => initial);
  return [first, others.at(-1)].join('').toUpperCase();
}

/** A person's initials on a white disc, for the band. */
const Avatar = ({
  name,
  size = TOUCH_TARGET,
}: {
  name: string;
  size?: number;
}) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        variant="heading"
        allowFontScaling={false}
        style={[styles.initials, { fontSize: size / 3, lineHeight: size / 2 }]}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
};

export default Avatar;

const useStyles = makeStyles(({ colours }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.onBand,
  },
  initials: { color: colours.tile },
}));
