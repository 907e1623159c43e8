import { useTranslation } from 'react-i18next';
import type { Article } from '../../../../domain/content/article';
import { readingMinutes } from '../../../../domain/content/articleText';

/** "Energie rinnovabili · 4 min". */
export function useByline({ category, body }: Article) {
  const { t } = useTranslation();
  return t('content.articles.byline', {
    category: t(`content.categories.${category}`),
    minutes: readingMinutes(body),
  });
}
