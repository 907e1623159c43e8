import { endpoint } from '../api/endpoint';
import { id, line } from '../api/schemas';
import { object } from '../api/yup';

export const returnTransfer = endpoint({
  method: 'POST',
  path: '/backoffice/v1/transfer-returns',
  summary: "Credit a transfer that the payee's bank sent back",
  access: 'backoffice',
  body: object({
    /** The operation's reference, which other banks know as its TxId. */
    reference: line(35).uppercase(),
    /** An ISO 20022 reason, such as AC04. */
    reason: line(4)
      .uppercase()
      .matches(/^[A-Z\d]{4}$/),
  }),
  response: object({ id: id() }),
});
