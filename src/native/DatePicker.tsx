import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from './device';
import { pickedDay, pickerDates } from './pickerDates';

/** Android draws its own dialog. */
const DatePicker = (props: DatePickerProps) => {
  const finish = useEffectEvent((date?: Date) =>
    date ? props.onPick(pickedDay(date)) : props.onCancel(),
  );

  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      ...pickerDates(props),
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_, date) => finish(date),
      onDismiss: () => finish(),
    }),
  );

  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
};

export default DatePicker;
