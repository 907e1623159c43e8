import type { Language } from '../language';

export const receiptName = (reference: string, language: Language) =>
  `${language === 'it' ? 'Ricevuta' : 'Receipt'}-${reference}.pdf`;
