import type { FieldValues } from 'react-hook-form';
import AmountField from './AmountField';
import type { FieldProps } from './Field';
import { useTextBinding, type Binding } from './formBinding';

const FormAmountField = <Values extends FieldValues, Parsed>({
  control,
  name,
  ...field
}: Binding<Values, Parsed> & FieldProps) => (
  <AmountField {...useTextBinding({ control, name }, field)} />
);

export default FormAmountField;
