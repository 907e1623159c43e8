import { hash, verify } from '@node-rs/argon2';

/** Argon2id with the library's defaults, which are OWASP's: 19 MiB and two passes. */
export const hashPassword = (password: string) =>
  hash(password.normalize('NFKC'));

/** With no stored hash it does the same work, so that timing does not tell who is a customer. */
export const passwordMatches = (
  password: string,
  storedHash: string | undefined,
) =>
  storedHash
    ? verify(storedHash, password.normalize('NFKC'))
    : hashPassword(password).then(() => false);
