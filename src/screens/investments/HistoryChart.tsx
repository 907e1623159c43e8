import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Day } from '../../../domain/calendar/days';
import { useFormat } from '../../helper/useFormat';
import { space } from '../../theme';
import Row from '../components/Row';
import Text from '../components/Text';
import TrendChart from './TrendChart';

export const HISTORY_CHART_HEIGHT = 150;

interface Props<Point> {
  label: string;
  points: Point[];
  valueOf(point: Point): number;
  write(point: Point): string;
  /** Stands above the chart, for the touched point or else the last. */
  readOut(point: Point, first: Point): ReactNode;
}

const HistoryChart = <Point extends { day: Day }>({
  label,
  points,
  valueOf,
  write,
  readOut,
}: Props<Point>) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const values = useMemo(() => points.map(valueOf), [points, valueOf]);

  const markedIndex = Math.min(touchedIndex ?? Infinity, points.length - 1);
  const [first, last, marked] = [points[0], points.at(-1), points[markedIndex]];
  if (!first || !last || !marked) return null;

  const writeValue = (value: number) =>
    write(points[values.indexOf(value)] ?? last);
  const spoken = t('investments.chart.spoken', {
    label,
    first: write(first),
    firstDay: format.day(first.day),
    last: write(last),
    lastDay: format.day(last.day),
    low: writeValue(Math.min(...values)),
    high: writeValue(Math.max(...values)),
  });

  return (
    <>
      <View accessible>{readOut(marked, first)}</View>
      {first === last ? (
        <Text variant="small" tone="muted">
          {t('investments.chart.tooShort')}
        </Text>
      ) : (
        <View accessible role="img" aria-label={spoken} style={styles.chart}>
          <TrendChart
            values={values}
            height={HISTORY_CHART_HEIGHT}
            markedIndex={markedIndex}
            onMark={setTouchedIndex}
          />
          <Row wrap justify="space-between">
            {[first, last].map((end, index) => (
              <Text key={index} variant="caption" tone="muted">
                {format.day(end.day, 'medium')}
              </Text>
            ))}
          </Row>
        </View>
      )}
    </>
  );
};

export default HistoryChart;

const styles = StyleSheet.create({
  chart: { gap: space.xs, userSelect: 'none' },
});
