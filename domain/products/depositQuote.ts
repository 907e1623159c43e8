import { applyRate, type Rate } from './rates';

export const WITHHOLDING_RATE: Rate = '26';
export const STAMP_DUTY_RATE: Rate = '0.20';

const DAYS_A_YEAR = 365;

export interface Deposit {
  principalCents: number;
  rate: Rate;
  days: number;
}

/** A term is fixed in days, so that a contract's figures hold whichever day it is signed. */
export const termDays = (months: number) =>
  Math.round((months * DAYS_A_YEAR) / 12);

export function quoteDeposit(deposit: Deposit) {
  const { principalCents, rate, days } = deposit;
  const overTerm = (yearly: Rate) =>
    applyRate(principalCents, yearly, days, DAYS_A_YEAR);

  const grossCents = overTerm(rate);
  const withholdingCents = applyRate(grossCents, WITHHOLDING_RATE);
  const netCents = grossCents - withholdingCents;
  const stampDutyCents = overTerm(STAMP_DUTY_RATE);
  return {
    ...deposit,
    grossCents,
    withholdingCents,
    netCents,
    stampDutyCents,
    returnedCents: principalCents + netCents - stampDutyCents,
  };
}

export type DepositQuote = ReturnType<typeof quoteDeposit>;
