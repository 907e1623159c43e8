import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Order } from '../../../../domain/investments/order';
import { space } from '../../../theme';
import Amount from '../../components/Amount';
import Badge from '../../components/Badge';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import { TYPE_LOOKS } from '../typeLooks';
import { useInvestmentFormat } from '../useInvestmentFormat';
import { STATUS_LOOKS } from './statusLooks';

const OrderRow = ({ order }: { order: Order }) => {
  const { t } = useTranslation();
  const format = useInvestmentFormat();
  const navigation = useNavigation();
  const { instrumentType: type, side, status, totalCents } = order;

  return (
    <ListRow
      chevron
      leading={<IconTile {...TYPE_LOOKS[type]} />}
      title={order.name}
      subtitle={[
        format.relativeDay(order.createdAt, 'medium'),
        t(`investments.side.${side}`),
        format.privateQuantity(type, order.quantity),
      ].join(' · ')}
      onPress={() => navigation.navigate('Order', { order })}
    >
      <Row wrap gap={space.sm} style={styles.outcome}>
        <Badge
          label={t(`investments.status.${status}`)}
          tone={STATUS_LOOKS[status].tone}
        />
        {status === 'filled' && (
          <Amount
            signed
            variant="label"
            cents={side === 'buy' ? -totalCents : totalCents}
          />
        )}
      </Row>
    </ListRow>
  );
};

export default OrderRow;

const styles = StyleSheet.create({ outcome: { marginTop: space.xs } });
