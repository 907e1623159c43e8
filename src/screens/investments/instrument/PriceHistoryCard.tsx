import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  PRICE_RANGES,
  type DailyPrice,
  type Instrument,
  type PriceRange,
} from '../../../../domain/investments/instrument';
import { changePercent } from '../../../../domain/investments/position';
import { useErrorText } from '../../../helper/useErrorText';
import { useListPricesQuery } from '../../../store/api/investments';
import { space } from '../../../theme';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Segments from '../../components/Segments';
import Skeleton from '../../components/Skeleton';
import Text from '../../components/Text';
import HistoryChart, { HISTORY_CHART_HEIGHT } from '../HistoryChart';
import { gainTone, useInvestmentFormat } from '../useInvestmentFormat';

const DATES_HEIGHT = 21;

const priceOf = ({ price }: DailyPrice) => Number(price);

interface Props {
  instrument: Pick<
    Instrument,
    'isin' | 'instrumentType' | 'lastPrice' | 'priceDate'
  >;
}

const PriceHistoryCard = ({ instrument }: Props) => {
  const { t } = useTranslation();
  const format = useInvestmentFormat();
  const errorText = useErrorText();
  const [range, setRange] = useState<PriceRange>('1y');
  const prices = useListPricesQuery({
    params: { isin: instrument.isin },
    query: { range },
  });
  const write = ({ price }: DailyPrice) =>
    format.price(instrument.instrumentType, price);

  const readOut = (point: DailyPrice, first = point) => {
    const percent = changePercent(first.price, point.price);
    return (
      <>
        <Text variant="caption" tone="muted">
          {t('investments.chart.priceOn', { day: format.day(point.day) })}
        </Text>
        <Row wrap gap={space.sm} align="baseline">
          <Text variant="headline">{write(point)}</Text>
          {first !== point && (
            <Text variant="label" tone={gainTone(percent)}>
              {format.change(percent)}
            </Text>
          )}
        </Row>
      </>
    );
  };

  return (
    <Card>
      {prices.currentData ? (
        <HistoryChart<DailyPrice>
          key={range}
          label={t('investments.chart.prices')}
          points={prices.currentData.items}
          valueOf={priceOf}
          write={write}
          readOut={readOut}
        />
      ) : (
        <>
          <View>
            {readOut({
              day: instrument.priceDate,
              price: instrument.lastPrice,
            })}
          </View>
          {prices.error && !prices.isFetching ? (
            <Notice
              tone="neutral"
              message={errorText(prices.error)}
              action={{ label: t('common.retry'), onPress: prices.refetch }}
            />
          ) : (
            <Skeleton height={HISTORY_CHART_HEIGHT + DATES_HEIGHT} />
          )}
        </>
      )}
      <Segments<PriceRange>
        label={t('investments.chart.range')}
        options={PRICE_RANGES.map(value => {
          const label = t(`investments.chart.ranges.${value}`);
          return {
            value,
            label,
            spokenLabel: `${label}, ${t(`investments.chart.rangeNames.${value}`)}`,
          };
        })}
        value={range}
        onChange={setRange}
      />
    </Card>
  );
};

export default PriceHistoryCard;
