import type { Article, ArticleFilter } from '../../../domain/content/article';

export type ContentParams = {
  Articles: ArticleFilter | undefined;
  Article: { article: Article };
  Branches: undefined;
  Contacts: undefined;
};
