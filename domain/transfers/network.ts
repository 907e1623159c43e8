import { endpoint } from '../api/endpoint';
import { checkedBy, oneOf } from '../api/schemas';
import {
  array,
  object,
  string,
  type InferType,
  type ObjectShape,
} from '../api/yup';
import { parseIban } from '../identifiers/iban';
import { MAX_VERIFIED_NAME_LENGTH } from './api';
import { MAX_PURPOSE_LENGTH } from './sepaText';

export const VOP_CODES = {
  match: 'MTCH',
  closeMatch: 'CMTC',
  noMatch: 'NMTC',
  unavailable: 'NOAP',
} as const;

/** The EPC's schemes refuse a fraction of a second that ends in zero. */
export const epcTimestamp = (moment: Date) =>
  moment.toISOString().replace(/\.?0*Z$/, 'Z');

export const bic = () =>
  string()
    .required()
    .matches(/^[A-Z\d]{4}[A-Z]{2}[A-Z\d]{2}(?:[A-Z\d]{3})?$/);

const only = <Shape extends ObjectShape>(shape: Shape) =>
  object(shape).exact().required();

const agent = () => only({ financialInstitutionId: only({ bicfi: bic() }) });

const hasOneField = (value?: object) =>
  !value || Object.keys(value).length === 1;

const organisationId = only({
  lei: string().matches(/^[A-Z\d]{18}\d\d$/),
  anyBIC: bic().optional(),
  others: array(
    only({
      identification: string().required().max(256),
      schemeNameCode: string().max(4),
      schemeNameProprietary: string().max(35),
      issuer: string().max(35),
    }),
  ).length(1),
}).test('oneIdentifier', 'invalid', hasOneField);

const vopRequestSchema = only({
  party: only({
    name: string().max(MAX_VERIFIED_NAME_LENGTH).matches(/^\S/),
    identification: only({ organisationId }).optional(),
  }).test('nameOrIdentifier', 'invalid', hasOneField),
  partyAccount: only({ iban: checkedBy(parseIban).matches(/^[A-Z\d]+$/) }),
  partyAgent: agent(),
  requestingAgent: agent(),
  unstructuredRemittanceInformation: array(
    string().required().max(MAX_PURPOSE_LENGTH),
  ).length(1),
}).strict();
export type VopRequest = InferType<typeof vopRequestSchema>;

export const verifyPayee = endpoint({
  method: 'POST',
  path: '/vop/v1/payee-verifications',
  summary: "Answer another bank's Verification of Payee",
  access: 'network',
  body: vopRequestSchema,
  response: object({
    partyNameMatch: oneOf(Object.values(VOP_CODES)).optional(),
    partyIdMatch: oneOf(['MTCH', 'NMTC', 'NOAP']).optional(),
    matchedName: string().max(MAX_VERIFIED_NAME_LENGTH),
  }),
});

const XML = 'application/xml';

export const deliverTransfer = endpoint({
  method: 'POST',
  path: '/sepa/v1/transfers',
  summary: 'Take a pacs.008, and answer with a pacs.002',
  access: 'network',
  consumes: XML,
  produces: XML,
});

export const deliverStatusRequest = endpoint({
  method: 'POST',
  path: '/sepa/v1/status-requests',
  summary: 'Take a pacs.028, and answer with a pacs.002',
  access: 'network',
  consumes: XML,
  produces: XML,
});

export const deliverStatusReport = endpoint({
  method: 'POST',
  path: '/sepa/v1/status-reports',
  summary: 'Take a late pacs.002 about a transfer that this bank sent',
  access: 'network',
  consumes: XML,
});
