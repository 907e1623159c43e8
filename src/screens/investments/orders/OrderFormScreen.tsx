import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetInstrumentQuery } from '../../../store/api/investments';
import LoadingScreen from '../../components/LoadingScreen';
import OrderForm from './OrderForm';

const OrderFormScreen = ({ route }: ScreenProps<'OrderForm'>) => {
  const { t } = useTranslation();
  const { isin, side } = route.params;
  const instrument = useGetInstrumentQuery({ params: { isin } });

  return instrument.data ? (
    <OrderForm instrument={instrument.data} side={side} />
  ) : (
    <LoadingScreen title={t(`investments.side.${side}`)} query={instrument} />
  );
};

export default OrderFormScreen;
