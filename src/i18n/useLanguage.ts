import { createContext, useContext } from 'react';
import type { Language } from '../../domain/language';

export const LanguageContext = createContext<Language>('it');

export const useLanguage = () => useContext(LanguageContext);
