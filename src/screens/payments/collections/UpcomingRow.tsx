import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ProjectedPayment } from '../../../../domain/collections/comingUp';
import { KIND_RULES } from '../../../../domain/payments/kinds';
import { useFormat } from '../../../helper/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import { useAppNavigation } from '../../../navigation/routes';
import { makeStyles, radius, space } from '../../../theme';
import Amount from '../../components/Amount';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Text from '../../components/Text';

interface Props {
  payment: ProjectedPayment;
  /** Given when the list spans several accounts. */
  accountName?: string;
}

const UpcomingRow = ({ payment, accountName }: Props) => {
  const { id, kind, date } = payment;
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const what =
    kind === 'riba'
      ? t('collections.comingUp.ribaToPay')
      : KIND_RULES[kind].title[language];

  return (
    <ListRow
      leading={
        <View style={styles.date}>
          <Text variant="title" tone="onTint">
            {Number(date.slice(-2))}
          </Text>
          <Text variant="caption" tone="onTint">
            {format.day(date, 'monthShort')}
          </Text>
        </View>
      }
      title={payment.payee}
      onPress={() =>
        kind === 'riba'
          ? navigation.navigate('RibaBill', { billId: id })
          : navigation.navigate('Outcome', { operationId: id })
      }
    >
      <Row wrap gap={0} justify="space-between">
        <Text variant="caption" tone="muted">
          {accountName ? `${what} · ${accountName}` : what}
        </Text>
        <Amount cents={-payment.amountCents} />
      </Row>
      <Text variant="caption" tone={payment.covered ? 'muted' : 'warning'}>
        {t('collections.comingUp.after', {
          amount: format.privateMoney(payment.remainingCents),
        })}
      </Text>
    </ListRow>
  );
};

export default UpcomingRow;

const useStyles = makeStyles(({ colours }) => ({
  date: {
    minWidth: 46,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: colours.tint,
  },
}));
