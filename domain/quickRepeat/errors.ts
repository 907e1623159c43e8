export const quickRepeatErrors = {
  notRepeatable: 422,
  /** With `max`. */
  quickRepeatsFull: 409,
};
