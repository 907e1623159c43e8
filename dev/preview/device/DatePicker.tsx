import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../../../src/native/device';
import { askSystemDialog } from './systemDialog';

const DatePicker = (props: DatePickerProps) => {
  const finish = useEffectEvent((day?: string) =>
    day ? props.onPick(day) : props.onCancel(),
  );

  const open = useEffectEvent(async (signal: AbortSignal) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'date',
      required: true,
      ariaLabel: props.label,
      value: props.value,
      min: props.min ?? '',
      max: props.max ?? '',
    });
    const answer = await askSystemDialog({
      title: props.label,
      content: input,
      answers: [
        ['confirm', props.confirmLabel],
        ['cancel', props.cancelLabel],
      ],
      dark: props.dark,
      signal,
    });
    finish(answer === 'confirm' ? input.value : undefined);
  });

  useEffect(() => {
    const closing = new AbortController();
    void open(closing.signal);
    return () => closing.abort();
  }, []);

  return null;
};

export default DatePicker;
