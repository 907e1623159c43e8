import { endpoint } from '../api/endpoint';
import type { InferType } from '../api/yup';
import { customerSchema } from '../customers/customer';

const preferencesSchema = customerSchema.pick(['theme', 'accent', 'language']);
export type Preferences = InferType<typeof preferencesSchema>;

export const savePreferences = endpoint({
  method: 'PATCH',
  path: '/v1/me/preferences',
  summary: 'Change the theme, the accent or the language',
  access: 'customer',
  body: preferencesSchema.partial(),
});
