export const settingsErrors = {
  /** With `triesLeft`. */
  wrongPassword: 422,
  passwordUnchanged: 422,
  passwordsDiffer: 422,
  publicKeyInvalid: 422,
  /** With `max`. */
  tooManyPhones: 409,
};
