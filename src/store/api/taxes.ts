import { lookUpVehicleTax } from '../../../domain/taxes/api';
import { api, call } from './api';

export const { useLookUpVehicleTaxQuery } = api.injectEndpoints({
  endpoints: build => ({
    lookUpVehicleTax: build.query(call(lookUpVehicleTax)),
  }),
});
