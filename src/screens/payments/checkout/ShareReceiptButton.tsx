import Share from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { receiptName } from '../../../../domain/checkout/receiptName';
import type { Operation } from '../../../../domain/payments/operation';
import { useErrorText } from '../../../helper/useErrorText';
import { useLanguage } from '../../../i18n/useLanguage';
import { useDevice } from '../../../native/DeviceContext';
import { useGetReceiptMutation } from '../../../store/api/payments';
import Button from '../../components/Button';
import { showToast } from '../../components/toast';
import { stageNow } from './stageNow';

const ShareReceiptButton = ({ operation }: { operation: Operation }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const errorText = useErrorText();
  const device = useDevice();
  const [getReceipt, { isLoading }] = useGetReceiptMutation();

  async function share() {
    const { data: file, error } = await getReceipt({
      params: { id: operation.id },
      query: { language },
    });
    if (!file) return showToast(errorText(error), 'error');
    await device
      .shareFile({ ...file, name: receiptName(operation.reference, language) })
      .catch(() => showToast(t('common.notShared'), 'error'));
  }

  return (
    <Button
      variant="outlined"
      icon={Share}
      label={t(
        stageNow(operation) === 'executed'
          ? 'payments.shareReceipt'
          : 'payments.shareSummary',
      )}
      onPress={share}
      loading={isLoading}
      needsNetwork
    />
  );
};

export default ShareReceiptButton;
