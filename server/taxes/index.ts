import { lookUpVehicleTax } from '../../domain/taxes/api';
import type { Area } from '../area';
import { route } from '../http/route';
import { findTaxDue } from './vehicleTax';

export const taxes: Area = {
  routes: [
    route(lookUpVehicleTax, ({ customerId, body }, services) =>
      findTaxDue(services, customerId, body),
    ),
  ],
};
