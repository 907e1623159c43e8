import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  picksWithinPeriod,
  type MovementFilter,
} from '../../../domain/accounts/movementFilter';
import { romeDay } from '../../../domain/calendar/days';
import { useErrorText } from '../../helper/useErrorText';
import { useLanguage } from '../../i18n/useLanguage';
import { useDevice } from '../../native/DeviceContext';
import {
  useExportMovementsMutation,
  useExportStatementMutation,
} from '../../store/api/accounts';
import Card from '../components/Card';
import FactRow from '../components/FactRow';
import ListRow from '../components/ListRow';
import Notice from '../components/Notice';
import Sheet from '../components/Sheet';
import Spinner from '../components/Spinner';
import Text from '../components/Text';
import { useFilterLabels } from './filters/useFilterLabels';

const FORMATS = [
  { format: 'pdf', icon: FileText },
  { format: 'csv', icon: FileSpreadsheet },
] as const;
type Format = (typeof FORMATS)[number]['format'];

interface Props {
  accountId: string;
  filter: MovementFilter;
  onClose(): void;
}

const ExportSheet = ({
  accountId,
  filter: { status, ...filter },
  onClose,
}: Props) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const language = useLanguage();
  const device = useDevice();
  const { period } = useFilterLabels(filter);
  const [pdf] = useExportStatementMutation();
  const [csv] = useExportMovementsMutation();
  const [busy, setBusy] = useState<Format>();
  const [problem, setProblem] = useState<string>();

  const share = async (format: Format) => {
    if (busy) return;
    setBusy(format);
    setProblem(undefined);
    const download = format === 'pdf' ? pdf : csv;
    try {
      const file = await download({
        params: { id: accountId },
        query: { ...filter, language },
      }).unwrap();
      const name = `${t('accounts.export.fileName')}-${romeDay(new Date())}.${format}`;
      await device.shareFile({ ...file, name });
      onClose();
    } catch (error) {
      setProblem(errorText(error));
      setBusy(undefined);
    }
  };

  return (
    <Sheet visible title={t('accounts.export.title')} onClose={onClose}>
      <FactRow
        label={t('accounts.filters.period')}
        value={period ?? t('accounts.export.everything')}
      />
      {FORMATS.map(({ format, icon }) => (
        <Card key={format} tone="tint" padded={false}>
          <ListRow
            needsNetwork
            icon={icon}
            title={t(`accounts.export.${format}`)}
            subtitle={t(`accounts.export.${format}Hint`)}
            chevron={busy !== format}
            accessory={busy === format && <Spinner />}
            onPress={() => share(format)}
          />
        </Card>
      ))}
      {!!problem && <Notice tone="error" message={problem} />}
      <Text variant="caption" tone="muted">
        {picksWithinPeriod(filter) && `${t('accounts.export.filtered')} `}
        {t('accounts.export.bookedOnly')}
      </Text>
    </Sheet>
  );
};

export default ExportSheet;
