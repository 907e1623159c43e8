import { beforeEach, expect, test } from 'vitest';
import { DEMO_OFFERS, publishOffers } from '../../dev/demo/offers';
import { openDocuments, readyToSign } from '../../dev/signAsCustomer';
import { bankForTests } from '../../dev/testing/bankForTests';
import { pdfText } from '../../dev/testing/pdfText';
import { wrongProof } from '../../dev/testing/wrongProof';
import * as api from '../../domain/products/api';
import { publishOffer } from '../../domain/products/backoffice';
import {
  getDocument,
  getSignedCopy,
  markDocumentOpened,
} from '../../domain/signatures/api';
import { collectSignedCopy } from '../../domain/signatures/backoffice';
import { sha256 } from '../sha256';
import { trySeal } from './seal';

const bank = bankForTests();
beforeEach(() => publishOffers(bank.backoffice));

async function drafted() {
  const customer = await bank.newCustomer({ language: 'en' });
  const save = (amountCents = 60_000) =>
    customer.call(api.saveApplication, {
      body: {
        product: 'timeDeposit',
        params: { accountId: customer.accountId, amountCents, months: 12 },
      },
    });
  const draft = await save();
  const params = { id: draft.id };
  const refusalOf = (endpoint, input) =>
    customer.call(endpoint, input).catch(refusal => refusal.code);
  const status = async () =>
    (await customer.call(api.getApplication, { params })).status;
  return { customer, save, draft, params, refusalOf, status };
}

test('no code is sent until every document has been fetched and opened', async () => {
  const { customer, draft, params, refusalOf, status } = await drafted();
  const [first, second] = draft.documents;
  await openDocuments(customer, { documents: [first] });
  expect(await refusalOf(markDocumentOpened, { params: second })).toBe(
    'documentsNotOpened',
  );
  await customer.call(getDocument, { params: second });
  expect(await refusalOf(api.challengeApplication, { params })).toBe(
    'documentsNotOpened',
  );
  expect(await status()).toBe('draft');

  await customer.call(markDocumentOpened, { params: second });
  await customer.call(api.challengeApplication, { params });
  expect(await status()).toBe('awaitingSignature');
  expect((await customer.lastSms()).text).toContain(
    'a deposit of 600.00 EUR for 12 months',
  );
});

test('the same terms keep their documents; new terms make new ones and void the code', async () => {
  const { customer, save, draft, refusalOf } = await drafted();
  const signing = await readyToSign(customer, draft);
  expect(await save()).toMatchObject({
    reference: draft.reference,
    status: 'awaitingSignature',
  });

  const changed = await save(70_000);
  expect(changed).toMatchObject({
    id: draft.id,
    documents: [{ opened: false }, { opened: false }],
  });
  expect(await refusalOf(api.signApplication, signing)).toBe(
    'documentsNotOpened',
  );
  await openDocuments(customer, changed);
  expect(await refusalOf(api.signApplication, signing)).toBe(
    'challengeInvalid',
  );
});

test('a change of terms that races the signature is never the one signed', async () => {
  const { customer, save, draft } = await drafted();
  const signing = await readyToSign(customer, draft);
  const [, signed] = await Promise.allSettled([
    save(70_000),
    customer.call(api.signApplication, signing),
  ]);
  expect((await customer.balances()).available).toBe(
    signed.status === 'fulfilled' ? 40_000 : 100_000,
  );
});

test('documents made before the bank changed its offer cannot be signed', async () => {
  const { customer, save, draft, refusalOf } = await drafted();
  const signing = await readyToSign(customer, draft);
  await bank.backoffice.call(publishOffer('timeDeposit'), {
    body: {
      ...DEMO_OFFERS.timeDeposit,
      durations: [{ months: 12, rate: '1.10' }],
    },
  });
  expect(await refusalOf(api.signApplication, signing)).toBe('offerChanged');

  const { documents } = await save();
  expect(
    await pdfText(await customer.call(getDocument, { params: documents[0] })),
  ).toContain('1.10%');
});

test('three wrong codes cancel the signing, which starts again from the documents', async () => {
  const { customer, draft, params, refusalOf, status } = await drafted();
  const { body } = await readyToSign(customer, draft);
  for (const code of ['wrongCode', 'wrongCode', 'tooManyWrongCodes']) {
    expect(
      await refusalOf(api.signApplication, { params, body: wrongProof(body) }),
    ).toBe(code);
  }
  expect(await status()).toBe('draft');
  await openDocuments(customer, draft);
  expect(await refusalOf(api.signApplication, { params, body })).toBe(
    'challengeInvalid',
  );
});

test('a code signs once, and the copy says who signed what and when', async () => {
  const { customer, draft, params, refusalOf } = await drafted();
  const signing = await readyToSign(customer, draft);
  const tries = await Promise.allSettled(
    [1, 2, 3].map(() => customer.call(api.signApplication, signing)),
  );
  expect(tries.filter(each => each.status === 'fulfilled')).toHaveLength(1);
  expect(await refusalOf(api.discardApplication, { params })).toBe(
    'alreadySigned',
  );

  const { signature, documents } = await customer.call(api.getApplication, {
    params,
  });
  const contract = { params: documents[1] };
  const copy = await customer.call(getSignedCopy, contract);
  const text = await pdfText(copy);
  const hash = sha256(await customer.call(getDocument, contract)).toString(
    'hex',
  );
  for (const fact of [
    'Deposit agreement',
    '€600.00',
    'Anna Neri',
    'Signed on',
    signature.reference,
    hash,
  ]) {
    expect(text).toContain(fact);
  }
  expect(
    copy.equals(await bank.backoffice.call(collectSignedCopy, contract)),
  ).toBe(true);
});

test('the database refuses any change to what was signed', async () => {
  const { customer, draft } = await drafted();
  await customer.call(api.signApplication, await readyToSign(customer, draft));
  for (const change of [
    "update documents set content = 'x'",
    'delete from documents',
    "update signatures set signer_name = 'x'",
    'delete from signatures',
    "update signed_copies set sealed_content = 'x'",
    'delete from signed_copies',
  ]) {
    await expect(
      bank.db.run(`${change} where subject_id = $1`, [draft.id]),
    ).rejects.toThrow(/append-only|foreign key/);
  }
});

test('a certificate that does not open is named at start-up', async () => {
  const settings = { ...bank.services.settings, SEAL_PASSPHRASE: 'another' };
  await expect(trySeal(settings, bank.clock.now())).rejects.toThrow(
    'SEAL_PASSPHRASE',
  );
});
