import { useTranslation } from 'react-i18next';
import { useDevice } from '../native/DeviceContext';
import { showToast } from '../screens/components/toast';

export function useCopy() {
  const { t } = useTranslation();
  const device = useDevice();
  return (text: string, confirmation: string = t('common.copied')) => {
    device.copyText(text);
    showToast(confirmation);
  };
}
