import ZapOff from 'lucide-react-native/icons/zap-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../../../helper/useErrorText';
import type { ScreenProps } from '../../../navigation/routes';
import { space } from '../../../theme';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import PayeeResultCard from './PayeeResultCard';
import { useArrivalText } from './useArrivalText';
import { usePayeeCheck } from './usePayeeCheck';

const PayeeCheckScreen = ({ route, navigation }: ScreenProps<'PayeeCheck'>) => {
  const { check, request } = route.params;
  const { result } = check;
  const { t } = useTranslation();
  const errorText = useErrorText();
  const arrivalText = useArrivalText();
  const step = usePayeeCheck({ route, navigation });
  const { failure, running, offersStandard, acknowledged } = step;
  const onwards = t(
    result === 'match' ? 'common.continue' : 'transfers.check.goOn',
  );

  // These scroll with the page, so that on a small phone they cannot hide the warning.
  const buttons = (
    <View style={styles.buttons}>
      {failure && <Notice tone="error" message={errorText(failure)} />}
      <Button
        variant="outlined"
        label={t('transfers.check.edit')}
        onPress={navigation.goBack}
      />
      <Button
        label={offersStandard ? t('transfers.check.sendStandard') : onwards}
        onPress={step.proceed}
        loading={running === 'proceed'}
        disabled={result !== 'match' && !acknowledged}
        needsNetwork
      />
    </View>
  );

  return (
    <Screen title={t('transfers.check.title')}>
      <PayeeResultCard check={check} payee={request.payload}>
        {result === 'closeMatch' && (
          <Button
            label={t('transfers.check.takeSuggestion')}
            onPress={step.takeSuggestion}
            loading={running === 'takeSuggestion'}
            needsNetwork
          />
        )}
        {(result === 'unavailable' ||
          failure?.code === 'payeeCheckRequired') && (
          <Button
            label={t('transfers.check.checkAgain')}
            onPress={step.checkAgain}
            loading={running === 'checkAgain'}
            needsNetwork
          />
        )}
      </PayeeResultCard>
      {offersStandard && (
        <Notice
          icon={ZapOff}
          title={t('transfers.check.noInstant')}
          message={`${t('transfers.check.standardOffer')} ${arrivalText}`}
        />
      )}
      {result !== 'match' && (
        <Checkbox
          tone="warning"
          label={t(`transfers.check.${result}.acknowledgement`)}
          checked={acknowledged}
          onChange={step.acknowledge}
        />
      )}
      {buttons}
    </Screen>
  );
};

export default PayeeCheckScreen;

const styles = StyleSheet.create({
  buttons: { gap: space.sm, marginTop: 'auto' },
});
