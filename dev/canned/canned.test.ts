import { afterAll, beforeEach, expect, test } from 'vitest';
import { listAccounts } from '../../domain/accounts/api';
import { signIn } from '../../domain/auth/api';
import {
  authoriseOperation,
  createOperation,
  getOperation,
} from '../../domain/payments/api';
import { httpClient } from '../httpClient';
import { callName, readAnswers } from './answers';
import { startCannedApi } from './startCannedApi';

const endpoints = Object.values(
  import.meta.glob('../../domain/*/api.ts', { eager: true }),
)
  .flatMap(Object.values)
  .filter(exported => exported.method && exported.path);
const answers = readAnswers();
const api = await startCannedApi({ host: '127.0.0.1', port: 0 });
const client = httpClient(api.url);

beforeEach(async () => void (await client.put('/conditions', {})));
afterAll(api.stop);

test("there is an answer for each of the app's calls, and for no other", () => {
  expect(Object.keys(answers).sort()).toEqual(endpoints.map(callName).sort());
});

test.each(endpoints)('$method $path keeps to the contract', async endpoint => {
  for (const { body } of answers[callName(endpoint)])
    await endpoint.response?.validate(body, { strict: true });

  const { status, headers } = await client.send(endpoint.method, endpoint.path);
  const mediaType = endpoint.response ? 'application/json' : endpoint.produces;
  expect(status).toBe(mediaType ? 200 : 204);
  if (mediaType)
    expect(headers['content-type']).toContain(mediaType.replace('*', ''));
});

test('a payment awaits authorisation until it gets it, each time round', async () => {
  for (const kind of ['topUp', 'instantTransfer', 'topUp']) {
    const params = await client.call(createOperation, { body: { kind } });
    expect(await client.call(getOperation, { params })).toMatchObject({
      kind,
      status: 'awaitingAuth',
    });
    await client.call(authoriseOperation, { params });
    expect(await client.call(getOperation, { params })).toMatchObject({
      kind,
      status: 'executed',
    });
  }
});

test('a code is valid however old the recording is', async () => {
  const { expiresAt } = await client.call(signIn);
  expect(Date.parse(expiresAt)).toBeGreaterThan(Date.now());
});

test('an error can be set, and an unknown one is refused', async () => {
  await client.put('/conditions', { error: 'serviceUnavailable' });
  await expect(
    client.put('/conditions', { error: 'teapot' }),
  ).rejects.toMatchObject({ status: 422 });
  await expect(client.call(listAccounts)).rejects.toMatchObject({
    status: 503,
    code: 'serviceUnavailable',
  });
});

test('a delay holds the answer back', async () => {
  await client.put('/conditions', { delayMs: 300 });
  const shorterWait = new Promise(resolve =>
    setTimeout(resolve, 150, 'still waiting'),
  );
  const answer = client.call(listAccounts);
  expect(await Promise.race([answer, shorterWait])).toBe('still waiting');
  expect((await answer).items).not.toEqual([]);
});
