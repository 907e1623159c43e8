import { actAsInvestor } from '../actAsInvestor';
import { newCustomer } from './newCustomer';

export async function newInvestor(...options: Parameters<typeof newCustomer>) {
  const customer = await newCustomer(...options);
  return { ...customer, ...actAsInvestor(customer, customer.accountId) };
}
