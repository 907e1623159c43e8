import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { romeDay, type Day } from '../../../domain/calendar/days';
import { useFormat } from '../../helper/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useDevice } from '../../native/DeviceContext';
import { useTheme } from '../../theme';
import type { FieldFrameProps } from './FieldFrame';
import PickerField from './PickerField';

export interface DateFieldProps extends FieldFrameProps {
  value?: Day;
  onChange(day: Day): void;
  min?: Day;
  max?: Day;
}

function nearestToToday(min?: Day, max?: Day) {
  const today = romeDay(new Date());
  if (min && today < min) return min;
  return max && today > max ? max : today;
}

const DateField = ({ value, onChange, min, max, ...frame }: DateFieldProps) => {
  const { t } = useTranslation();
  const { colours, dark } = useTheme();
  const { DatePicker } = useDevice();
  const format = useFormat();
  const language = useLanguage();
  const [open, setOpen] = useState(false);

  return (
    <>
      <PickerField
        text={value && format.relativeDay(value, 'long')}
        icon={Calendar}
        open={open}
        onOpen={() => setOpen(true)}
        {...frame}
      />
      {open && (
        <DatePicker
          {...{ min, max, language, dark }}
          value={value || nearestToToday(min, max)}
          label={frame.label}
          accentColour={colours.accent}
          confirmLabel={t('common.confirm')}
          cancelLabel={t('common.cancel')}
          onPick={day => {
            setOpen(false);
            onChange(day);
          }}
          onCancel={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default DateField;
