import { oneOf } from '../api/schemas';
import { object, string } from '../api/yup';
import { LANGUAGES } from '../language';

/** The back office names what it publishes, so publishing again replaces it. */
export const slug = () =>
  string()
    .required()
    .max(80)
    .matches(/^[a-z\d]+(?:-[a-z\d]+)*$/);

export const slugParams = object({ id: slug() });

export const languageQuery = object({
  language: oneOf(LANGUAGES).default('it'),
});

export const phoneNumber = () =>
  string()
    .required()
    .trim()
    .matches(/^\+?\d[\d ]{2,22}$/);
