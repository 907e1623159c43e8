import { StyleSheet, View } from 'react-native';
import { billFacts, type RibaBill } from '../../../../domain/collections/riba';
import { useLanguage } from '../../../i18n/useLanguage';
import { space } from '../../../theme';
import Balance from '../../components/Balance';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Facts from '../../components/Facts';
import Text from '../../components/Text';
import RibaBadge from './RibaBadge';

const RibaBillCard = ({ bill }: { bill: RibaBill }) => {
  const facts = billFacts(bill, useLanguage());

  return (
    <Card>
      <View style={styles.summary}>
        <Balance cents={bill.amountCents} align="center" alwaysShown />
        <Text variant="strong" align="center">
          {bill.creditor}
        </Text>
        <RibaBadge bill={bill} />
      </View>
      <Divider />
      <Facts facts={facts} />
    </Card>
  );
};

export default RibaBillCard;

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: space.sm },
});
