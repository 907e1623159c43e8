import { View } from 'react-native';
import type { Run } from '../../../../domain/transfers/markDifferences';
import { makeStyles, PALETTE } from '../../../theme';
import { ROW_INSET } from '../../components/ListRow';
import Text from '../../components/Text';

const MarkedName = ({ label, runs }: { label: string; runs: Run[] }) => {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="strong">
        {runs.map(({ text, differs }, index) =>
          differs ? (
            <Text key={index} variant="strong" style={styles.difference}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </View>
  );
};

export default MarkedName;

const useStyles = makeStyles(() => ({
  row: { gap: 2, paddingHorizontal: ROW_INSET, paddingVertical: 10 },
  difference: {
    backgroundColor: `${PALETTE.amber}66`,
    textDecorationLine: 'underline',
  },
}));
