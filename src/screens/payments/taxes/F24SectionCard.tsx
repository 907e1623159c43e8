import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Plus from 'lucide-react-native/icons/plus';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { useTranslation } from 'react-i18next';
import { describeF24Row } from '../../../../domain/taxes/describeF24Row';
import type { F24 } from '../../../../domain/taxes/f24';
import {
  SECTION_NAMES,
  type F24Section,
  type F24Row,
} from '../../../../domain/taxes/f24Row';
import {
  balanceCents,
  freeRows,
  hasSection,
  rowsOf,
} from '../../../../domain/taxes/f24Sheet';
import { tributeMeaning } from '../../../../domain/taxes/tributeHints';
import { useFormat } from '../../../helper/useFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTheme } from '../../../theme';
import Amount from '../../components/Amount';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';

const ICONS = { ER: Landmark, INPS: Umbrella, RG: MapPinned, EL: House };

interface Props {
  section: F24Section;
  sheet: F24;
  /** The index is among all the form's rows; a new row has the one after the last. */
  onOpenRow(index: number): void;
}

const F24SectionCard = ({ section, sheet, onOpenRow }: Props) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const format = useFormat();
  const { colours } = useTheme();
  const name = SECTION_NAMES[section][language];
  const rows = rowsOf(sheet.rows, section);
  const isOnForm = hasSection(sheet.form, section);
  if (!isOnForm && rows.length === 0) return null;

  const isFull = !isOnForm || freeRows(sheet, section) <= 0;
  const summary = rows.length
    ? t('taxes.f24.sectionTotal', { amount: format.money(balanceCents(rows)) })
    : t(`taxes.f24.sections.${section}`);

  function titleOf(row: F24Row) {
    const meaning = tributeMeaning(row, language);
    if (meaning) return `${row.code} · ${meaning}`;
    const column = section === 'INPS' ? 'contribution' : 'code';
    return `${t(`taxes.row.${column}`)} ${row.code}`;
  }

  return (
    <RowGroup>
      <ListRow
        icon={ICONS[section]}
        iconTone={rows.length ? 'accent' : 'soft'}
        title={name}
        subtitle={isFull ? `${summary} · ${t('taxes.f24.full')}` : summary}
        label={`${t('taxes.f24.addRow', { section: name })}. ${summary}`}
        accessory={!isFull && <Plus size={22} color={colours.accent} />}
        onPress={isFull ? undefined : () => onOpenRow(sheet.rows.length)}
      />
      {sheet.rows.map(
        (row, index) =>
          row.section === section && (
            <ListRow
              key={index}
              title={titleOf(row)}
              subtitle={describeF24Row(row, language)}
              chevron
              onPress={() => onOpenRow(index)}
            >
              <Amount
                cents={balanceCents([row])}
                tone={row.creditCents ? 'error' : 'text'}
                alwaysShown
              />
            </ListRow>
          ),
      )}
    </RowGroup>
  );
};

export default F24SectionCard;
