import { tidyText } from '../text';

const WORDS_PER_MINUTE = 150;

const MARKS = [
  { kind: 'heading', mark: '## ' },
  { kind: 'quote', mark: '> ' },
] as const;

/** Blank lines part the blocks. Beyond its two opening marks, nothing in a body is markup. */
export const blocksOf = (body: string) =>
  body
    .split(/\n\s*\n/)
    .map(tidyText)
    .filter(Boolean)
    .map(text => {
      const marked = MARKS.find(({ mark }) => text.startsWith(mark));
      return {
        kind: marked?.kind ?? ('paragraph' as const),
        text: text.slice(marked?.mark.length),
      };
    });

export const readingMinutes = (body: string) =>
  Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
