import { expect, test } from 'vitest';
import { httpClient } from '../../dev/httpClient';
import { bankForTests } from '../../dev/testing/bankForTests';
import { wrongProof } from '../../dev/testing/wrongProof';
import { listAccounts } from '../../domain/accounts/api';
import {
  keepAlive,
  resendSignInCode,
  signIn,
  signOut,
  verifySignIn,
} from '../../domain/auth/api';
import { MINUTE_MS } from '../../domain/calendar/days';

const bank = bankForTests();

const tryPassword = async (customerCode, password = 'not the password') =>
  (await bank.guest.send('POST', signIn.path, { customerCode, password })).body;

const beginSignIn = async customer =>
  customer.proofFor(await bank.guest.call(signIn, { body: customer }));

const verify = body => bank.guest.call(verifySignIn, { body });

test('a code and a password, spaced as people type them, then the SMS code sign in', async () => {
  const anna = await bank.newCustomer();
  const { challengeId } = await tryPassword(
    ` ${anna.customerCode.replace(/..../, '$& ')}`,
    anna.password,
  );
  const { code } = await anna.lastSms();
  const session = await verify({
    challengeId,
    code: code.replace(/.../, '$& '),
  });

  const { items } = await httpClient(bank.url, session.accessToken).call(
    listAccounts,
  );
  expect(items).toMatchObject([
    { iban: anna.iban, availableBalanceCents: 100_000 },
  ]);
  await expect(verify({ challengeId, code })).rejects.toMatchObject({
    code: 'challengeInvalid',
  });
});

test('five wrong passwords lock for 30 minutes, and an unknown code answers alike', async () => {
  const anna = await bank.newCustomer();
  for (const customerCode of [anna.customerCode, '00000404']) {
    for (const triesLeft of [4, 3, 2, 1]) {
      expect(await tryPassword(customerCode)).toMatchObject({
        status: 401,
        triesLeft,
      });
    }
    const locked = await tryPassword(customerCode);
    expect(locked).toMatchObject({ status: 423, code: 'locked' });
    expect(
      (new Date(locked.lockedUntil) - bank.clock.now()) / MINUTE_MS,
    ).toBeCloseTo(30, 0);
  }

  bank.clock.advance(28 * MINUTE_MS);
  await expect(anna.signIn()).rejects.toMatchObject({ code: 'locked' });
  bank.clock.advance(2 * MINUTE_MS);
  expect(await anna.signIn()).toHaveProperty('accessToken');
});

test('parallel wrong passwords get five tries between them', async () => {
  const anna = await bank.newCustomer();
  const answers = await Promise.all(
    Array.from({ length: 15 }, () => tryPassword(anna.customerCode)),
  );
  expect(answers.filter(answer => answer.status === 401)).toHaveLength(4);
  expect(answers.filter(answer => answer.status === 423)).toHaveLength(11);
});

test('wrong codes count toward the lock, which a right password does not reset', async () => {
  const anna = await bank.newCustomer();
  const refusals = [];
  for (const tries of [3, 2]) {
    const proof = wrongProof(await beginSignIn(anna));
    for (let n = 0; n < tries; n++)
      refusals.push(await verify(proof).catch(error => error.code));
  }
  expect(refusals).toEqual([
    'wrongCode',
    'wrongCode',
    'tooManyWrongCodes',
    'wrongCode',
    'locked',
  ]);
});

test('a right code resets the count', async () => {
  const anna = await bank.newCustomer();
  await tryPassword(anna.customerCode);
  await anna.signIn();
  expect(await tryPassword(anna.customerCode)).toMatchObject({ triesLeft: 4 });
});

test('a new code voids the old one, keeps the tries, and comes at most five times', async () => {
  const anna = await bank.newCustomer();
  const first = await beginSignIn(anna);
  const resend = () => bank.guest.call(resendSignInCode, { body: first });
  await expect(verify(wrongProof(first))).rejects.toMatchObject({
    triesLeft: 2,
  });
  for (let n = 0; n < 4; n++) await resend();

  await expect(resend()).rejects.toMatchObject({
    status: 429,
    code: 'tooManyCodes',
  });
  await expect(verify(first)).rejects.toMatchObject({ triesLeft: 1 });
  expect(await verify(await anna.proofFor(first))).toHaveProperty(
    'accessToken',
  );
});

test('a code expires after five minutes, at no cost in tries', async () => {
  const anna = await bank.newCustomer();
  const proof = await beginSignIn(anna);
  bank.clock.advance(5 * MINUTE_MS);
  await expect(verify(proof)).rejects.toMatchObject({
    code: 'challengeExpired',
  });
  expect(await tryPassword(anna.customerCode)).toMatchObject({ triesLeft: 4 });
});

test('reading does not keep a token alive', async () => {
  const anna = await bank.newCustomer();
  bank.clock.advance(4 * MINUTE_MS);
  await anna.call(listAccounts);
  bank.clock.advance(MINUTE_MS);
  await expect(anna.call(keepAlive)).rejects.toMatchObject({ status: 401 });
});

test('keep-alives carry a token for an hour and no longer', async () => {
  const anna = await bank.newCustomer();
  for (let minutes = 4; minutes < 60; minutes += 4) {
    bank.clock.advance(4 * MINUTE_MS);
    await anna.call(keepAlive);
  }
  bank.clock.advance(4 * MINUTE_MS);
  await expect(anna.call(listAccounts)).rejects.toMatchObject({ status: 401 });
});

test('signing out ends the token', async () => {
  const anna = await bank.newCustomer();
  await anna.call(signOut);
  await expect(anna.call(listAccounts)).rejects.toMatchObject({ status: 401 });
});

test('with the SMS gateway down, signing in says so', async () => {
  const anna = await bank.newCustomer();
  await bank.simulator.put('/faults/sms', { mode: 'down', times: 1 });
  await expect(anna.signIn()).rejects.toMatchObject({
    status: 503,
    code: 'serviceUnavailable',
  });
});

test('expired sign-ins and challenges are cleaned up', async () => {
  await beginSignIn(await bank.newCustomer());
  bank.clock.advance(40 * MINUTE_MS);
  await bank.sweep();
  expect(
    await bank.db.run('select from sessions union all select from challenges'),
  ).toBe(0);
});
