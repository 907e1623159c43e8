import { getProfile } from '../../domain/customers/api';
import { createCustomer } from '../../domain/customers/backoffice';
import type { Area } from '../area';
import { route } from '../http/route';
import { addCustomer, findCustomer } from './customers';

export const customers: Area = {
  routes: [
    route(getProfile, ({ customerId }, { db }) => findCustomer(db, customerId)),
    route(createCustomer, ({ body }, services) => addCustomer(services, body)),
  ],
};
