import { boolean, object, string, type InferType } from '../../domain/api/yup';
import { positiveCents } from '../../domain/api/schemas';
import type { Day } from '../../domain/calendar/days';
import { centsToDecimal } from '../../domain/money/formatMoney';
import { bic, epcTimestamp } from '../../domain/transfers/network';
import {
  agent,
  identifier,
  paymentType,
  readDocument,
  writeDocument,
} from './xml';

export const CREDIT_TRANSFER = 'pacs.008.001.08';

/** What names a transfer in every message about it. */
export const transferIdentitySchema = object({
  messageId: identifier(),
  transactionId: identifier(),
  endToEndId: identifier().default('NOTPROVIDED'),
  payerBic: bic(),
  instant: boolean().required(),
  /** When an instant transfer's ten seconds began. */
  acceptedAt: string().matches(/^\d{4}-\d\d-\d\dT[\d:.+Z-]{8,24}$/),
});
export type TransferIdentity = InferType<typeof transferIdentitySchema>;

const text = () => string().max(140);

const creditTransferSchema = transferIdentitySchema.shape({
  amountCents: positiveCents(),
  payerName: text().required(),
  payerIban: text().required(),
  payeeName: text().required(),
  payeeIban: text().required(),
  payeeBic: bic(),
  purpose: text(),
});
export type CreditTransfer = InferType<typeof creditTransferSchema>;

export function writeCreditTransfer(
  transfer: CreditTransfer,
  at: Date,
  settlementDay: Day,
) {
  const amount = {
    '@_Ccy': 'EUR',
    '#text': centsToDecimal(transfer.amountCents),
  };
  return writeDocument(CREDIT_TRANSFER, {
    FIToFICstmrCdtTrf: {
      GrpHdr: {
        MsgId: transfer.messageId,
        CreDtTm: epcTimestamp(at),
        NbOfTxs: 1,
        TtlIntrBkSttlmAmt: amount,
        IntrBkSttlmDt: settlementDay,
        SttlmInf: { SttlmMtd: 'CLRG' },
        PmtTpInf: paymentType(transfer.instant),
        InstgAgt: agent(transfer.payerBic),
        InstdAgt: agent(transfer.payeeBic),
      },
      CdtTrfTxInf: {
        PmtId: {
          EndToEndId: transfer.endToEndId,
          TxId: transfer.transactionId,
        },
        IntrBkSttlmAmt: amount,
        AccptncDtTm: transfer.acceptedAt,
        ChrgBr: 'SLEV',
        Dbtr: { Nm: transfer.payerName },
        DbtrAcct: { Id: { IBAN: transfer.payerIban } },
        DbtrAgt: agent(transfer.payerBic),
        CdtrAgt: agent(transfer.payeeBic),
        Cdtr: { Nm: transfer.payeeName },
        CdtrAcct: { Id: { IBAN: transfer.payeeIban } },
        RmtInf: transfer.purpose ? { Ustrd: transfer.purpose } : undefined,
      },
    },
  });
}

function euroCents(amount: unknown, currency: unknown) {
  const [, euros, cents = ''] =
    /^(\d+)(?:\.(\d{0,2})0*)?$/.exec(String(amount)) ?? [];
  return euros && currency === 'EUR'
    ? Number(euros + cents.padEnd(2, '0'))
    : undefined;
}

/** Reads a pacs.008 that holds one transfer in euros. */
export const readCreditTransfer = (xml: string) =>
  readDocument<CreditTransfer>(
    xml,
    'FIToFICstmrCdtTrf',
    creditTransferSchema,
    at => {
      const field = (path: string) => at(`CdtTrfTxInf/${path}`);
      return {
        messageId: at('GrpHdr/MsgId'),
        transactionId: field('PmtId/TxId'),
        endToEndId: field('PmtId/EndToEndId'),
        instant:
          (at('GrpHdr/PmtTpInf/LclInstrm/Cd') ??
            field('PmtTpInf/LclInstrm/Cd')) === 'INST',
        acceptedAt: field('AccptncDtTm'),
        amountCents: euroCents(
          field('IntrBkSttlmAmt'),
          at('CdtTrfTxInf/IntrBkSttlmAmt', 'Ccy'),
        ),
        payerName: field('Dbtr/Nm'),
        payerIban: field('DbtrAcct/Id/IBAN'),
        payerBic: field('DbtrAgt/FinInstnId/BICFI'),
        payeeName: field('Cdtr/Nm'),
        payeeIban: field('CdtrAcct/Id/IBAN'),
        payeeBic: field('CdtrAgt/FinInstnId/BICFI'),
        purpose: field('RmtInf/Ustrd') ?? field('RmtInf/Strd/CdtrRefInf/Ref'),
      };
    },
  );
