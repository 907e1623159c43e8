import { savePreferences } from '../../../domain/settings/api';
import { api, call } from './api';

export const settingsApi = api.injectEndpoints({
  endpoints: build => ({
    savePreferences: build.mutation(call(savePreferences)),
  }),
});
