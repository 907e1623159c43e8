import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Application } from '../../../../domain/products/application';
import { useErrorText } from '../../../helper/useErrorText';
import { useAppNavigation } from '../../../navigation/routes';
import { useDiscardApplicationMutation } from '../../../store/api/products';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import { showToast } from '../../components/toast';
import { useProductDraft } from '../forms/useApplicationForm';

const DiscardButton = ({
  application: { id, product },
}: {
  application: Application;
}) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const navigation = useAppNavigation();
  const draft = useProductDraft(product);
  const [discardApplication, { isLoading }] = useDiscardApplicationMutation();
  const [asking, setAsking] = useState(false);

  const discard = async () => {
    const { error } = await discardApplication({ params: { id } });
    setAsking(false);
    if (error) return showToast(errorText(error), 'error');
    draft.clear();
    navigation.popTo('Tabs', { screen: 'Shop' });
    return showToast(t('products.discard.done'), 'success');
  };

  return (
    <>
      <IconButton
        icon={Trash2}
        label={t('products.discard.action')}
        tone="onBand"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title={t('products.discard.title')}
        message={t('products.discard.message')}
        confirmLabel={t('common.delete')}
        destructive
        needsNetwork
        loading={isLoading}
        onConfirm={discard}
        onCancel={() => setAsking(false)}
      />
    </>
  );
};

export default DiscardButton;
