import { lookUpNotice } from '../../../domain/slips/api';
import { api, call } from './api';

export const { useLookUpNoticeQuery } = api.injectEndpoints({
  endpoints: build => ({ lookUpNotice: build.query(call(lookUpNotice)) }),
});
