import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import type { Application } from '../../../../domain/products/application';
import { useAppNavigation } from '../../../navigation/routes';
import { useDiscardApplicationMutation } from '../../../store/api/products';
import ConfirmedAction from '../../components/ConfirmedAction';
import IconButton from '../../components/IconButton';
import { showToast } from '../../components/toast';
import { useProductDraft } from '../forms/useApplicationForm';

const DiscardButton = ({ application }: { application: Application }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draft = useProductDraft(application.product);
  const [discard] = useDiscardApplicationMutation();

  function leave() {
    draft.clear();
    navigation.popTo('Tabs', { screen: 'Shop' });
    showToast(t('products.discard.done'));
  }

  return (
    <ConfirmedAction
      title={t('products.discard.title')}
      message={t('products.discard.message')}
      confirmLabel={t('common.delete')}
      perform={() => discard({ params: { id: application.id } })}
      onDone={leave}
    >
      {ask => (
        <IconButton
          needsNetwork
          icon={Trash2}
          label={t('products.discard.action')}
          tone="onBand"
          onPress={ask}
        />
      )}
    </ConfirmedAction>
  );
};

export default DiscardButton;
