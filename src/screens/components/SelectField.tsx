import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { FieldFrameProps } from './FieldFrame';
import OptionSheet, { type ChoiceProps } from './OptionSheet';
import PickerField from './PickerField';

export type SelectFieldProps<Value> = FieldFrameProps & ChoiceProps<Value>;

const SelectField = <Value extends string | number>({
  options,
  value,
  onChange,
  ...frame
}: SelectFieldProps<Value>) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        text={options.find(option => option.value === value)?.label}
        icon={ChevronDown}
        open={open}
        onOpen={() => setOpen(true)}
        {...frame}
      />
      <OptionSheet
        {...{ options, value, onChange }}
        visible={open}
        title={frame.label}
        onClose={() => setOpen(false)}
      />
    </>
  );
};

export default SelectField;
