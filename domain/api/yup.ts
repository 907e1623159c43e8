import { setLocale } from 'yup';

// A schema's messages are error codes, so that the app can say them in either language.
setLocale({
  mixed: {
    default: 'invalid',
    notType: 'invalid',
    oneOf: 'invalid',
    notOneOf: 'invalid',
    required: 'required',
    defined: 'required',
    notNull: 'required',
  },
  string: {
    length: 'invalid',
    min: 'tooShort',
    max: 'tooLong',
    matches: 'invalid',
    email: 'invalid',
    url: 'invalid',
    uuid: 'invalid',
  },
  number: {
    min: 'tooSmall',
    max: 'tooLarge',
    lessThan: 'tooLarge',
    moreThan: 'tooSmall',
    positive: 'tooSmall',
    integer: 'invalid',
  },
  array: { min: 'tooFew', max: 'tooMany', length: 'invalid' },
});

export {
  array,
  boolean,
  lazy,
  mixed,
  number,
  object,
  string,
  ValidationError,
} from 'yup';
export type {
  AnyObjectSchema,
  AnySchema,
  InferType,
  ObjectShape,
  Schema,
} from 'yup';
