import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { INSTRUMENT_TYPES } from '../../../../domain/investments/instrument';
import { matchesSearch } from '../../../../domain/matchesSearch';
import SearchArt from '../../../images/SearchArt';
import { useListInstrumentsQuery } from '../../../store/api/investments';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import QueryState from '../../components/QueryState';
import SearchField from '../../components/SearchField';
import CatalogueRow from './CatalogueRow';

const CatalogueScreen = () => {
  const { t } = useTranslation();
  const query = useListInstrumentsQuery();
  const [search, setSearch] = useState('');

  const rows = INSTRUMENT_TYPES.flatMap(type =>
    (query.data?.items ?? [])
      .filter(
        ({ instrumentType, name, isin }) =>
          instrumentType === type &&
          matchesSearch(search, [name, isin, t(`investments.types.${type}`)]),
      )
      .map((instrument, index, ofType) => ({
        instrument,
        first: index === 0,
        last: index === ofType.length - 1,
      })),
  );

  return (
    <ListScreen
      title={t('investments.catalogue.title')}
      overlap={24}
      header={
        <SearchField
          label={t('investments.catalogue.search')}
          value={search}
          onChangeText={setSearch}
        />
      }
      data={rows}
      keyExtractor={({ instrument }) => instrument.isin}
      renderItem={row => <CatalogueRow {...row} />}
      empty={
        <QueryState query={query}>
          {() => (
            <EmptyState
              illustration={SearchArt}
              title={t('investments.catalogue.emptyTitle')}
              message={t('investments.catalogue.emptyMessage')}
            />
          )}
        </QueryState>
      }
      onRefresh={query.refetch}
    />
  );
};

export default CatalogueScreen;
