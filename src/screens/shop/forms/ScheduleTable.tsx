import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Instalment } from '../../../../domain/products/loanQuote';
import { useFormat } from '../../../helper/useFormat';
import { makeStyles, space } from '../../../theme';
import Row from '../../components/Row';
import Text from '../../components/Text';

const ScheduleTable = ({ schedule }: { schedule: Instalment[] }) => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const styles = useStyles();

  return (
    <View role="list">
      {schedule.map(
        ({ number, principalCents, interestCents, remainingCents }) => (
          <View key={number} role="listitem" accessible style={styles.row}>
            <Row wrap gap={0} justify="space-between">
              <Text variant="strong">
                {t('products.loan.numbered', { number })}
              </Text>
              <Text variant="strong">
                {money(principalCents + interestCents)}
              </Text>
            </Row>
            <Text variant="caption" tone="muted">
              {t('products.loan.split', {
                principal: money(principalCents),
                interest: money(interestCents),
              })}
            </Text>
            <Text
              variant="caption"
              tone="muted"
            >{`${t('products.loan.remaining')} ${money(remainingCents)}`}</Text>
          </View>
        ),
      )}
    </View>
  );
};

export default ScheduleTable;

const useStyles = makeStyles(({ colours }) => ({
  row: {
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colours.divider,
  },
}));
