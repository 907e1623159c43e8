import { expect, test } from 'vitest';
import { propose } from '../../dev/demo/proposals';
import { acceptWithCode, openDocuments } from '../../dev/signAsCustomer';
import { bankForTests } from '../../dev/testing/bankForTests';
import * as api from '../../domain/proposals/api';
import {
  followProposals,
  publishProposal,
} from '../../domain/proposals/backoffice';
import { getDocument, getSignedCopy } from '../../domain/signatures/api';

const bank = bankForTests({ now: '2027-03-01T09:00:00Z' });

async function proposed() {
  const customer = await bank.newCustomer();
  const proposal = await propose(bank, customer.id);
  const params = { id: proposal.id };
  const status = async () =>
    (await customer.call(api.getProposal, { params })).status;
  const proof = async () => {
    await openDocuments(customer, proposal);
    return customer.proofFor(
      await customer.call(api.challengeProposal, { params }),
    );
  };
  return { customer, proposal, params, status, proof };
}

test('a proposal goes from new to read to accepted, where its adviser finds it', async () => {
  const { customer, proposal, status } = await proposed();
  expect((await customer.call(api.listProposals)).items).toMatchObject([
    { id: proposal.id, status: 'new' },
  ]);
  expect(
    (await customer.send('GET', proposal.pdfUrl)).headers['content-type'],
  ).toBe('application/pdf');
  expect(await status()).toBe('read');

  await acceptWithCode(customer, proposal);
  const { items } = await bank.backoffice.call(followProposals, {
    query: { status: 'accepted', customerId: customer.id },
  });
  expect(items).toMatchObject([
    { id: proposal.id, signature: { signerName: 'Anna Neri' } },
  ]);
  expect(await customer.balances()).toEqual({
    available: 100_000,
    accounting: 100_000,
  });
});

test('only its customer can reach a proposal or its PDF', async () => {
  const { customer, proposal } = await proposed();
  await acceptWithCode(customer, proposal);
  const other = await bank.newCustomer();
  const replies = await Promise.all([
    other.send('GET', `/v1/proposals/${proposal.id}`),
    other.send('POST', `/v1/proposals/${proposal.id}/decline`),
    other.send('GET', proposal.pdfUrl),
    other.send('POST', `${proposal.pdfUrl}/opened`),
    other.send('GET', `${proposal.pdfUrl}/signed-copy`),
    bank.guest.send('GET', proposal.pdfUrl),
  ]);
  expect(replies.map(reply => reply.status)).toEqual([
    404, 404, 404, 404, 404, 401,
  ]);
});

test('accepting and declining at once records one answer', async () => {
  const { customer, params, status, proof } = await proposed();
  const body = await proof();
  const answers = await Promise.all(
    [
      customer.call(api.acceptProposal, { params, body }),
      customer.call(api.declineProposal, { params }),
    ].map(answer =>
      answer.then(
        proposal => proposal.status,
        refusal => refusal.code,
      ),
    ),
  );
  expect(answers.sort()).toEqual([await status(), 'proposalAnswered']);
});

test('publishing happens once for a key, and refuses a file that could not be sealed', async () => {
  const { customer, proposal } = await proposed();
  await acceptWithCode(customer, proposal);
  const params = { id: proposal.documents[0].id };
  const pdf = await customer.call(getDocument, { params });
  const publish = (file, change = {}, idempotencyKey = undefined) =>
    bank.backoffice.call(publishProposal, {
      idempotencyKey,
      body: {
        customerId: customer.id,
        title: 'Fondi',
        adviserName: 'Chiara Baldelli',
        expiresAt: '2027-12-31',
        pdfBase64: file.toString('base64'),
        ...change,
      },
    });

  const [first, second] = await Promise.all([
    publish(pdf, {}, 'one'),
    publish(pdf, {}, 'one'),
  ]);
  expect(second.id).toBe(first.id);
  await expect(publish(pdf, { title: 'Altro' }, 'one')).rejects.toMatchObject({
    code: 'idempotencyConflict',
  });
  await expect(publish(pdf, { expiresAt: '2027-02-28' })).rejects.toMatchObject(
    { code: 'dateInPast' },
  );
  for (const broken of [Buffer.from('not a PDF'), pdf.subarray(0, 900)]) {
    await expect(publish(broken)).rejects.toMatchObject({
      code: 'pdfUnreadable',
    });
  }
  await expect(
    publish(await customer.call(getSignedCopy, { params })),
  ).rejects.toMatchObject({ code: 'pdfAlreadySigned' });
});

test('the back office pages through proposals without missing one', async () => {
  const { customer, proposal } = await proposed();
  const another = await propose(bank, customer.id);
  const page = cursor =>
    bank.backoffice.call(followProposals, {
      query: { customerId: customer.id, limit: 1, cursor },
    });
  const first = await page(undefined);
  const last = await page(first.nextCursor);
  expect([first.items[0].id, last.items[0].id].sort()).toEqual(
    [proposal.id, another.id].sort(),
  );
  expect(last.nextCursor).toBeUndefined();
});

test('at midnight in Rome after its last day a proposal turns read-only, even with a good code', async () => {
  const { customer, proposal, params, status, proof } = await proposed();
  bank.clock.set(`${proposal.expiresAt}T23:59:00+01:00`);
  await customer.signIn();
  const body = await proof();

  bank.clock.advance(90_000);
  expect(await status()).toBe('expired');
  for (const answer of [
    api.acceptProposal,
    api.declineProposal,
    api.challengeProposal,
  ]) {
    await expect(customer.call(answer, { params, body })).rejects.toMatchObject(
      { code: 'proposalExpired' },
    );
  }
  expect((await customer.send('GET', proposal.pdfUrl)).status).toBe(200);
});
