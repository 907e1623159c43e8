import { endpoint } from '../api/endpoint';
import { vehicleSchema, vehicleTaxDueSchema } from './vehicleTax';

export const lookUpVehicleTax = endpoint({
  method: 'POST',
  path: '/v1/vehicle-tax-lookups',
  summary: 'Ask what tax is due on a vehicle',
  access: 'customer',
  body: vehicleSchema,
  response: vehicleTaxDueSchema,
});
