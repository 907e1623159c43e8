import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Position } from '../../../../domain/investments/position';
import { space } from '../../../theme';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import { ROW_INSET } from '../../components/ListRow';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import Touchable from '../../components/Touchable';
import { TYPE_LOOKS } from '../typeLooks';
import PositionFigures from './PositionFigures';
import Sparkline from './Sparkline';

const Positions = ({ positions }: { positions: Position[] }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = ({ isin }: Position) =>
    navigation.navigate('Instrument', { isin });
  const [largest, ...others] = positions;
  if (!largest) return null;

  return (
    <Section title={t('investments.positions')}>
      <Card gap={space.sm} onPress={() => open(largest)}>
        <PositionFigures position={largest} />
        <Sparkline isin={largest.isin} />
      </Card>
      {others.length > 0 && (
        <RowGroup>
          {others.map(position => (
            <Touchable key={position.id} onPress={() => open(position)}>
              <Row style={styles.row}>
                <IconTile {...TYPE_LOOKS[position.instrumentType]} />
                <PositionFigures position={position} />
              </Row>
            </Touchable>
          ))}
        </RowGroup>
      )}
    </Section>
  );
};

export default Positions;

const styles = StyleSheet.create({
  row: { paddingHorizontal: ROW_INSET, paddingVertical: space.md },
});
