import { useTranslation } from 'react-i18next';
import MovementsArt from '../../images/MovementsArt';
import SearchArt from '../../images/SearchArt';
import EmptyState from '../components/EmptyState';

/** `onClear` is given when it is a filter that leaves nothing to show. */
const NoMovements = ({ onClear }: { onClear?(): void }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={onClear ? SearchArt : MovementsArt}
      title={t('accounts.list.empty')}
      message={t(
        onClear ? 'accounts.list.emptyFiltered' : 'accounts.list.emptyAccount',
      )}
      action={
        onClear && { label: t('accounts.list.showAll'), onPress: onClear }
      }
    />
  );
};

export default NoMovements;
