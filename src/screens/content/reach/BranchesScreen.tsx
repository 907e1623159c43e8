import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BRANCH_KINDS,
  type BranchKind,
} from '../../../../domain/content/branch';
import { matchesSearch } from '../../../../domain/matchesSearch';
import { useLanguage } from '../../../i18n/useLanguage';
import SearchArt from '../../../images/SearchArt';
import { useListBranchesQuery } from '../../../store/api/content';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import QueryState from '../../components/QueryState';
import SearchField from '../../components/SearchField';
import Segments from '../../components/Segments';
import BranchCard from './BranchCard';

type Shown = BranchKind | 'all';
const CHOICES: Shown[] = ['all', ...BRANCH_KINDS];

const BranchesScreen = () => {
  const { t } = useTranslation();
  const query = useListBranchesQuery({ query: { language: useLanguage() } });
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState<Shown>('all');
  const branches = (query.data?.items ?? []).filter(
    ({ kind, name, city, address }) =>
      (shown === 'all' || shown === kind) &&
      matchesSearch(search, [name, city, address]),
  );

  return (
    <ListScreen
      title={t('content.branches.title')}
      overlap={24}
      header={
        <>
          <SearchField
            label={t('content.branches.search')}
            value={search}
            onChangeText={setSearch}
          />
          <Segments<Shown>
            label={t('content.branches.show')}
            options={CHOICES.map(value => ({
              value,
              label: t(`content.branches.kinds.${value}`),
            }))}
            value={shown}
            onChange={setShown}
          />
        </>
      }
      data={branches}
      keyExtractor={branch => branch.id}
      renderItem={branch => <BranchCard branch={branch} />}
      empty={
        <QueryState query={query}>
          {() => (
            <EmptyState
              illustration={SearchArt}
              title={t('content.branches.emptyTitle')}
              message={t('content.branches.emptyMessage')}
            />
          )}
        </QueryState>
      }
      onRefresh={query.refetch}
    />
  );
};

export default BranchesScreen;
