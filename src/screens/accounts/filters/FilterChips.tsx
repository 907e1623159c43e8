import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MovementFilter } from '../../../../domain/accounts/movementFilter';
import { space } from '../../../theme';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import AmountSheet from './AmountSheet';
import PeriodSheet from './PeriodSheet';
import TypeSheet from './TypeSheet';
import { useFilterLabels } from './useFilterLabels';

const PARTS = [
  { name: 'period', Sheet: PeriodSheet, fields: ['from', 'to'] },
  { name: 'amount', Sheet: AmountSheet, fields: ['minCents', 'maxCents'] },
  {
    name: 'type',
    Sheet: TypeSheet,
    fields: ['direction', 'category', 'status'],
  },
] as const;

interface Props {
  filter: MovementFilter;
  onChange(part: MovementFilter): void;
  onClear(): void;
}

const FilterChips = ({ filter, onChange, onClear }: Props) => {
  const { t } = useTranslation();
  const labels = useFilterLabels(filter);
  const [open, setOpen] = useState<(typeof PARTS)[number]>();
  const close = () => setOpen(undefined);
  const unset = (fields: readonly string[]) =>
    onChange(Object.fromEntries(fields.map(field => [field, undefined])));
  const inUse = [...Object.values(labels), filter.search].filter(Boolean);

  return (
    <>
      <Row wrap gap={6} lineGap={0} style={styles.chips}>
        {PARTS.map(part => {
          const label = labels[part.name];
          return (
            <Chip
              key={part.name}
              label={label ?? t(`accounts.filters.${part.name}`)}
              selected={!!label}
              trailingIcon={label ? undefined : ChevronDown}
              onPress={() => setOpen(part)}
              onRemove={label ? () => unset(part.fields) : undefined}
            />
          );
        })}
        {inUse.length > 1 && (
          <Button
            compact
            variant="text"
            label={t('accounts.filters.clear')}
            onPress={onClear}
          />
        )}
      </Row>
      {open && (
        <open.Sheet
          filter={filter}
          onClose={close}
          onApply={part => {
            close();
            startTransition(() => onChange(part));
          }}
        />
      )}
    </>
  );
};

export default memo(FilterChips);

const styles = StyleSheet.create({
  chips: { marginVertical: -space.xs },
});
