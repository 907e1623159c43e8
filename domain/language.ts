export const LANGUAGES = ['it', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Words that the server needs too, for SMS, receipts and movements. */
export type Bilingual = Record<Language, string>;
