import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../../domain/language';
import type { Preferences } from '../../../domain/settings/api';

export interface PreferencesState extends Preferences {
  amountsHidden: boolean;
  /** Choices that the server has not heard of yet. They win over its profile. */
  unsent: Partial<Preferences>;
}

const initialState: PreferencesState = {
  theme: 'system',
  accent: 'blue',
  language: 'it',
  amountsHidden: false,
  unsent: {},
};

/** Italian is also the fallback, so only a phone set to English counts as a choice. */
export const firstPreferences = (language: Language): PreferencesState => ({
  ...initialState,
  language,
  unsent: language === 'it' ? {} : { language },
});

export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChosen: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...payload, unsent: { ...state.unsent, ...payload } }),

    preferencesSent(state) {
      state.unsent = {};
    },

    preferencesReceived: (
      state,
      { payload: { theme, accent, language } }: PayloadAction<Preferences>,
    ) => ({ ...state, theme, accent, language, ...state.unsent }),

    /** Only the language can have been the newcomer's own choice, made on Welcome. */
    customerChanged(state) {
      const { language } = state.unsent;
      state.unsent = language ? { language } : {};
    },

    amountsToggled(state) {
      state.amountsHidden = !state.amountsHidden;
    },
  },
  selectors: {
    selectPreferences: state => state,
    selectUnsentLanguage: state => state.unsent.language,
  },
});

export const {
  preferencesChosen,
  preferencesSent,
  preferencesReceived,
  customerChanged,
  amountsToggled,
} = preferences.actions;
export const { selectPreferences, selectUnsentLanguage } =
  preferences.selectors;
