import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useListMandatesQuery,
  useListRibaBillsQuery,
} from '../../../store/api/collections';
import Card from '../../components/Card';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import Text from '../../components/Text';
import MandateList from './MandateList';
import RibaList from './RibaList';

const LISTS = ['riba', 'mandates'] as const;

const CollectionsScreen = () => {
  const { t } = useTranslation();
  const [shown, setShown] = useState<(typeof LISTS)[number]>('riba');
  const bills = useListRibaBillsQuery();
  const mandates = useListMandatesQuery();

  return (
    <Screen
      title={t('collections.title')}
      onRefresh={shown === 'riba' ? bills.refetch : mandates.refetch}
    >
      <Card>
        <Segments
          label={t('collections.title')}
          options={LISTS.map(value => ({
            value,
            label: t(`collections.${value}.tab`),
          }))}
          value={shown}
          onChange={list => setShown(list)}
        />
        <Text variant="small" tone="muted">
          {t(`collections.${shown}.intro`)}
        </Text>
      </Card>
      {shown === 'riba' ? (
        <QueryState query={bills}>
          {({ items }) => <RibaList bills={items} />}
        </QueryState>
      ) : (
        <QueryState query={mandates}>
          {({ items }) => <MandateList mandates={items} />}
        </QueryState>
      )}
    </Screen>
  );
};

export default CollectionsScreen;
