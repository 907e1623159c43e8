import { oneOf } from '../../domain/api/schemas';
import { object, string, type InferType } from '../../domain/api/yup';
import type { TransferIdentity } from './creditTransfer';
import { referTo } from './statusRequest';
import {
  groupHeader,
  identifier,
  newIdentifier,
  readDocument,
  writeDocument,
  type Envelope,
} from './xml';

export const NEVER_RECEIVED = 'AG09';
export const DUPLICATE = 'AM05';

/** Accepts the transfer, unless there is a reason to reject it. */
export function writeStatusReport(
  transfer: TransferIdentity,
  rejectReason: string | null,
  envelope: Envelope,
) {
  const id = newIdentifier();
  const original = referTo(transfer);
  const rejection = rejectReason && {
    TxSts: 'RJCT',
    StsRsnInf: {
      Orgtr: { Id: { OrgId: { AnyBIC: envelope.fromBic } } },
      Rsn: { Cd: rejectReason },
    },
  };
  return writeDocument('pacs.002.001.10', {
    FIToFIPmtStsRpt: {
      GrpHdr: groupHeader(id, envelope),
      OrgnlGrpInfAndSts: {
        ...original.message,
        GrpSts: rejection ? undefined : 'ACCP',
      },
      TxInfAndSts: {
        StsId: id,
        ...original.ids,
        ...rejection,
        ...original.terms,
      },
    },
  });
}

const statusReportSchema = object({
  transactionId: identifier(),
  status: oneOf(['accepted', 'rejected', 'pending']),
  reason: string(),
});
export type StatusReport = InferType<typeof statusReportSchema>;

function statusOf(code: unknown) {
  if (code === 'RJCT') return 'rejected';
  return code === 'ACCP' || code === 'ACSC' || code === 'ACCC'
    ? 'accepted'
    : 'pending';
}

/** Banks put the status on the transfer or on its message, which here has the same id. */
export const readStatusReport = (xml: string) =>
  readDocument<StatusReport>(
    xml,
    'FIToFIPmtStsRpt',
    statusReportSchema,
    at => ({
      transactionId:
        at('TxInfAndSts/OrgnlTxId') ?? at('OrgnlGrpInfAndSts/OrgnlMsgId'),
      status: statusOf(
        at('TxInfAndSts/TxSts') ?? at('OrgnlGrpInfAndSts/GrpSts'),
      ),
      reason:
        at('TxInfAndSts/StsRsnInf/Rsn/Cd') ??
        at('OrgnlGrpInfAndSts/StsRsnInf/Rsn/Cd'),
    }),
  );
