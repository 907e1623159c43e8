import Gauge from 'lucide-react-native/icons/gauge';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { lastExecutionDate } from '../../../../domain/payments/limits';
import { MAX_PURPOSE_LENGTH } from '../../../../domain/transfers/sepaText';
import type { ScreenProps } from '../../../navigation/routes';
import { space } from '../../../theme';
import Card from '../../components/Card';
import DateField from '../../components/DateField';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import SwitchRow from '../../components/SwitchRow';
import PaymentAmountField from '../checkout/PaymentAmountField';
import PaymentFormScreen from '../checkout/PaymentFormScreen';
import { useWrapping } from '../checkout/useWrapping';
import PayeeFields from './PayeeFields';
import UnansweredNotice from './UnansweredNotice';
import { useArrivalText } from './useArrivalText';
import { useTransferForm } from './useTransferForm';

const TransferScreen = ({ route, navigation }: ScreenProps<'Transfer'>) => {
  const { t } = useTranslation();
  const wrapping = useWrapping();
  const transfer = useTransferForm({ route, navigation });
  const {
    payment,
    instant,
    today,
    executionDate,
    amountError,
    ibanError,
    unansweredId,
  } = transfer;
  const { form } = payment;
  const arrivalText = useArrivalText(executionDate);

  return (
    <PaymentFormScreen
      title={t('transfers.title')}
      payment={payment}
      disabled={!!(amountError || ibanError || unansweredId)}
    >
      {!!unansweredId && <UnansweredNotice operationId={unansweredId} />}
      <Card>
        <PayeeFields payment={payment} ibanError={ibanError} />
        <PaymentAmountField
          error={amountError}
          hint={transfer.amountHint}

          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('purpose')}
        />
        {transfer.overOwnLimit && (
          <Notice
            icon={Gauge}
            message={t('transfers.changeLimits')}
            onPress={() => navigation.navigate('PaymentLimits')}
          />
        )}
        <FormField
          control={form.control}
          name="purpose"
          label={t('transfers.purpose')}
          placeholder={t('transfers.optional')}
          counter={MAX_PURPOSE_LENGTH}
          autoComplete="off"
          autoCorrect
          {...wrapping}
        />
      </Card>
      <Card padded={false} gap={0}>
        <SwitchRow
          icon={Zap}
          iconTone={instant ? 'accent' : 'neutral'}
          title={t('transfers.instant')}
          subtitle={t(instant ? 'transfers.instantOn' : 'transfers.instantOff')}
          value={instant}
          onChange={on =>
            navigation.setParams({ kind: on ? 'instantTransfer' : 'transfer' })
          }
        />
        {!instant && (
          <View style={styles.date}>
            <DateField
              label={t('payments.executionDate')}
              value={executionDate}
              min={today}
              max={lastExecutionDate(today)}
              onChange={day => form.setValue('executionDate', day)}
              hint={arrivalText}
            />
          </View>
        )}
      </Card>
    </PaymentFormScreen>
  );
};

export default TransferScreen;

const styles = StyleSheet.create({
  date: { padding: space.lg, paddingTop: 0 },
});
