import { accept, refuse, type Parsed } from '../parsed';
import { readEpcCode, type EpcCode } from './epcCode';
import {
  checkDigitsOf,
  noticeCheckDigits,
  parsePostalAccount,
  type CheckDigits,
} from './slipCodes';

interface PagoPaCode {
  type: 'pagopa';
  noticeNumber: string;
  creditorTaxCode: string;
  amountCents: number | null;
  checkDigits: CheckDigits;
  postalAccount?: string;
}

interface PostalCode {
  type: 'postal';
  /** 896 has its amount printed, 674 leaves it to the payer, and 247 is a MAV or a RAV. */
  documentType: string;
  code: string;
  postalAccount: string;
  amountCents: number | null;
  checkDigits: CheckDigits;
}

export type ScannedCode = PagoPaCode | PostalCode | EpcCode;

const PAGOPA_QR = /^PAGOPA\|002\|(\d{18})\|(\d{11})\|(\d{1,10})$/;
// In Poste's layout each value follows its own length.
const POSTAL_BARCODE = /^18(\d{18})12(\d{12})10(\d{10})3(896|674|247)$/;
// What follows the creditor is the payer's personal data, which is left unread.
const PAGOPA_DATA_MATRIX =
  /^codfase=NBPA;18(\d{18})12(\d{12})10(\d{10})38961P1(\d{11})/;

/** Zero is printed where the amount is not known yet. */
const printedCents = (digits = '') => Number(digits) || null;

const pagoPaCode = (
  noticeNumber: string,
  creditorTaxCode: string,
  cents?: string,
): PagoPaCode => ({
  type: 'pagopa',
  noticeNumber,
  creditorTaxCode,
  amountCents: printedCents(cents),
  checkDigits: noticeCheckDigits(noticeNumber),
});

function readPagoPaQr(text: string) {
  const [, noticeNumber, creditor, cents] = PAGOPA_QR.exec(text) ?? [];
  if (!noticeNumber || !creditor) return undefined;
  return pagoPaCode(noticeNumber, creditor, cents);
}

function readPagoPaDataMatrix(text: string) {
  const [, noticeNumber, postalAccount, cents, creditor] =
    PAGOPA_DATA_MATRIX.exec(text) ?? [];
  if (!noticeNumber || !creditor) return undefined;
  return { ...pagoPaCode(noticeNumber, creditor, cents), postalAccount };
}

function readPostalBarcode(text: string): PostalCode | undefined {
  const [, code, postalAccount = '', cents, documentType] =
    POSTAL_BARCODE.exec(text) ?? [];
  if (!code || !documentType || !parsePostalAccount(postalAccount).ok)
    return undefined;
  return {
    type: 'postal',
    documentType,
    code,
    postalAccount,
    amountCents: printedCents(cents),
    checkDigits: checkDigitsOf(code),
  };
}

/** Reads the text of a QR code, a Data Matrix or a Code 128 barcode. */
export function parseScannedCode(
  scanned: string,
): Parsed<ScannedCode, 'codeNotRecognised'> {
  const text = scanned.trim();
  const code =
    readPagoPaQr(text) ??
    readPagoPaDataMatrix(text) ??
    readPostalBarcode(text) ??
    readEpcCode(text);
  return code ? accept(code) : refuse('codeNotRecognised');
}
