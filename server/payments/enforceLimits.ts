import { findLimitBreach } from '../../domain/payments/limits';
import { Problem } from '../http/Problem';

export function enforceLimits(payment: Parameters<typeof findLimitBreach>[0]) {
  const breach = findLimitBreach(payment);
  if (!breach) return;
  const { code, ...facts } = breach;
  throw Problem.at('amountCents', code, facts);
}
