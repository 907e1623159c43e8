import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MonthSummary } from '../../../../domain/accounts/months';
import { useFormat } from '../../../helper/useFormat';
import { makeStyles, PALETTE, radius, space, useTheme } from '../../../theme';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';

export const CHART_HEIGHT = 160;
const TALLEST_BAR = 116;
const SHORTEST_BAR = 3;

export const DIRECTION_COLOURS = { in: PALETTE.teal, out: PALETTE.blue };

interface Props {
  months: MonthSummary[];
  chosenIndex: number;
  onChoose(index: number): void;
}

const MonthBars = ({ months, chosenIndex, onChoose }: Props) => {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  const format = useFormat();
  const styles = useStyles();
  const most = Math.max(
    1,
    ...months.flatMap(each => [each.inCents, each.outCents]),
  );
  const bar = (cents: number, backgroundColor: string) => {
    const height = Math.max((cents / most) * TALLEST_BAR, SHORTEST_BAR);
    return (
      <View
        style={[styles.bar, { height }, cents > 0 && { backgroundColor }]}
      />
    );
  };

  return (
    <Row
      role="radiogroup"
      aria-label={t('accounts.months.chart')}
      gap={0}
      align="stretch"
    >
      {months.map(({ month, inCents, outCents }, index) => {
        const chosen = index === chosenIndex;
        const name = format.day(month, 'monthShort');
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={chosen}
            aria-label={t('accounts.months.bar', {
              month: format.day(month, 'month'),
              in: format.privateSpokenMoney(inCents),
              out: format.privateSpokenMoney(outCents),
            })}
            onPress={() => onChoose(index)}
            style={[styles.month, chosen && styles.chosen]}
          >
            <Row gap={3} align="flex-end">
              {bar(inCents, DIRECTION_COLOURS.in)}
              {bar(outCents, DIRECTION_COLOURS.out)}
            </Row>
            <Text variant="label" tone={chosen ? 'onTint' : 'muted'}>
              {largeText ? name.charAt(0) : name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
};

export default MonthBars;

const useStyles = makeStyles(({ colours }) => ({
  month: {
    flex: 1,
    minHeight: CHART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colours.tint },
  bar: { width: 14, borderRadius: space.xs, backgroundColor: colours.divider },
}));
