import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import ChoiceGrid from './ChoiceGrid';
import { usePickBinding, type Binding } from './formBinding';

const FormChoiceGrid = <Values extends FieldValues, Parsed>({
  control,
  name,
  ...grid
}: Binding<Values, Parsed> &
  Omit<ComponentProps<typeof ChoiceGrid>, 'value' | 'onChange'>) => (
  <ChoiceGrid {...usePickBinding({ control, name })} {...grid} />
);

export default FormChoiceGrid;
