import { digits, id, oneOf } from '../api/schemas';
import { boolean, object, string, type InferType } from '../api/yup';
import { PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from '../auth/rules';
import { LANGUAGES } from '../language';

export const THEMES = ['light', 'dark', 'system'] as const;
export type ThemeChoice = (typeof THEMES)[number];

export const ACCENTS = [
  'blue',
  'teal',
  'green',
  'violet',
  'terracotta',
  'slate',
] as const;
export type Accent = (typeof ACCENTS)[number];

export const customerCode = () => digits(8, 'customerCodeFormat').required();

export const newPassword = () =>
  string()
    .required()
    .min(PASSWORD_MIN_LENGTH, 'passwordTooShort')
    .max(PASSWORD_MAX_LENGTH);

export const customerSchema = object({
  id: id(),
  customerCode: customerCode(),
  fullName: string().required(),
  taxCode: string().required(),
  phone: string().required(),
  email: string().required(),
  biometricsEnabled: boolean().required(),
  language: oneOf(LANGUAGES),
  theme: oneOf(THEMES),
  accent: oneOf(ACCENTS),
});
export type Customer = InferType<typeof customerSchema>;
