import {
  passesFilter,
  type ArticleFilter,
} from '../../../../domain/content/article';
import { useLanguage } from '../../../i18n/useLanguage';
import { useDevice } from '../../../native/DeviceContext';
import { useListArticlesInfiniteQuery } from '../../../store/api/content';
import { openedArticles } from '../../../store/openedArticles';

const PAGE_SIZE = 10;

/** When the bank does not answer, the articles opened before join whatever is cached. */
export function useArticles(filter: ArticleFilter, limit = PAGE_SIZE) {
  const { vault } = useDevice();
  const language = useLanguage();
  const query = useListArticlesInfiniteQuery({
    query: { ...filter, language, limit },
  });

  const listed = query.currentData?.pages.flatMap(page => page.items) ?? [];
  const opened = (query.error ? openedArticles(vault) : []).filter(
    article =>
      passesFilter(article, filter) &&
      !listed.some(({ id }) => id === article.id),
  );
  return {
    query: { ...query, data: query.currentData },
    items: [...listed, ...opened],
  };
}
