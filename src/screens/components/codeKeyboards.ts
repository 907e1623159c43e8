/** Field props for a code that is copied from paper, which no keyboard should correct. */
export const LETTERS_AND_DIGITS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export const DIGITS = { ...LETTERS_AND_DIGITS, inputMode: 'numeric' } as const;
