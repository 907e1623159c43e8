import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { F24Section } from '../../../../domain/taxes/f24Row';
import { searchTributes } from '../../../../domain/taxes/tributeHints';
import { useLanguage } from '../../../i18n/useLanguage';
import Badge from '../../components/Badge';
import ListRow, { ROW_INSET } from '../../components/ListRow';
import Notice from '../../components/Notice';
import SearchField from '../../components/SearchField';

interface Props {
  section: F24Section;
  onPick(code: string): void;
}

const TributeSearch = ({ section, onPick }: Props) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const [search, setSearch] = useState('');
  const hints = searchTributes(section, search);

  return (
    <>
      <SearchField
        label={t('taxes.row.search')}
        value={search}
        onChangeText={setSearch}
      />
      {hints.length === 0 && <Notice message={t('taxes.row.noHints')} />}
      <View style={styles.hints}>
        {hints.map(({ code, meaning }) => (
          <ListRow
            key={code}
            title={meaning[language]}
            trailing={<Badge label={code} />}
            onPress={() => onPick(code)}
          />
        ))}
      </View>
    </>
  );
};

export default TributeSearch;

const styles = StyleSheet.create({ hints: { marginHorizontal: -ROW_INSET } });
