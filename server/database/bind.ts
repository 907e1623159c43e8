/** Gives the placeholder for a value, which is sent apart from the SQL. */
export type Bind = (value: unknown) => string;

export const bindingTo =
  (values: unknown[]): Bind =>
  value =>
    `$${values.push(value)}`;
