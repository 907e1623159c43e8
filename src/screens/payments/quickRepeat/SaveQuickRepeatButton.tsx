import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Operation } from '../../../../domain/payments/operation';
import {
  identityOf,
  repeatOf,
} from '../../../../domain/quickRepeat/quickRepeat';
import { toFailure } from '../../../helper/failure';
import { useErrorText } from '../../../helper/useErrorText';
import { useAppNavigation } from '../../../navigation/routes';
import {
  useListQuickRepeatsQuery,
  useSaveQuickRepeatMutation,
} from '../../../store/api/quickRepeat';
import Button from '../../components/Button';
import { showToast } from '../../components/toast';
import ReplaceSheet from './ReplaceSheet';

const SaveQuickRepeatButton = ({ operation }: { operation: Operation }) => {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const navigation = useAppNavigation();
  const list = useListQuickRepeatsQuery();
  const [saveQuickRepeat, { isLoading }] = useSaveQuickRepeatMutation();
  const [replacing, setReplacing] = useState(false);
  const repeat = repeatOf(operation);
  if (!repeat) return null;

  const items = list.data?.items ?? [];
  const twin = items.find(item => identityOf(item) === identityOf(repeat));
  const saved = twin?.amountCents === operation.amountCents;

  async function save(replaceId?: string) {
    const { error } = await saveQuickRepeat({
      body: { operationId: operation.id, replaceId },
    });
    const full = !!error && toFailure(error).code === 'quickRepeatsFull';
    setReplacing(full);
    if (!error) showToast(t('quickRepeat.savedToast'), 'success');
    else if (!full) showToast(errorText(error), 'error');
  }

  return (
    <>
      {saved ? (
        <Button
          variant="text"
          icon={Check}
          label={t('quickRepeat.saved')}
          onPress={() => navigation.navigate('QuickRepeats')}
        />
      ) : (
        <Button
          variant="outlined"
          icon={Repeat}
          label={t(twin ? 'quickRepeat.update' : 'quickRepeat.save')}
          onPress={() => save()}
          loading={isLoading}
          needsNetwork
        />
      )}
      {replacing && (
        <ReplaceSheet
          items={items}
          busy={isLoading}
          onReplace={save}
          onClose={() => setReplacing(false)}
        />
      )}
    </>
  );
};

export default SaveQuickRepeatButton;
