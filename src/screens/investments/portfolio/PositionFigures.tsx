import { View } from 'react-native';
import { gainOf, type Position } from '../../../../domain/investments/position';
import { makeStyles, space } from '../../../theme';
import Amount from '../../components/Amount';
import Text from '../../components/Text';
import { gainTone, useInvestmentFormat } from '../useInvestmentFormat';

const PositionFigures = ({ position }: { position: Position }) => {
  const format = useInvestmentFormat();
  const styles = useStyles();
  const { instrumentType: type } = position;
  const { percent } = gainOf(position);

  return (
    <View style={styles.figures}>
      <View style={styles.line}>
        <Text variant="strong" style={styles.words}>
          {position.name}
        </Text>
        <Amount cents={position.valueCents} />
      </View>
      <View style={styles.line}>
        <Text variant="caption" tone="muted" style={styles.words}>
          {`${format.privateQuantity(type, position.quantity)} ×\u00a0${format.price(type, position.lastPrice)}`}
        </Text>
        <Text variant="caption" tone={gainTone(percent)}>
          {format.change(percent)}
        </Text>
      </View>
    </View>
  );
};

export default PositionFigures;

const useStyles = makeStyles(({ largeText }) => ({
  figures: { flexGrow: 1, flexShrink: 1, gap: 1 },
  line: {
    flexDirection: largeText ? 'column' : 'row',
    flexWrap: largeText ? 'nowrap' : 'wrap',
    columnGap: space.md,
  },
  // A long figure moves below, so that it cannot squeeze the name.
  words: largeText ? {} : { flexGrow: 1, flexShrink: 1, flexBasis: '52%' },
}));
