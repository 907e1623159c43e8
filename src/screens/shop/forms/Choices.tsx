import type { ComponentProps } from 'react';
import { useFormContext } from 'react-hook-form';
import ChoiceGrid from '../../components/ChoiceGrid';
import { usePickBinding } from '../../components/formBinding';

type Props = Pick<
  ComponentProps<typeof ChoiceGrid>,
  'label' | 'options' | 'columns'
> & { name: string };

const Choices = ({ name, ...grid }: Props) => {
  const { control } = useFormContext();
  return <ChoiceGrid {...grid} {...usePickBinding({ control, name })} />;
};

export default Choices;
