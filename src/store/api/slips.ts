import { lookUpNotice } from '../../../domain/slips/api';
import { api, call } from './api';

export const { useLookUpNoticeQuery } = api.injectEndpoints({
  endpoints: build => ({
    lookUpNotice: build.query({
      ...call(lookUpNotice),
      // An old answer would show a notice as due after it was paid.
      keepUnusedDataFor: 0,
    }),
  }),
});
