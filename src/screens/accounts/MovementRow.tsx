import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_NAMES } from '../../../domain/accounts/categories';
import type { Movement } from '../../../domain/accounts/movement';
import { useFormat } from '../../helper/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppNavigation } from '../../navigation/routes';
import Amount from '../components/Amount';
import ListRow from '../components/ListRow';
import MovementIcon from './MovementIcon';

interface Props {
  movement: Movement;
  /** For a list that has no day headings. */
  dated?: boolean;
}

const MovementRow = ({ movement, dated }: Props) => {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const kind = movement.pending
    ? t('accounts.pending')
    : CATEGORY_NAMES[movement.category][language];

  return (
    <ListRow
      title={movement.counterparty || movement.description}
      titleLines={2}
      subtitle={
        dated ? `${format.relativeDay(movement.bookingDate)} · ${kind}` : kind
      }
      leading={<MovementIcon movement={movement} />}
      trailing={<Amount signed cents={movement.amountCents} />}
      onPress={() =>
        navigation.navigate('MovementDetail', {
          accountId: movement.accountId,
          movementId: movement.id,
          listed: movement,
        })
      }
    />
  );
};

export default memo(MovementRow);
