import type { FieldValues } from 'react-hook-form';
import DateField, { type DateFieldProps } from './DateField';
import { usePickBinding, type Binding } from './formBinding';

const FormDateField = <Values extends FieldValues, Parsed>({
  control,
  name,
  ...field
}: Binding<Values, Parsed> & Omit<DateFieldProps, 'value' | 'onChange'>) => (
  <DateField {...usePickBinding({ control, name })} {...field} />
);

export default FormDateField;
