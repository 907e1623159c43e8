import { foldText } from './text';

export const searchWords = (search: string) =>
  foldText(search).split(' ').filter(Boolean);

/** Whether each word typed occurs in one of the texts, whatever its case and accents. */
export function matchesSearch(search: string, texts: string[]) {
  const searched = foldText(texts.join(' '));
  return searchWords(search).every(word => searched.includes(word));
}
