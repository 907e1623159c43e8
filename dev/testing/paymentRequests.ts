import type { OperationRequest } from '../../domain/payments/api';
import type { OperationKind } from '../../domain/payments/operation';
import { withCheckDigits } from '../../domain/slips/slipCodes';
import type { Clock } from '../../server/clock';
import type { HttpClient } from '../httpClient';
import { TOWN } from '../simulator/sampleNotices';
import { transferRequest } from '../transferRequest';
import { presentBill } from './bills';
import { newPayee } from './newPayee';
import { topUpRequest } from './topUps';

interface Scene {
  backoffice: HttpClient;
  simulator: HttpClient;
  clock: Clock;
}

interface Payer {
  call: HttpClient['call'];
  accountId: string;
  phone: string;
}

const PLATE_LETTERS = 'ABCDEFGHJKLMNPRSTVWXYZ';
const TYPED_PAYEE = { payeeName: 'Coro Alpino', reason: 'Quota' };

let serial = 100_000;

function newPlate() {
  const letter = (place: number) =>
    PLATE_LETTERS[
      Math.floor(serial / 1000 / PLATE_LETTERS.length ** place) %
        PLATE_LETTERS.length
    ];
  return `GH${String(++serial).slice(-3)}${letter(1)}${letter(0)}`;
}

/** A payment of any kind that can succeed, with whatever it pays made ready. */
export async function paymentRequest(
  scene: Scene,
  payer: Payer,
  kind: OperationKind,
  amountCents = 1000,
): Promise<OperationRequest> {
  const { accountId } = payer;
  const of = (payload: object) => ({ accountId, kind, amountCents, payload });

  async function issueNotice(prefix: string) {
    const code = withCheckDigits(`${prefix}${++serial}`);
    await scene.simulator.put(`/notices/${code}`, { amountCents });
    return code;
  }

  switch (kind) {
    case 'transfer':
    case 'instantTransfer':
      return transferRequest(payer, await newPayee(scene), {
        kind,
        amountCents,
      });
    case 'topUp':
      return topUpRequest(payer);
    case 'cbill':
      return of({
        creditorCode: TOWN.taxCode,
        code: await issueNotice('3020000000'),
      });
    case 'mav':
      return of({ code: await issueNotice('099990000') });
    case 'rav':
      return of({ code: await issueNotice('899990000') });
    case 'postalSlip':
      return of({ ...TYPED_PAYEE, postalAccount: '4471' });
    case 'arrowSlip':
      return of({
        ...TYPED_PAYEE,
        paymentCode: String(++serial).padStart(21, '0'),
        iban: 'IT60X0542811101000000123456',
        amountCin: 'K',
        middleCin: '4',
        overallCin: 'B',
        exemptionCode: '1',
      });
    case 'vehicleTax':
      return of({ vehicleType: 'car', plate: newPlate() });
    case 'f24':
      return of({
        form: 'ordinario',
        taxpayerCode: 'XXYZZW80A01H501A',
        taxpayerName: 'Anna Neri',
        rows: [
          {
            section: 'ER',
            code: '4001',
            year: '2026',
            debitCents: amountCents,
          },
        ],
      });
    case 'riba': {
      const bill = await presentBill(scene, { accountId }, { amountCents });
      return of({ billId: bill.id });
    }
  }
}
