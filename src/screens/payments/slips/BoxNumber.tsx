import { View } from 'react-native';
import { makeStyles, radius, space } from '../../../theme';
import Text from '../../components/Text';

const DISC_SIZE = 22;

/** Sits on a field's border, and ties it to its numbered box in the drawing. */
const BoxNumber = ({ number }: { number: number }) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.gutter}>
      <View style={styles.disc}>
        <Text
          variant="label"
          tone="onAccent"
          allowFontScaling={false}
          style={styles.figure}
        >
          {number}
        </Text>
      </View>
    </View>
  );
};

export default BoxNumber;

const useStyles = makeStyles(({ colours, largeText }) => ({
  gutter: {
    minWidth: space.md,
    alignSelf: 'stretch',
    justifyContent: 'center',
  },
  disc: {
    // A large label can take the whole border.
    ...(!largeText && { position: 'absolute', top: -DISC_SIZE / 2, right: 0 }),
    marginHorizontal: space.sm,
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.accent,
  },
  figure: { fontSize: DISC_SIZE * 0.6, lineHeight: DISC_SIZE },
}));
