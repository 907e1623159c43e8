import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import {
  IMU_TICKS,
  TICK_NAMES,
  type ImuTick,
} from '../../../../domain/taxes/f24Row';
import { REGIONS } from '../../../../domain/taxes/regions';
import { tributeMeaning } from '../../../../domain/taxes/tributeHints';
import { compactCode } from '../../../../domain/text';
import { useLanguage } from '../../../i18n/useLanguage';
import { space } from '../../../theme';
import Chip from '../../components/Chip';
import { DIGITS, LETTERS_AND_DIGITS } from '../../components/codeKeyboards';
import FormAmountField from '../../components/FormAmountField';
import FormField from '../../components/FormField';
import FormSelectField from '../../components/FormSelectField';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import FieldPair from './FieldPair';
import type { RowForm } from './useRowForm';

const REGION_OPTIONS = REGIONS.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));

/** The columns of the State, regional and local sections. */
const TaxColumns = ({
  form,
  onSearch,
}: {
  form: RowForm;
  onSearch(): void;
}) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = form;
  const { section, code, ticks } = form.watch();

  const toggle = (tapped: ImuTick) =>
    form.setValue(
      'ticks',
      IMU_TICKS.filter(tick => ticks.includes(tick) !== (tick === tapped)),
      { shouldDirty: true },
    );

  return (
    <>
      <FormField
        control={control}
        name="code"
        label={t('taxes.row.code')}
        hint={tributeMeaning({ section, code: compactCode(code) }, language)}
        trailing={
          <IconButton
            icon={Search}
            label={t('taxes.row.findCode')}
            onPress={onSearch}
          />
        }
        {...LETTERS_AND_DIGITS}
      />
      {section === 'RG' && (
        <FormSelectField
          control={control}
          name="entity"
          label={t('taxes.row.region')}
          options={REGION_OPTIONS}
        />
      )}
      {section === 'EL' && (
        <FormField
          control={control}
          name="entity"
          label={t('taxes.row.municipality')}
          hint={t('taxes.row.municipalityHint')}
          {...LETTERS_AND_DIGITS}
        />
      )}
      <FieldPair>
        <FormField
          control={control}
          name="instalment"
          label={t('taxes.row.instalment')}
          hint={t('taxes.row.ifGiven')}
          {...DIGITS}
        />
        <FormField
          control={control}
          name="year"
          label={t('taxes.row.year')}
          {...DIGITS}
        />
      </FieldPair>
      {section === 'EL' && (
        <>
          <Row wrap gap={space.sm} lineGap={0}>
            {IMU_TICKS.map(tick => (
              <Chip
                key={tick}
                label={TICK_NAMES[tick][language]}
                selected={ticks.includes(tick)}
                onPress={() => toggle(tick)}
              />
            ))}
          </Row>
          <FieldPair>
            <FormField
              control={control}
              name="properties"
              label={t('taxes.row.properties')}
              {...DIGITS}
            />
            <FormAmountField
              control={control}
              name="deduction"
              label={t('taxes.row.deduction')}
              large={false}
            />
          </FieldPair>
        </>
      )}
    </>
  );
};

export default TaxColumns;
