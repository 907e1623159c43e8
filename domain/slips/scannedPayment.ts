import type { NoticeKind } from './notice';
import { parseScannedCode, type ScannedCode } from './parseScannedCode';

interface ScannedPayment {
  kind: NoticeKind | 'transfer';
  payload: object;
  amountCents?: number;
}

function paymentOf(scanned: ScannedCode): ScannedPayment {
  switch (scanned.type) {
    case 'pagopa': {
      const { creditorTaxCode, noticeNumber } = scanned;
      return {
        kind: 'cbill',
        payload: { creditorCode: creditorTaxCode, code: noticeNumber },
      };
    }
    case 'postal': {
      const { documentType, code, postalAccount } = scanned;
      if (documentType !== '247' || !code.startsWith('0'))
        return { kind: 'postalSlip', payload: { postalAccount, code } };
      // A RAV's own first digit is 8 or 9; a MAV opens with its bank's code.
      return {
        kind: /^0[89]/.test(code) ? 'rav' : 'mav',
        payload: { code: code.slice(1) },
      };
    }
    case 'epc': {
      const { name, iban, text, reference } = scanned;
      return {
        kind: 'transfer',
        payload: { payeeName: name, iban, purpose: text ?? reference ?? '' },
      };
    }
  }
}

/**
 * The payments that one camera frame asks for. A notice prints the same debt in several
 * symbols, which count once; a sheet of instalments gives more than one.
 */
export function scannedPayments(texts: string[]): ScannedPayment[] {
  const byDebt = new Map<string, ScannedCode>();
  for (const text of texts) {
    const parsed = parseScannedCode(text);
    if (!parsed.ok) continue;
    const scanned = parsed.value;
    if (scanned.type === 'pagopa') byDebt.set(scanned.noticeNumber, scanned);
    else if (scanned.type === 'epc') byDebt.set(text, scanned);
    else if (!byDebt.has(scanned.code)) byDebt.set(scanned.code, scanned);
  }
  return [...byDebt.values()].map(scanned => ({
    ...paymentOf(scanned),
    amountCents: scanned.amountCents ?? undefined,
  }));
}
