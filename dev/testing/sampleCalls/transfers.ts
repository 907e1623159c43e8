import * as api from '../../../domain/transfers/api';
import { returnTransfer } from '../../../domain/transfers/backoffice';
import * as network from '../../../domain/transfers/network';
import { writeCreditTransfer } from '../../../server/iso20022/creditTransfer';
import { writeStatusReport } from '../../../server/iso20022/statusReport';
import { writeStatusRequest } from '../../../server/iso20022/statusRequest';
import { incomingTransfer } from '../../simulator/bankPayees';
import { newPayee } from '../newPayee';
import { paymentRequest } from '../paymentRequests';
import { newNumber, sample, todayOf, type Scene } from './sample';

const LIMITS = { perPaymentCents: 100_000, perDayCents: 200_000 };

function incoming({ customer, clock }: Scene) {
  const at = clock.now();
  const transfer = incomingTransfer(
    { transactionId: newNumber(), payeeIban: customer.iban, amountCents: 2500 },
    at,
  );
  return {
    transfer,
    envelope: { fromBic: transfer.payerBic, toBic: transfer.payeeBic, at },
  };
}

export const transferSamples = [
  sample(api.checkPayee, async scene => {
    const { name, iban } = await newPayee(scene);
    return { body: { name, iban } };
  }),
  sample(api.challengeInstantLimits, () => ({
    body: { ...LIMITS, method: 'code' as const },
  })),
  sample(api.setInstantLimits, () => ({ body: LIMITS })),
  sample(returnTransfer, async scene => {
    const { customer } = scene;
    const { reference } = await customer.pay(
      await paymentRequest(scene, customer, 'instantTransfer'),
    );
    return { body: { reference, reason: 'AC04' } };
  }),
  sample(network.deliverTransfer, scene => ({
    body: writeCreditTransfer(
      incoming(scene).transfer,
      scene.clock.now(),
      todayOf(scene),
    ),
  })),
  sample(network.deliverStatusRequest, scene => {
    const { transfer, envelope } = incoming(scene);
    return { body: writeStatusRequest(transfer, envelope) };
  }),
  sample(network.deliverStatusReport, async scene => {
    const { customer } = scene;
    const { reference } = await customer.pay(
      await paymentRequest(scene, customer, 'instantTransfer'),
    );
    const { transfer, envelope } = incoming(scene);
    return {
      body: writeStatusReport(
        { ...transfer, transactionId: reference },
        null,
        envelope,
      ),
    };
  }),
  sample(network.verifyPayee, scene => {
    const { fromBic, toBic } = incoming(scene).envelope;
    return {
      body: {
        party: { name: scene.customer.fullName },
        partyAccount: { iban: scene.customer.iban },
        partyAgent: { financialInstitutionId: { bicfi: toBic } },
        requestingAgent: { financialInstitutionId: { bicfi: fromBic } },
      },
    };
  }),
];
