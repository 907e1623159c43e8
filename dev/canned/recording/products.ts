import { listAccounts } from '../../../domain/accounts/api';
import { getProfile } from '../../../domain/customers/api';
import * as shop from '../../../domain/products/api';
import * as proposals from '../../../domain/proposals/api';
import {
  getDocument,
  getSignedCopy,
  markDocumentOpened,
} from '../../../domain/signatures/api';
import { propose } from '../../demo/proposals';
import { firstOf, type Recorder } from './recorder';

async function acceptProposal({ customer, record, recordAs }: Recorder) {
  const { items } = await recordAs({ items: 1 })(proposals.listProposals);
  const { id, documents } = firstOf(items);
  const params = { id };
  const document = { params: { id: firstOf(documents).id } };
  await record(proposals.getProposal, { params });
  await record(getDocument, document);
  await record(markDocumentOpened, document);
  await recordAs({ after: markDocumentOpened })(proposals.getProposal, {
    params,
  });

  const challenge = await record(proposals.challengeProposal, { params });
  await record(proposals.acceptProposal, {
    params,
    body: await customer.proofFor(challenge),
  });
  await recordAs({ after: proposals.acceptProposal })(proposals.getProposal, {
    params,
  });
  await record(getSignedCopy, document);
}

async function declineProposal({ bank, customer, record }: Recorder) {
  const profile = await customer.call(getProfile);
  const { id } = await propose(bank, profile.id);
  await record(proposals.declineProposal, { params: { id } });
}

async function applyForLoan({ customer, record, recordAs }: Recorder) {
  const account = firstOf((await customer.call(listAccounts)).items);
  const body = {
    product: 'personalLoan',
    params: {
      accountId: account.id,
      amountCents: 1_000_000,
      months: 60,
      purpose: 'personal',
      employment: 'permanent',
      monthlyIncomeCents: 184_000,
    },
  } as const;
  const discarded = await customer.call(shop.saveApplication, { body });
  await record(shop.discardApplication, { params: { id: discarded.id } });

  const { id, documents } = await record(shop.saveApplication, { body });
  const params = { id };
  await recordAs({ after: shop.saveApplication })(shop.getApplication, {
    params,
  });
  await recordAs({ items: 1 })(shop.listApplications);
  for (const document of documents) {
    await customer.call(getDocument, { params: document });
    await customer.call(markDocumentOpened, { params: document });
  }
  await recordAs({ after: markDocumentOpened })(shop.getApplication, {
    params,
  });

  const challenge = await record(shop.challengeApplication, { params });
  await record(shop.signApplication, {
    params,
    body: await customer.proofFor(challenge),
  });
  await recordAs({ after: shop.signApplication })(shop.getApplication, {
    params,
  });
}

export async function products(recorder: Recorder) {
  await recorder.record(shop.getOffers);
  await applyForLoan(recorder);
  await acceptProposal(recorder);
  await declineProposal(recorder);
}
