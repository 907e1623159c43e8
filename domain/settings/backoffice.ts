import { endpoint } from '../api/endpoint';
import { idParams, parsedBy } from '../api/schemas';
import { boolean, object } from '../api/yup';
import { newPassword } from '../customers/customer';
import { parseMobileNumber } from '../identifiers/mobileNumber';

export const resetPassword = endpoint({
  method: 'PUT',
  path: '/backoffice/v1/customers/:id/password',
  summary: 'Reset a password, ending all sign-ins and enrolments',
  access: 'backoffice',
  params: idParams,
  body: object({ password: newPassword() }),
});

export const changeSmsNumber = endpoint({
  method: 'PUT',
  path: '/backoffice/v1/customers/:id/phone',
  summary: 'Change the SMS number, ending all sign-ins and enrolments',
  access: 'backoffice',
  params: idParams,
  body: object({ phone: parsedBy(parseMobileNumber) }),
});

export const setAccess = endpoint({
  method: 'PUT',
  path: '/backoffice/v1/customers/:id/access',
  summary: 'Block or unblock access, ending all sign-ins and enrolments',
  access: 'backoffice',
  params: idParams,
  body: object({ blocked: boolean().strict().required() }),
});
