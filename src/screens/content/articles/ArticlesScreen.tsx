import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_SEARCH_LENGTH } from '../../../../domain/content/article';
import { useDebounced } from '../../../helper/useDebounced';
import SearchArt from '../../../images/SearchArt';
import type { ScreenProps } from '../../../navigation/routes';
import { space } from '../../../theme';
import EmptyState from '../../components/EmptyState';
import ListScreen from '../../components/ListScreen';
import QueryState from '../../components/QueryState';
import SearchField from '../../components/SearchField';
import ArticleCard from './ArticleCard';
import ArticleFilters from './ArticleFilters';
import SectorCard from './SectorCard';
import { useArticles } from './useArticles';

const ArticlesScreen = ({ route, navigation }: ScreenProps<'Articles'>) => {
  const { t } = useTranslation();
  const { kind, category } = route.params ?? {};
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed).trim() || undefined;
  const { query, items } = useArticles({ kind, category, search });

  function showEverything() {
    setTyped('');
    navigation.setParams({ kind: undefined, category: undefined });
  }

  return (
    <ListScreen
      title={t('content.articles.title')}
      overlap={24}
      offlineText={t('content.articles.offline')}
      header={
        <>
          <SearchField
            label={t('content.articles.search')}
            maxLength={MAX_SEARCH_LENGTH}
            value={typed}
            onChangeText={setTyped}
          />
          <ArticleFilters
            filter={{ kind, category }}
            onChange={navigation.setParams}
          />
          {category && <SectorCard category={category} />}
        </>
      }
      data={items}
      keyExtractor={article => article.id}
      renderItem={article => (
        <ArticleCard article={article} style={styles.card} />
      )}
      empty={
        <QueryState query={query}>
          {() => (
            <EmptyState
              illustration={SearchArt}
              title={t('content.articles.emptyTitle')}
              message={t('content.articles.emptyMessage')}
              action={
                kind || category || search
                  ? { label: t('content.showAll'), onPress: showEverything }
                  : undefined
              }
            />
          )}
        </QueryState>
      }
      onRefresh={query.refetch}
      onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
      loadingMore={query.isFetchingNextPage}
    />
  );
};

export default ArticlesScreen;

const styles = StyleSheet.create({ card: { marginBottom: space.md } });
