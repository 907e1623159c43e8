import { addDays } from '../../../domain/calendar/days';
import * as products from '../../../domain/products/api';
import * as backoffice from '../../../domain/products/backoffice';
import { PRODUCTS } from '../../../domain/products/products';
import * as proposals from '../../../domain/proposals/api';
import { publishProposal } from '../../../domain/proposals/backoffice';
import * as documents from '../../../domain/signatures/api';
import { collectSignedCopy } from '../../../domain/signatures/backoffice';
import { PDFDocument } from 'pdf-lib';
import { DEMO_OFFERS, publishOffers } from '../../demo/offers';
import {
  acceptWithCode,
  openDocuments,
  readyToSign,
} from '../../signAsCustomer';
import { byId, firstOf, idOf, sample, todayOf, type Scene } from './sample';

async function deposit({ backoffice, customer: { accountId } }: Scene) {
  await publishOffers(backoffice);
  return {
    body: {
      product: 'timeDeposit' as const,
      params: { accountId, amountCents: 50_000, months: 12 },
    },
  };
}

const applied = async (scene: Scene) =>
  scene.customer.call(products.saveApplication, await deposit(scene));

const signing = async (scene: Scene) =>
  readyToSign(scene.customer, await applied(scene));

async function advice(scene: Scene) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Proposta');
  return {
    body: {
      customerId: scene.customer.id,
      title: 'Un portafoglio più verde',
      adviserName: 'Elena Riva',
      expiresAt: addDays(todayOf(scene), 10),
      pdfBase64: await pdf.saveAsBase64(),
    },
  };
}

const proposed = async (scene: Scene) =>
  scene.backoffice.call(publishProposal, await advice(scene));

async function read(scene: Scene) {
  const proposal = await proposed(scene);
  await openDocuments(scene.customer, proposal);
  return proposal;
}

export const productSamples = [
  ...PRODUCTS.map(product =>
    sample(backoffice.publishOffer(product), () => ({
      body: DEMO_OFFERS[product],
    })),
  ),
  sample(backoffice.withdrawOffer, async scene => {
    await publishOffers(scene.backoffice);
    return { params: { product: 'creditCard' as const } };
  }),
  sample(products.saveApplication, deposit),
  ...byId(applied, products.getApplication, products.discardApplication),
  ...byId(
    async scene => (await signing(scene)).params,
    products.challengeApplication,
  ),
  sample(products.signApplication, signing),
  sample(backoffice.decideApplication, async scene => ({
    params: idOf(
      await scene.customer.call(products.signApplication, await signing(scene)),
    ),
    body: { decision: 'approved' as const, note: 'Benvenuta' },
  })),

  sample(publishProposal, advice),
  ...byId(
    read,
    proposals.getProposal,
    proposals.challengeProposal,
    proposals.declineProposal,
  ),
  sample(proposals.acceptProposal, async scene => {
    const params = idOf(await read(scene));
    const challenge = await scene.customer.call(proposals.challengeProposal, {
      params,
    });
    return { params, body: await scene.customer.proofFor(challenge) };
  }),
  ...byId(
    async scene => firstOf((await read(scene)).documents),
    documents.getDocument,
    documents.markDocumentOpened,
  ),
  ...byId(
    async scene =>
      firstOf(
        (await acceptWithCode(scene.customer, await proposed(scene))).documents,
      ),
    documents.getSignedCopy,
    collectSignedCopy,
  ),
];
