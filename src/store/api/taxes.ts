import { lookUpVehicleTax } from '../../../domain/taxes/api';
import { api, call } from './api';

export const { useLookUpVehicleTaxQuery } = api.injectEndpoints({
  endpoints: build => ({
    lookUpVehicleTax: build.query({
      ...call(lookUpVehicleTax),
      // An old answer would show the tax as due after it was paid.
      keepUnusedDataFor: 0,
    }),
  }),
});
