import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  HIGHEST_RISK,
  INSTRUMENT_TYPES,
  type Instrument,
} from '../../../domain/investments/instrument';
import { matchesSearch } from '../../../domain/matchesSearch';
import SearchArt from '../../images/SearchArt';
import type { ScreenProps } from '../../navigation/routes';
import { useListInstrumentsQuery } from '../../store/api/investments';
import EmptyState from '../components/EmptyState';
import IconTile from '../components/IconTile';
import ListRow from '../components/ListRow';
import QueryState from '../components/QueryState';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import Section from '../components/Section';
import Text from '../components/Text';
import { TYPE_LOOKS } from './typeLooks';
import { useInvestmentFormat } from './useInvestmentFormat';

const CatalogueScreen = ({ navigation }: ScreenProps<'Catalogue'>) => {
  const { t } = useTranslation();
  const format = useInvestmentFormat();
  const catalogue = useListInstrumentsQuery();
  const [search, setSearch] = useState('');

  const shelves = INSTRUMENT_TYPES.map(type => {
    const title = t(`investments.types.${type}`);
    const instruments = (catalogue.data?.items ?? []).filter(
      ({ instrumentType, name, isin }) =>
        instrumentType === type && matchesSearch(search, [name, isin, title]),
    );
    return { title, instruments };
  }).filter(({ instruments }) => instruments.length > 0);

  const row = ({
    isin,
    name,
    instrumentType,
    riskLevel,
    lastPrice,
  }: Instrument) => (
    <ListRow
      key={isin}
      leading={<IconTile {...TYPE_LOOKS[instrumentType]} />}
      title={name}
      subtitle={t('investments.instrument.risk', {
        level: riskLevel,
        highest: HIGHEST_RISK,
      })}
      trailing={
        <Text variant="strong">{format.price(instrumentType, lastPrice)}</Text>
      }
      onPress={() => navigation.navigate('Instrument', { isin })}
    />
  );

  return (
    <Screen
      title={t('investments.catalogue.title')}
      overlap={24}
      onRefresh={catalogue.refetch}
    >
      <SearchField
        label={t('investments.catalogue.search')}
        value={search}
        onChangeText={setSearch}
      />
      <QueryState
        query={catalogue}
        isEmpty={() => shelves.length === 0}
        empty={
          <EmptyState
            illustration={SearchArt}
            title={t('investments.catalogue.emptyTitle')}
            message={t('investments.catalogue.emptyMessage')}
          />
        }
      >
        {() =>
          shelves.map(({ title, instruments }) => (
            <Section key={title} title={title}>
              <RowGroup>{instruments.map(row)}</RowGroup>
            </Section>
          ))
        }
      </QueryState>
    </Screen>
  );
};

export default CatalogueScreen;
