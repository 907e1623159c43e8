import { foldText } from './text';

/** Without quotes, a comma, or the apostrophe that stands for an accent in "caffe'". */
export const bareWord = (word: string) =>
  word.replace(/^["'“«]+|["'”»,;]+$/g, '') || word;

export const searchWords = (search: string) =>
  foldText(search).split(' ').filter(Boolean).map(bareWord);

/** Whether each word typed occurs in one of the texts, whatever its case and accents. */
export function matchesSearch(search: string, texts: string[]) {
  const searched = foldText(texts.join(' '));
  return searchWords(search).every(word => searched.includes(word));
}
