import { View } from 'react-native';
import { makeStyles, radius, space } from '../../../theme';
import Text from '../../components/Text';

/** Ties a field to its numbered box in the drawing. */
const BoxNumber = ({ number }: { number: number }) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.disc}>
      <Text variant="label" tone="onTint" maxFontSizeMultiplier={1.2}>
        {number}
      </Text>
    </View>
  );
};

export default BoxNumber;

const useStyles = makeStyles(({ colours }) => ({
  disc: {
    minWidth: 22,
    minHeight: 22,
    marginRight: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.tint,
  },
}));
