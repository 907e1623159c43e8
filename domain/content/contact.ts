import { line, oneOf } from '../api/schemas';
import { object, type InferType } from '../api/yup';
import { phoneNumber } from './published';

/** A way to reach the bank. An `emergency` is a phone line for fraud and lost phones. */
export const contactSchema = object({
  kind: oneOf(['emergency', 'phone', 'email', 'post']),
  label: line(70),
  value: line(140).when('kind', ([kind], text) => {
    if (kind === 'post') return text;
    return kind === 'email' ? text.email() : phoneNumber();
  }),
  note: line(200),
});
export type Contact = InferType<typeof contactSchema>;
