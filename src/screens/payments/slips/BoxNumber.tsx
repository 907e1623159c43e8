import { View } from 'react-native';
import { makeStyles, radius, space } from '../../../theme';
import Text from '../../components/Text';

/** Sits on a field's border, and ties it to its numbered box in the drawing. */
const BoxNumber = ({ number }: { number: number }) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.gutter}>
      <View style={styles.disc}>
        <Text variant="label" tone="onAccent" maxFontSizeMultiplier={1.2}>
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
    ...(!largeText && { position: 'absolute', top: -11, right: 0 }),
    marginHorizontal: space.sm,
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.accent,
  },
}));
