import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isReversed } from '../../../../domain/accounts/movementFilter';
import { romeDay } from '../../../../domain/calendar/days';
import Button from '../../components/Button';
import ChoiceGrid from '../../components/ChoiceGrid';
import DateField from '../../components/DateField';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { periodPresets, presetOf } from './periodPresets';
import type { FilterSheetProps } from './useFilter';

const PeriodSheet = ({ filter, onApply, onClose }: FilterSheetProps) => {
  const { t } = useTranslation();
  const [from, setFrom] = useState(filter.from);
  const [to, setTo] = useState(filter.to);
  const today = romeDay(new Date());
  const presets = periodPresets(today);
  const reversed = isReversed(from, to);

  return (
    <Sheet
      visible
      title={t('accounts.filters.period')}
      onClose={onClose}
      footer={
        <Button
          label={t('accounts.filters.apply')}
          disabled={reversed}
          onPress={() => onApply({ from, to })}
        />
      }
    >
      <ChoiceGrid
        label={t('accounts.filters.quickPeriods')}
        columns={2}
        options={presets.map(({ name }) => ({
          value: name,
          label: t(`accounts.filters.presets.${name}`),
        }))}
        value={presetOf({ from, to }, today)}
        onChange={chosen => {
          const preset = presets.find(({ name }) => name === chosen);
          onApply({ from: preset?.from, to: preset?.to });
        }}
      />
      <Text variant="label">{t('accounts.filters.ownPeriod')}</Text>
      <DateField
        label={t('accounts.filters.from')}
        value={from}
        max={today}
        onChange={setFrom}
      />
      <DateField
        label={t('accounts.filters.to')}
        value={to}
        error={reversed ? 'periodReversed' : undefined}
        onChange={setTo}
      />
    </Sheet>
  );
};

export default PeriodSheet;
