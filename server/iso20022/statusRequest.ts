import {
  CREDIT_TRANSFER,
  transferIdentitySchema,
  type TransferIdentity,
} from './creditTransfer';
import {
  agent,
  groupHeader,
  newIdentifier,
  paymentType,
  readDocument,
  writeDocument,
  type Envelope,
} from './xml';

/** The runs of elements with which a pacs.028 and a pacs.002 point back at a transfer. */
export const referTo = (transfer: TransferIdentity) => ({
  message: { OrgnlMsgId: transfer.messageId, OrgnlMsgNmId: CREDIT_TRANSFER },
  ids: {
    OrgnlEndToEndId: transfer.endToEndId,
    OrgnlTxId: transfer.transactionId,
  },
  terms: {
    AccptncDtTm: transfer.acceptedAt,
    OrgnlTxRef: {
      PmtTpInf: paymentType(transfer.instant),
      DbtrAgt: agent(transfer.payerBic),
    },
  },
});

export function writeStatusRequest(
  transfer: TransferIdentity,
  envelope: Envelope,
) {
  const id = newIdentifier();
  const original = referTo(transfer);
  return writeDocument('pacs.028.001.03', {
    FIToFIPmtStsReq: {
      GrpHdr: groupHeader(id, envelope),
      OrgnlGrpInf: original.message,
      TxInf: { StsReqId: id, ...original.ids, ...original.terms },
    },
  });
}

export const readStatusRequest = (xml: string) =>
  readDocument<TransferIdentity>(
    xml,
    'FIToFIPmtStsReq',
    transferIdentitySchema,
    at => ({
      messageId:
        at('OrgnlGrpInf/OrgnlMsgId') ?? at('TxInf/OrgnlGrpInf/OrgnlMsgId'),
      transactionId: at('TxInf/OrgnlTxId'),
      endToEndId: at('TxInf/OrgnlEndToEndId'),
      payerBic:
        at('TxInf/OrgnlTxRef/DbtrAgt/FinInstnId/BICFI') ??
        at('GrpHdr/InstgAgt/FinInstnId/BICFI'),
      instant: at('TxInf/OrgnlTxRef/PmtTpInf/LclInstrm/Cd') === 'INST',
      acceptedAt: at('TxInf/AccptncDtTm'),
    }),
  );
