import type { FieldValues } from 'react-hook-form';
import { usePickBinding, type Binding } from './formBinding';
import SelectField, { type SelectFieldProps } from './SelectField';

const FormSelectField = <Values extends FieldValues, Parsed>({
  control,
  name,
  ...field
}: Binding<Values, Parsed> &
  Omit<SelectFieldProps<string | number>, 'value' | 'onChange'>) => (
  <SelectField {...usePickBinding({ control, name })} {...field} />
);

export default FormSelectField;
