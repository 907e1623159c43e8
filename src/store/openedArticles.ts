import type { Article } from '../../domain/content/article';
import type { KeyValueStore } from '../native/device';
import { EVERYONE, ownedSlot } from './storage';

const MAX_OPENED_ARTICLES = 50;

const shelfIn = (vault: KeyValueStore) =>
  ownedSlot<Article[]>(vault, EVERYONE, 'openedArticles');

/** The articles opened last, whole, so that they can be read offline. */
export const openedArticles = (vault: KeyValueStore) =>
  shelfIn(vault).read() ?? [];

export function keepOpenedArticle(vault: KeyValueStore, article: Article) {
  const others = openedArticles(vault).filter(({ id }) => id !== article.id);
  shelfIn(vault).write([article, ...others].slice(0, MAX_OPENED_ARTICLES));
}
