import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { bankForTests } from '../../dev/testing/bankForTests';
import { enrolPhone, newPhoneKey } from '../../dev/testing/enrolPhone';
import { getProfile } from '../../domain/customers/api';
import * as api from '../../domain/settings/api';
import { confirmChallenge } from '../auth/confirmChallenge';
import { issueChallenge } from '../auth/issueChallenge';

const bank = bankForTests();

const phoneNames = async customer =>
  (await customer.call(api.listEnrolledPhones)).items.map(phone => phone.name);

async function approveWith(customer, key) {
  const approval = {
    customerId: customer.id,
    purpose: 'payment',
    subject: randomUUID(),
    terms: [4000],
    action: {
      it: 'pagare 40,00 EUR a Niccolò',
      en: 'pay 40.00 EUR to Niccolò',
    },
  };
  const challenge = await issueChallenge(bank.services, approval, 'biometric');
  return confirmChallenge(bank.services, approval, key.proofFor(challenge), {
    onApproved: async () => 'approved',
  });
}

test('an enrolled phone approves by signature until it is removed', async () => {
  const anna = await bank.newCustomer();
  const lost = await enrolPhone(anna, 'Old phone');
  const kept = await enrolPhone(anna, '  Anna’s   iPhone ');
  expect(await phoneNames(anna)).toEqual([kept.name, 'Old phone']);
  expect((await anna.call(getProfile)).biometricsEnabled).toBe(true);
  expect(await approveWith(anna, lost)).toBe('approved');

  await anna.call(api.removeEnrolledPhone, { params: lost });
  await expect(approveWith(anna, lost)).rejects.toMatchObject({
    code: 'wrongSignature',
  });
  expect(await approveWith(anna, kept)).toBe('approved');

  await anna.call(api.removeEnrolledPhone, { params: kept });
  expect((await anna.call(getProfile)).biometricsEnabled).toBe(false);
});

test('the code enrols only the key it was sent for, and a signature cannot stand in', async () => {
  const anna = await bank.newCustomer();
  const first = await enrolPhone(anna, 'First');
  const body = { name: 'Second', publicKey: newPhoneKey().publicKey };
  const challenge = await anna.call(api.challengeEnrolment, { body });

  await expect(
    anna.call(api.enrolPhone, {
      body: {
        ...body,
        ...(await anna.proofFor(challenge)),
        publicKey: newPhoneKey().publicKey,
      },
    }),
  ).rejects.toMatchObject({ code: 'challengeInvalid' });
  await expect(
    anna.call(api.enrolPhone, {
      body: { ...body, ...first.proofFor(challenge) },
    }),
  ).rejects.toMatchObject({
    fields: { code: 'required' },
  });
  expect(await phoneNames(anna)).toEqual(['First']);
});

test('a key that is weak, of another kind or no key at all is refused', async () => {
  const anna = await bank.newCustomer();
  const otherKind = generateKeyPairSync('ed25519').publicKey.export({
    format: 'der',
    type: 'spki',
  });
  for (const publicKey of [
    newPhoneKey(1024).publicKey,
    otherKind.toString('base64'),
    'hello',
  ]) {
    await expect(
      enrolPhone(anna, 'Phone', { publicKey }),
    ).rejects.toMatchObject({ code: 'publicKeyInvalid' });
  }
});

test('five phones are the most, and the same key counts once', async () => {
  const anna = await bank.newCustomer();
  const first = await enrolPhone(anna);
  for (let more = 0; more < 4; more++) await enrolPhone(anna);
  await enrolPhone(anna, 'Again', first);

  expect(await phoneNames(anna)).toHaveLength(5);
  await expect(enrolPhone(anna)).rejects.toMatchObject({
    code: 'tooManyPhones',
    max: 5,
  });
});

test("another customer's phone is neither listed nor removable", async () => {
  const [anna, bruno] = [await bank.newCustomer(), await bank.newCustomer()];
  const phone = await enrolPhone(anna);
  expect(await phoneNames(bruno)).toEqual([]);
  await expect(
    bruno.call(api.removeEnrolledPhone, { params: phone }),
  ).rejects.toMatchObject({ status: 404 });
  expect(await phoneNames(anna)).toEqual([phone.name]);
});
