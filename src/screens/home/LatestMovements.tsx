import { useTranslation } from 'react-i18next';
import type { Account } from '../../../domain/accounts/account';
import { useAppNavigation } from '../../navigation/routes';
import { useListLatestMovementsQuery } from '../../store/api/accounts';
import { answerOnly } from '../../store/api/answerOnly';
import MovementRow from '../accounts/MovementRow';
import NoMovements from '../accounts/NoMovements';
import QueryState from '../components/QueryState';
import RowGroup from '../components/RowGroup';
import Section from '../components/Section';

/** Those of all the accounts on Home. "See all" opens the one whose card is in view. */
const LatestMovements = ({ current }: { current?: Account }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListLatestMovementsQuery(undefined, {
    selectFromResult: answerOnly,
  });
  const loading = !query.data && !query.error;
  // With no account to show, the card above has already said why.
  if (!current && !loading && !query.data?.items.length) return null;

  return (
    <Section
      title={t('home.latest')}
      action={
        current && {
          label: t('common.seeAll'),
          spokenLabel: t('home.allMovements'),
          onPress: () =>
            navigation.navigate('AccountDetail', { accountId: current.id }),
        }
      }
    >
      <QueryState
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={<NoMovements />}
      >
        {({ items }) => (
          <RowGroup>
            {items.map(movement => (
              <MovementRow key={movement.id} dated movement={movement} />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
};

export default LatestMovements;
