import { line, moment, oneOf, positiveCents } from '../api/schemas';
import { object, string, type InferType } from '../api/yup';
import { matchesSearch } from '../matchesSearch';
import { SECTORS } from './loanBook';
import { slug } from './published';

/** A funded project's category is its sector. */
export const ARTICLE_CATEGORIES = [...SECTORS, 'ethicalFinance'] as const;
export type ArticleCategory = (typeof ARTICLE_CATEGORIES)[number];

export const ARTICLE_KINDS = ['project', 'article'] as const;

export const MAX_SEARCH_LENGTH = 100;

export const projectSchema = object({
  borrower: line(100),
  place: line(70),
  lentCents: positiveCents(),
})
  .nullable()
  .default(null);

export const articleSchema = object({
  id: slug(),
  title: string().required(),
  summary: string().required(),
  /** Plain text, which `blocksOf` divides. */
  body: string().required(),
  category: oneOf(ARTICLE_CATEGORIES),
  /** A path on the bank's server. */
  imageUrl: string().required(),
  publishedAt: moment(),
  project: projectSchema,
});
export type Article = InferType<typeof articleSchema>;

export const articleFilterSchema = object({
  kind: oneOf(ARTICLE_KINDS).optional(),
  category: oneOf(ARTICLE_CATEGORIES).optional(),
  search: string().max(MAX_SEARCH_LENGTH),
});
export type ArticleFilter = InferType<typeof articleFilterSchema>;

export const searchedTexts = ({
  title,
  summary,
  body,
  project,
}: Pick<Article, 'title' | 'summary' | 'body' | 'project'>) => [
  title,
  summary,
  body,
  ...(project ? [project.borrower, project.place] : []),
];

export const passesFilter = (
  article: Article,
  { kind, category, search = '' }: ArticleFilter,
) =>
  (!kind || kind === (article.project ? 'project' : 'article')) &&
  (!category || category === article.category) &&
  matchesSearch(search, searchedTexts(article));
