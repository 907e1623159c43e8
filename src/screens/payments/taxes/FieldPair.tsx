import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../../../theme';

/** Two short fields side by side, or stacked when text is large. */
const FieldPair = ({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}) => {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <View style={styles.half}>{first}</View>
      <View style={styles.half}>{second}</View>
    </View>
  );
};

export default FieldPair;

const useStyles = makeStyles(({ largeText }) => ({
  pair: { flexDirection: largeText ? 'column' : 'row', gap: space.md },
  half: largeText ? {} : { flex: 1 },
}));
