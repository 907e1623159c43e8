import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CATEGORIES,
  CATEGORY_NAMES,
} from '../../../../domain/accounts/categories';
import { DIRECTIONS } from '../../../../domain/accounts/movementFilter';
import { useLanguage } from '../../../i18n/useLanguage';
import { space } from '../../../theme';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Segments from '../../components/Segments';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { CATEGORY_ICONS } from '../categoryIcons';
import type { FilterSheetProps } from './useFilter';

const TypeSheet = ({ filter, onApply, onClose }: FilterSheetProps) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const [direction, setDirection] = useState(filter.direction);
  const [category, setCategory] = useState(filter.category);
  const [status, setStatus] = useState(filter.status);

  return (
    <Sheet
      visible
      title={t('accounts.filters.type')}
      onClose={onClose}
      footer={
        <Button
          label={t('accounts.filters.apply')}
          onPress={() => onApply({ direction, category, status })}
        />
      }
    >
      <Segments
        label={t('accounts.filters.direction')}
        options={(['all', ...DIRECTIONS] as const).map(value => ({
          value,
          label: t(`accounts.directions.${value}`),
        }))}
        value={direction ?? 'all'}
        onChange={value => setDirection(value === 'all' ? undefined : value)}
      />
      <Checkbox
        label={t('accounts.filters.pendingOnly')}
        checked={status === 'pending'}
        onChange={checked => setStatus(checked ? 'pending' : undefined)}
      />
      <Text variant="label">{t('accounts.movement.category')}</Text>
      <Row wrap gap={space.sm} lineGap={0}>
        {CATEGORIES.map(each => (
          <Chip
            key={each}
            icon={CATEGORY_ICONS[each]}
            label={CATEGORY_NAMES[each][language]}
            selected={each === category}
            onPress={() => setCategory(each === category ? undefined : each)}
          />
        ))}
      </Row>
    </Sheet>
  );
};

export default TypeSheet;
