import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DocumentSummary } from '../../../domain/signatures/signature';
import { useErrorText } from '../../helper/useErrorText';
import { useReportActivity } from '../../hooks/useReportActivity';
import { useDevice } from '../../native/DeviceContext';
import { useMarkDocumentOpenedMutation } from '../../store/api/signatures';
import Button from '../components/Button';
import Card from '../components/Card';
import ErrorState from '../components/ErrorState';
import IconButton from '../components/IconButton';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import Skeleton from '../components/Skeleton';
import { showToast } from '../components/toast';
import type { DocumentMode } from './params';
import { useDocumentFile } from './useDocumentFile';

interface Props {
  document: DocumentSummary;
  mode: DocumentMode;
  hasNext: boolean;
  onDone(): void;
}

const DocumentReader = ({ document, mode, hasNext, onDone }: Props) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const device = useDevice();
  const reportActivity = useReportActivity();
  const { file, error, reload } = useDocumentFile(
    document.id,
    mode === 'signed',
  );
  const [markOpened, marking] = useMarkDocumentOpenedMutation();
  const [undrawable, setUndrawable] = useState(false);

  const recordOpening = () => {
    if (mode === 'toSign') void markOpened({ params: { id: document.id } });
  };
  const retry = () => {
    setUndrawable(false);
    reload();
  };
  const share = () =>
    file &&
    device
      .shareFile({ ...file, name: document.fileName })
      .catch(() => showToast(t('common.notShared'), 'error'));

  const footers = {
    readOnly: undefined,
    signed: (
      <Button
        icon={Share2}
        label={t('signatures.shareCopy')}
        disabled={!file}
        onPress={share}
      />
    ),
    toSign: marking.error ? (
      <Notice
        tone="error"
        message={errorText(marking.error)}
        action={{ label: t('common.retry'), onPress: recordOpening }}
      />
    ) : (
      <Button
        label={t(
          hasNext ? 'signatures.nextDocument' : 'signatures.doneReading',
        )}
        disabled={!marking.isSuccess}
        onPress={onDone}
      />
    ),
  };

  return (
    <Screen
      title={document.title}
      scroll={false}
      footer={footers[mode]}
      actions={
        file &&
        mode !== 'signed' && (
          <IconButton
            icon={Share2}
            label={t('common.share')}
            tone="onBand"
            onPress={share}
          />
        )
      }
    >
      {error || undrawable ? (
        <ErrorState error={error ?? 'pdfUnreadable'} onRetry={retry} />
      ) : (
        <Card padded={!file} style={styles.sheet}>
          {file ? (
            <device.PdfViewer
              base64={file.base64}
              label={document.title}
              onLoad={recordOpening}
              onError={() => setUndrawable(true)}
              onRead={reportActivity}
            />
          ) : (
            <>
              <Skeleton height={72} />
              <Skeleton width="55%" />
              <Skeleton height={160} />
            </>
          )}
        </Card>
      )}
    </Screen>
  );
};

export default DocumentReader;

const styles = StyleSheet.create({ sheet: { flex: 1, overflow: 'hidden' } });
