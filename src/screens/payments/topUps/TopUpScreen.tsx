import { useTranslation } from 'react-i18next';
import { compactCode } from '../../../../domain/text';
import { CUTS_CENTS } from '../../../../domain/topUps/topUp';
import { useFormat } from '../../../helper/useFormat';
import type { ScreenProps } from '../../../navigation/routes';
import { answerOnly } from '../../../store/api/answerOnly';
import { useListOperatorsQuery } from '../../../store/api/topUps';
import Card from '../../components/Card';
import ChoiceGrid from '../../components/ChoiceGrid';
import FormField from '../../components/FormField';
import QueryState from '../../components/QueryState';
import PaymentFormScreen from '../checkout/PaymentFormScreen';
import { usePaymentLimits } from '../checkout/usePaymentLimits';
import LastTopUp from './LastTopUp';
import NumberChips from './NumberChips';
import OperatorPicker from './OperatorPicker';
import { useTopUpForm } from './useTopUpForm';

const HAS_COUNTRY_CODE = /^(?:\+|00)/;

const TopUpScreen = ({ route }: ScreenProps<'TopUp'>) => {
  const { t } = useTranslation();
  const format = useFormat();
  const operators = useListOperatorsQuery(undefined, {
    selectFromResult: answerOnly,
  });
  const topUp = useTopUpForm(route.params.prefill);
  const { payment, values, phone, recent } = topUp;
  const { control, formState } = payment.form;
  const limits = usePaymentLimits({
    kind: 'topUp',
    account: payment.account,
    amountCents: values.cutCents,
  });
  const operatorOf = (id: string) =>
    operators.data?.items.find(each => each.id === id);
  const outOfService = operatorOf(values.operator)?.inService === false;

  return (
    <PaymentFormScreen
      title={t('topUps.title')}
      payment={payment}
      disabled={!operators.data || outOfService || !!limits.error}
    >
      <QueryState query={operators}>
        {({ items }) => (
          <Card>
            <FormField
              control={control}
              name="phone"
              label={t('topUps.number')}
              prefix={
                HAS_COUNTRY_CODE.test(compactCode(values.phone))
                  ? undefined
                  : '+39'
              }
              valid={!!phone}
              onChangeText={topUp.onTyped}
              onBlur={() => phone && topUp.chooseNumber(phone)}
              inputMode="tel"
              autoComplete="tel"
            />
            <NumberChips
              recents={topUp.recents}
              chosen={phone}
              onChoose={topUp.chooseNumber}
            />
            <OperatorPicker
              operators={items}
              value={values.operator}
              onChange={topUp.chooseOperator}
              error={
                outOfService
                  ? 'operatorOutOfService'
                  : formState.errors.operator?.message
              }
            />
            <ChoiceGrid
              label={t('topUps.cut')}
              options={CUTS_CENTS.map(cents => ({
                value: cents,
                label: format.money(cents, { compact: true }),
              }))}
              value={values.cutCents}
              onChange={topUp.chooseCut}
              error={limits.error ?? formState.errors.cutCents?.message}
              columns={4}
              large
            />
          </Card>
        )}
      </QueryState>
      {recent && (
        <LastTopUp recent={recent} operator={operatorOf(recent.operator)} />
      )}
    </PaymentFormScreen>
  );
};

export default TopUpScreen;
