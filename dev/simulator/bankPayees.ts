import { italianIban } from '../../domain/identifiers/iban';
import { epcTimestamp } from '../../domain/transfers/network';
import type { CreditTransfer } from '../../server/iso20022/creditTransfer';

/** The body of `PUT /payees/:iban`. An IBAN that was never put cannot be verified, and takes transfers. */
export interface Payee {
  holders: string[];
  instantReachable?: boolean;
  verifiesPayees?: boolean;
  bankUnknown?: boolean;
  outcome?: 'accept' | 'reject';
  /** The ISO code of a rejection. */
  reason?: string;
  /** Silence about a transfer for this long after its first pacs.008. */
  answerAfterMs?: number;
  /** Sends each accepted transfer back after this long. */
  returnAfterMs?: number;
}

const BANK_NAMES: Record<string, string> = {
  IT: 'Banca delle Tre Valli',
  DE: 'Lindenauer Volksbank',
  FR: 'Banque des Deux Rives',
  ES: 'Caja del Olivar',
};

export function bankOf(iban: string) {
  const country = iban.slice(0, 2);
  return {
    name: BANK_NAMES[country] ?? 'Meridian Savings Bank',
    bic: `SMLB${country}22XXX`,
  };
}

export const otherBankIban = (accountNumber: number) =>
  italianIban({ abi: '99998', cab: '02400', accountNumber });

export const incomingTransfer = (
  terms: Pick<CreditTransfer, 'transactionId' | 'payeeIban' | 'amountCents'> &
    Partial<CreditTransfer>,
  at: Date,
): CreditTransfer => ({
  messageId: terms.transactionId,
  endToEndId: 'NOTPROVIDED',
  instant: true,
  acceptedAt: epcTimestamp(at),
  payerName: 'Paolo Ferri',
  payerIban: otherBankIban(1),
  payerBic: bankOf('IT').bic,
  payeeName: 'Cliente Limpida',
  payeeBic: 'LMPDITMMXXX',
  ...terms,
});
