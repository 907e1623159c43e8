import { endpoint } from '../api/endpoint';
import { id, line, oneOf, parsedBy } from '../api/schemas';
import { object } from '../api/yup';
import { parseMobileNumber } from '../identifiers/mobileNumber';
import { parseTaxCode } from '../identifiers/taxCode';
import { LANGUAGES } from '../language';
import { customerCode, newPassword } from './customer';

export const createCustomer = endpoint({
  method: 'POST',
  path: '/backoffice/v1/customers',
  summary: 'Create a customer',
  access: 'backoffice',
  body: object({
    customerCode: customerCode(),
    password: newPassword(),
    fullName: line(140),
    taxCode: parsedBy(parseTaxCode),
    phone: parsedBy(parseMobileNumber),
    email: line(254).email(),
    language: oneOf(LANGUAGES).optional(),
  }),
  response: object({ id: id() }),
  status: 201,
});
