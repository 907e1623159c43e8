import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';
import Divider from './Divider';
import { ROW_INSET } from './ListRow';

interface Props {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One slice of a card, for a long list whose rows are drawn one by one. */
const GroupedRow = ({ first, last, children }: Props) => {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <Divider inset={ROW_INSET} />}
      {children}
    </View>
  );
};

export default GroupedRow;

// A faint edge stands in for the card's shadow, which slices would cast on each other.
const useStyles = makeStyles(({ colours }) => ({
  slice: {
    backgroundColor: colours.card,
    borderColor: `${colours.divider}99`,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
