import { parseIsin } from '../domain/identifiers/isin';

/** A valid ISIN in a range that no real security has. */
export function inventIsin(serial: number) {
  const body = `ITZZ${String(serial).padStart(7, '0')}`;
  return body + [...'0123456789'].find(digit => parseIsin(body + digit).ok);
}
