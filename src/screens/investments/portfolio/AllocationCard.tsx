import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  allocationOf,
  type Position,
} from '../../../../domain/investments/position';
import { useFormat } from '../../../helper/useFormat';
import { makeStyles, space } from '../../../theme';
import Card from '../../components/Card';
import Dot from '../../components/Dot';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { TYPE_LOOKS } from '../typeLooks';
import Doughnut from './Doughnut';

const AllocationCard = ({ positions }: { positions: Position[] }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const slices = allocationOf(positions).map(slice => ({
    ...slice,
    colour: TYPE_LOOKS[slice.type].colour,
  }));

  return (
    <Card gap={space.lg} style={styles.card}>
      <Doughnut slices={slices} />
      <View
        role="list"
        aria-label={t('investments.allocation')}
        style={styles.legend}
      >
        {slices.map(({ type, colour, percent }) => (
          <Row key={type} accessible role="listitem" gap={space.sm}>
            <Dot colour={colour} size={10} />
            <Text variant="small" style={styles.name}>
              {t(`investments.types.${type}`)}
            </Text>
            <Text variant="label">
              {format.percent(percent, { digits: 0 })}
            </Text>
          </Row>
        ))}
      </View>
    </Card>
  );
};

export default AllocationCard;

const useStyles = makeStyles(({ largeText }) => ({
  card: { flexDirection: largeText ? 'column' : 'row', alignItems: 'center' },
  legend: {
    gap: space.sm,
    ...(largeText ? { alignSelf: 'stretch' } : { flex: 1 }),
  },
  name: { flex: 1 },
}));
