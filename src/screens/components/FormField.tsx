import type { FieldValues } from 'react-hook-form';
import Field, { type FieldProps } from './Field';
import { useTextBinding, type Binding } from './formBinding';

const FormField = <Values extends FieldValues, Parsed>({
  control,
  name,
  ...field
}: Binding<Values, Parsed> & FieldProps) => (
  <Field {...useTextBinding({ control, name }, field)} />
);

export default FormField;
