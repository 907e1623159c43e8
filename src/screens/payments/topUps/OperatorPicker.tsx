import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Operator } from '../../../../domain/topUps/operator';
import ChoiceGrid from '../../components/ChoiceGrid';
import OptionSheet from '../../components/OptionSheet';

const IN_GRID = 5;
/** The last cell, which opens the rest. No operator's id has a hyphen. */
const OTHERS = 'other-operators';

interface Props {
  operators: Operator[];
  value: string;
  error?: string;
  onChange(id: string): void;
}

const OperatorPicker = ({ operators, value, error, onChange }: Props) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const options = operators.map(({ id, name, inService }) => ({
    value: id,
    label: name,
    detail: inService ? undefined : t('topUps.outOfService'),
  }));
  const others = options.slice(IN_GRID);
  const chosenOther = others.find(option => option.value === value);
  const lastCell = {
    value: OTHERS,
    label: chosenOther?.label ?? t('topUps.others'),
    detail: chosenOther && t('topUps.others'),
  };

  return (
    <>
      <ChoiceGrid
        label={t('topUps.operator')}
        options={[...options.slice(0, IN_GRID), lastCell]}
        value={chosenOther ? OTHERS : value}
        onChange={id => (id === OTHERS ? setOpen(true) : onChange(id))}
        error={error}
      />
      <OptionSheet
        visible={open}
        title={t('topUps.otherOperators')}
        options={others}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
};

export default OperatorPicker;
