import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { romeDay } from '../../../../domain/calendar/days';
import { isTraded } from '../../../../domain/investments/estimate';
import type { OrderSide } from '../../../../domain/investments/order';
import type { ScreenProps } from '../../../navigation/routes';
import {
  useGetInstrumentQuery,
  useListPositionsQuery,
} from '../../../store/api/investments';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import AboutSection from './AboutSection';
import PositionSection from './PositionSection';
import PriceHistoryCard from './PriceHistoryCard';

const InstrumentScreen = ({ route, navigation }: ScreenProps<'Instrument'>) => {
  const { t } = useTranslation();
  const { isin } = route.params;
  const query = useGetInstrumentQuery({ params: { isin } });
  const portfolio = useListPositionsQuery();
  const position = portfolio.data?.items.find(held => held.isin === isin);
  // A position is enough to go on while the instrument cannot be fetched.
  const known = query.data ?? position;
  const traded = query.data && isTraded(query.data, romeDay(new Date()));

  const orderButton = (side: OrderSide) => (
    <View style={styles.half}>
      <Button
        needsNetwork
        label={t(`investments.action.${side}`)}
        variant={side === 'buy' ? 'primary' : 'outlined'}
        disabled={side === 'sell' && position?.sellableQuantity === '0'}
        onPress={() => navigation.navigate('OrderForm', { isin, side })}
      />
    </View>
  );

  return (
    <Screen
      title={
        known
          ? t(`investments.type.${known.instrumentType}`)
          : t('investments.title')
      }
      hero={
        known && (
          <Text role="heading" aria-level={2} variant="figure" tone="onBand">
            {known.name}
          </Text>
        )
      }
      onRefresh={() => Promise.all([query.refetch(), portfolio.refetch()])}
      footer={
        traded && (
          <Row>
            {position && orderButton('sell')}
            {orderButton('buy')}
          </Row>
        )
      }
    >
      <QueryState query={{ ...query, data: known }}>
        {quoted => <PriceHistoryCard instrument={quoted} />}
      </QueryState>
      {query.data && !traded && (
        <Notice message={t('errors.instrumentNotTraded')} />
      )}
      {position && (
        <PositionSection position={position} bond={query.data?.bond} />
      )}
      {query.data && <AboutSection instrument={query.data} />}
    </Screen>
  );
};

export default InstrumentScreen;

const styles = StyleSheet.create({ half: { flex: 1 } });
