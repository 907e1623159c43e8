import { useTranslation } from 'react-i18next';
import {
  isBond,
  type Instrument,
} from '../../../../domain/investments/instrument';
import type { OrderSide } from '../../../../domain/investments/order';
import { formatQuantity } from '../../../../domain/investments/quantity';
import { useErrorText } from '../../../helper/useErrorText';
import { useLanguage } from '../../../i18n/useLanguage';
import { useListAccountsQuery } from '../../../store/api/accounts';
import { answerOnly } from '../../../store/api/answerOnly';
import AccountPicker from '../../accounts/AccountPicker';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FormAmountField from '../../components/FormAmountField';
import FormField from '../../components/FormField';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SkeletonRows from '../../components/SkeletonRows';
import { TYPE_LOOKS } from '../typeLooks';
import { useInvestmentFormat } from '../useInvestmentFormat';
import OrderFigures from './OrderFigures';
import QuantityShortcuts from './QuantityShortcuts';
import { useOrderForm } from './useOrderForm';

interface Props {
  instrument: Instrument;
  side: OrderSide;
}

const OrderForm = ({ instrument, side }: Props) => {
  const { t } = useTranslation();
  const format = useInvestmentFormat();
  const language = useLanguage();
  const errorText = useErrorText();
  const accountsQuery = useListAccountsQuery(undefined, {
    selectFromResult: answerOnly,
  });
  const {
    form,
    accounts,
    account,
    sellableQuantity,
    estimate,
    fault,
    failure,
    submit,
  } = useOrderForm(instrument, side);
  const { instrumentType: type } = instrument;
  const QuantityField = isBond(type) ? FormAmountField : FormField;

  return (
    <Screen
      title={t(`investments.side.${side}`)}
      footer={
        <Button
          needsNetwork
          label={t('common.continue')}
          disabled={!account || !!fault || !!form.formState.errors.quantity}
          loading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <RowGroup>
        <ListRow
          leading={<IconTile {...TYPE_LOOKS[type]} />}
          title={instrument.name}
          subtitle={`${format.price(type, instrument.lastPrice)} · ${format.day(instrument.priceDate)}`}
        />
      </RowGroup>
      <QueryState
        query={accountsQuery}
        skeleton={<SkeletonRows count={1} />}
        isEmpty={() => !account}
        empty={
          <Notice tone="warning" message={t('investments.form.noAccount')} />
        }
      >
        {() => (
          <AccountPicker
            label={t(`investments.account.${side}`)}
            accounts={accounts}
            value={account?.id}
            onChange={id => form.setValue('accountId', id)}
          />
        )}
      </QueryState>
      <Card>
        <QuantityField
          large
          control={form.control}
          name="quantity"
          label={t(`investments.form.quantity.${type}`)}
          inputMode={type === 'fund' ? 'decimal' : 'numeric'}
          autoComplete="off"
          hint={
            side === 'buy'
              ? t(`investments.form.step.${type}`)
              : t('investments.form.sellable', {
                  quantity: format.quantity(type, sellableQuantity),
                })
          }
          error={fault && errorText(fault)}
          onSubmitEditing={submit}
        />
        <QuantityShortcuts
          instrument={instrument}
          side={side}
          sellableQuantity={sellableQuantity}
          value={estimate?.quantity}
          onChange={quantity =>
            form.setValue('quantity', formatQuantity(quantity, language), {
              shouldValidate: true,
            })
          }
        />
      </Card>
      {failure && <Notice tone="error" message={errorText(failure)} />}
      {estimate ? (
        <Card>
          <OrderFigures figures={estimate} />
        </Card>
      ) : (
        <Notice message={t('investments.form.estimateHint')} />
      )}
    </Screen>
  );
};

export default OrderForm;
