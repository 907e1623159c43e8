import * as products from '../domain/products/api';
import type { Product, TermsOf } from '../domain/products/products';
import { acceptProposal, challengeProposal } from '../domain/proposals/api';
import { getDocument, markDocumentOpened } from '../domain/signatures/api';
import type { Signable } from '../domain/signatures/signature';
import type { actAsCustomer } from './actAsCustomer';

type Actor = Pick<ReturnType<typeof actAsCustomer>, 'call' | 'proofFor'>;

export async function openDocuments(
  customer: Actor,
  { documents }: Pick<Signable, 'documents'>,
) {
  for (const { id } of documents) {
    await customer.call(getDocument, { params: { id } });
    await customer.call(markDocumentOpened, { params: { id } });
  }
}

export async function acceptWithCode(customer: Actor, proposal: Signable) {
  const params = { id: proposal.id };
  await openDocuments(customer, proposal);
  const challenge = await customer.call(challengeProposal, { params });
  return customer.call(acceptProposal, {
    params,
    body: await customer.proofFor(challenge),
  });
}

/** Opens an application's documents, and gives the call that would sign it. */
export async function readyToSign(customer: Actor, application: Signable) {
  const params = { id: application.id };
  await openDocuments(customer, application);
  const challenge = await customer.call(products.challengeApplication, {
    params,
  });
  return { params, body: await customer.proofFor(challenge) };
}

export async function applyAndSign<P extends Product>(
  customer: Actor,
  product: P,
  params: TermsOf[P]['params'],
) {
  const draft = await customer.call(products.saveApplication, {
    body: { product, params },
  });
  return customer.call(
    products.signApplication,
    await readyToSign(customer, draft),
  );
}
