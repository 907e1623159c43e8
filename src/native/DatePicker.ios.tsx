import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../screens/components/Button';
import Sheet from '../screens/components/Sheet';
import type { DatePickerProps } from './device';
import { pickedDay, pickerDates } from './pickerDates';

/** iOS gives a bare calendar, so it goes in one of the app's sheets. */
const DatePicker = (props: DatePickerProps) => {
  const [day, setDay] = useState(props.value);
  return (
    <Sheet
      visible
      title={props.label}
      onClose={props.onCancel}
      footer={
        <Button label={props.confirmLabel} onPress={() => props.onPick(day)} />
      }
    >
      <DateTimePicker
        style={styles.calendar}
        mode="date"
        display="inline"
        {...pickerDates({ ...props, value: day })}
        locale={props.language === 'it' ? 'it-IT' : 'en-GB'}
        themeVariant={props.dark ? 'dark' : 'light'}
        accentColor={props.accentColour}
        onValueChange={(_, date) => setDay(pickedDay(date))}
      />
    </Sheet>
  );
};

export default DatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
