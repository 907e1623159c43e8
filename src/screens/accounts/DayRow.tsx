import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Movement } from '../../../domain/accounts/movement';
import type { Day } from '../../../domain/calendar/days';
import { today } from '../../helper/formats';
import { useFormat } from '../../helper/useFormat';
import { space } from '../../theme';
import GroupedRow from '../components/GroupedRow';
import Text from '../components/Text';
import MovementRow from './MovementRow';

const DayHeading = ({ day }: { day: Day }) => {
  const format = useFormat();
  const thisYear = day.slice(0, 4) === today().slice(0, 4);
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      tone="muted"
      style={styles.heading}
    >
      {format.relativeDay(day, thisYear ? 'weekday' : 'weekdayLong')}
    </Text>
  );
};

interface Props {
  movement: Movement;
  first: boolean;
  last: boolean;
}

/** A movement as a slice of its day's card. The first carries the day's heading. */
const DayRow = ({ movement, first, last }: Props) => (
  <View style={last && styles.last}>
    {first && <DayHeading day={movement.bookingDate} />}
    <GroupedRow first={first} last={last}>
      <MovementRow movement={movement} />
    </GroupedRow>
  </View>
);

export default memo(DayRow);

const styles = StyleSheet.create({
  heading: { marginBottom: space.sm },
  last: { paddingBottom: space.md },
});
