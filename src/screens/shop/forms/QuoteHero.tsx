import { View } from 'react-native';
import { useAnnouncement } from '../../../helper/accessibility';
import { useDebounced } from '../../../helper/useDebounced';
import { makeStyles, radius, space, useTheme } from '../../../theme';
import Text from '../../components/Text';

interface Props {
  /** A figure has no value while what was typed is outside the offer. */
  figures: { label: string; value?: string }[];
  caption: string;
}

/** A simulator's answer on the band. Its figures are all one size, so that none outshines the TAEG. */
const QuoteHero = ({ figures, caption }: Props) => {
  const styles = useStyles();
  const { narrow } = useTheme();
  const spoken = figures
    .flatMap(({ label, value }) => (value ? `${label} ${value}` : []))
    .join(', ');
  useAnnouncement(useDebounced(spoken));

  return (
    <View role="status" style={styles.hero}>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="small" tone="onBand">
              {label}
            </Text>
            <Text
              variant={narrow ? 'title' : 'headline'}
              tone="onBand"
              style={styles.digits}
            >
              {value ?? '–'}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="small" tone="onBand" align="center" style={styles.digits}>
        {caption}
      </Text>
    </View>
  );
};

export default QuoteHero;

const useStyles = makeStyles(({ colours, largeText }) => ({
  hero: { gap: space.sm },
  figures: { flexDirection: largeText ? 'column' : 'row', gap: space.sm },
  figure: {
    flex: largeText ? undefined : 1,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colours.bandWell,
  },
  digits: { fontVariant: ['tabular-nums'] },
}));
