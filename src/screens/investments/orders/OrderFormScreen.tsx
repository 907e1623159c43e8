import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetInstrumentQuery } from '../../../store/api/investments';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import OrderForm from './OrderForm';

const OrderFormScreen = ({ route }: ScreenProps<'OrderForm'>) => {
  const { t } = useTranslation();
  const { isin, side } = route.params;
  const instrument = useGetInstrumentQuery({ params: { isin } });

  return instrument.data ? (
    <OrderForm instrument={instrument.data} side={side} />
  ) : (
    <Screen title={t(`investments.side.${side}`)}>
      <QueryState query={instrument}>{() => null}</QueryState>
    </Screen>
  );
};

export default OrderFormScreen;
