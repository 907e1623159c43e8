const BEFORE_A_VOWEL = { il: 'l’', al: 'all’', dal: 'dall’', del: 'dell’' };

// Otto, ottanta, undici, and the uno of a decimal. The first of a month is "il primo".
const SAID_WITH_A_VOWEL = /^(8|11\b|1,)/;

/** Formats that put an article before a figure: `{{day, dal}}` is "dal 7" but "dall’8". */
export const articleFormats = Object.entries(BEFORE_A_VOWEL).map(
  ([article, elided]) => ({
    name: article,
    write: (figure: string) =>
      SAID_WITH_A_VOWEL.test(figure) ? elided + figure : `${article} ${figure}`,
  }),
);
