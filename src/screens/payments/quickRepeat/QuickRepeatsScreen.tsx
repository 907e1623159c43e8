import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LABEL_MAX_LENGTH,
  MAX_QUICK_REPEATS,
  type QuickRepeat,
} from '../../../../domain/quickRepeat/quickRepeat';
import RepeatArt from '../../../images/RepeatArt';
import type { ScreenProps } from '../../../navigation/routes';
import {
  useDeleteQuickRepeatMutation,
  useListQuickRepeatsQuery,
  useRenameQuickRepeatMutation,
} from '../../../store/api/quickRepeat';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import NameSheet from '../../components/NameSheet';
import QueryState from '../../components/QueryState';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { formLike, useOpenForm } from '../checkout/useOpenForm';
import QuickRepeatRow from './QuickRepeatRow';

const QuickRepeatsScreen = ({ navigation }: ScreenProps<'QuickRepeats'>) => {
  const { t } = useTranslation();
  const openForm = useOpenForm();
  const query = useListQuickRepeatsQuery();
  const [rename] = useRenameQuickRepeatMutation();
  const [remove] = useDeleteQuickRepeatMutation();
  const [edited, edit] = useState<QuickRepeat>();

  const empty = (
    <EmptyState
      illustration={RepeatArt}
      title={t('quickRepeat.emptyTitle')}
      message={t('quickRepeat.emptyMessage')}
      action={{
        label: t('quickRepeat.emptyAction'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Pay' }),
      }}
    />
  );
  const rowOf = (item: QuickRepeat) => (
    <QuickRepeatRow
      key={item.id}
      item={item}
      onPress={() => openForm(formLike(item))}
      needsNetwork
      action={
        <IconButton
          icon={Pencil}
          label={t('quickRepeat.editNamed', { name: item.label })}
          onPress={() => edit(item)}
        />
      }
    />
  );

  return (
    <Screen title={t('quickRepeat.title')} onRefresh={query.refetch}>
      <QueryState
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={empty}
      >
        {({ items }) => (
          <>
            <RowGroup>{items.map(rowOf)}</RowGroup>
            <Text variant="caption" tone="muted" align="center">
              {t('quickRepeat.places', {
                used: items.length,
                max: MAX_QUICK_REPEATS,
              })}
            </Text>
          </>
        )}
      </QueryState>
      {edited && (
        <NameSheet
          title={t('quickRepeat.editTitle')}
          label={t('quickRepeat.name')}
          hint={edited.payee}
          name={edited.label}
          maxLength={LABEL_MAX_LENGTH}
          removal={{
            label: t('common.delete'),
            question: t('quickRepeat.deleteTitle', { name: edited.label }),
            consequence: t('quickRepeat.deleteMessage'),
          }}
          onRename={label =>
            rename({ params: { id: edited.id }, body: { label } })
          }
          onRemove={() => remove({ params: { id: edited.id } })}
          onClose={() => edit(undefined)}
        />
      )}
    </Screen>
  );
};

export default QuickRepeatsScreen;
