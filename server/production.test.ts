import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Client } from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { httpClient } from '../dev/httpClient';
import { prepareDeployment } from '../dev/testing/deployment';
import { newCustomer } from '../dev/testing/newCustomer';
import { paymentRequest } from '../dev/testing/paymentRequests';
import { startRelay } from '../dev/testing/relay';
import { startServerProcess } from '../dev/testing/serverProcess';
import { buildServer } from '../scripts/serverBuild';

const buildFolder = mkdtempSync(join(tmpdir(), 'limpida-server-'));
let deployment;
beforeAll(async () => {
  [deployment] = await Promise.all([
    prepareDeployment(),
    buildServer(buildFolder),
  ]);
}, 120_000);
afterAll(async () => {
  rmSync(buildFolder, { recursive: true });
  await deployment.remove();
});

const runProgram = (name, env = deployment.environment) =>
  promisify(execFile)(process.execPath, [`bin/${name}.js`], {
    cwd: buildFolder,
    env,
  });

async function start(settings = {}) {
  const logLines = [];
  const server = await startServerProcess(
    [join(buildFolder, 'bin/main.js')],
    { ...deployment.environment, ...settings },
    line => logLines.push(line),
  );
  onTestFinished(() => server.stop());
  const statusOf = async (path, headers) =>
    (await httpClient(server.url).send('GET', path, undefined, headers)).status;
  return { ...deployment.connect(server.url), server, logLines, statusOf };
}

test("the build holds nothing of dev/ or of the phone's libraries", () => {
  const packages = readdirSync(join(buildFolder, 'node_modules'));
  expect(packages).toContain('express');
  expect(
    packages.filter(name => /react|vite|jest|playwright/.test(name)),
  ).toEqual([]);
  const program = readFileSync(join(buildFolder, 'bin/main.js'), 'utf8');
  expect(new Set(program.match(/(?<=^\/\/ )\w+(?=\/.*\.ts$)/gm))).toEqual(
    new Set(['server', 'domain']),
  );
});

test('it names what is missing or weak, and has no default secret', async () => {
  const { stderr, code } = await runProgram('main', {
    CODE_KEY: 'short',
  }).catch(error => error);
  expect(code).toBe(1);
  expect(stderr.trim().split('\n')).toHaveLength(1);
  for (const name of [
    'DATABASE_URL',
    'BACKOFFICE_KEY',
    'NETWORK_KEY',
    'SEAL_CERTIFICATE',
    'SMS_KEY',
  ]) {
    expect(stderr).toContain(`${name} is missing`);
  }
  expect(stderr).toContain('CODE_KEY must have 32 characters');
});

test('it will not serve a database that lacks migrations', async () => {
  await expect(runProgram('main')).rejects.toMatchObject({
    stderr: expect.stringContaining('server:migrate'),
  });
});

test('two migrations at once apply everything once', async () => {
  const runs = await Promise.all([
    runProgram('migrate'),
    runProgram('migrate'),
  ]);
  expect(runs.map(({ stdout }) => stdout).sort()).toEqual([
    expect.stringContaining('Applied 001_'),
    'The database is up to date.\n',
  ]);
});

test('a customer pays, the books reconcile, and the log holds nothing of theirs', async () => {
  const bank = await start();
  const anna = await newCustomer(bank, { fullName: 'Annunziata Zorzetto' });
  const request = await paymentRequest(bank, anna, 'instantTransfer');
  await bank.simulator.put('/faults/clearing', { mode: 'garbled', times: 1 });
  const paid = await anna.pay(request);
  const receipt = await anna.send('GET', `/v1/operations/${paid.id}/receipt`);
  await anna.send(
    'GET',
    `/v1/accounts/${anna.accountId}/movements?search=Montanari`,
  );
  await anna.send('POST', '/v1/auth/sign-in', `{"password":"${anna.password}"`);

  expect(paid.status).toBe('executed');
  expect(receipt.body.toString('latin1', 0, 5)).toBe('%PDF-');
  expect(receipt.headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.stringContaining('max-age'),
  });
  expect((await runProgram('reconcile')).stdout).toMatch(
    /^(\d+) of \1 checks hold/,
  );

  const { code } = await anna.lastSms();
  await bank.server.stop();
  const log = bank.logLines.join('\n');
  expect(log).toContain(receipt.headers['x-request-id']);
  const secrets = [
    anna.password,
    anna.session.accessToken,
    anna.iban,
    request.payload.iban,
  ];
  for (const secret of [...secrets, 'Zorzetto', 'Montanari'])
    expect(log).not.toContain(secret);
  expect(log).not.toMatch(new RegExp(`(?<!pid":)\\b${code}\\b`));
});

test('a busy port gets one sentence', async () => {
  const { port } = (await start()).server;
  await expect(
    runProgram('main', { ...deployment.environment, PORT: port }),
  ).rejects.toMatchObject({
    stderr: `Port ${port} is in use: stop what is using it, or set PORT.\n`,
  });
});

test('on SIGTERM it finishes the request under way, then exits cleanly', async () => {
  const bank = await start();
  const anna = await newCustomer(bank);
  const before = await anna.lastSms();
  await bank.simulator.put('/faults/sms', {
    mode: 'late',
    delayMs: 1500,
    times: 1,
  });
  const { customerCode, password } = anna;
  const underWay = anna.send('POST', '/v1/auth/sign-in', {
    customerCode,
    password,
  });
  await expect.poll(anna.lastSms).not.toEqual(before);

  expect(await bank.server.stop()).toBe(0);
  expect((await underWay).status).toBe(200);
});

test('it stays alive while the database is away, and pays again when it returns', async () => {
  const { host, port } = new Client(deployment.databaseUrl);
  const postgres = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  let reachable = true;
  const relay = await startRelay(() => reachable && postgres);
  onTestFinished(relay.stop);
  const url = Object.assign(new URL(deployment.databaseUrl), {
    host: `127.0.0.1:${relay.port}`,
    search: '',
  });
  const bank = await start({ DATABASE_URL: url.href });
  const anna = await newCustomer(bank);

  reachable = false;
  relay.cutConnections();
  expect(await bank.statusOf('/health/ready')).toBe(503);
  expect(await bank.statusOf('/health/live')).toBe(204);
  await expect(anna.balances()).rejects.toMatchObject({
    code: 'serviceUnavailable',
  });
  await expect(
    runProgram('migrate', { DATABASE_URL: url.href }),
  ).rejects.toMatchObject({
    stderr: expect.stringMatching(
      /^Cannot reach PostgreSQL at 127\.0\.0\.1.*DATABASE_URL\.\n$/,
    ),
  });

  reachable = true;
  await expect.poll(() => bank.statusOf('/health/ready')).toBe(200);
  expect(
    await anna.pay(await paymentRequest(bank, anna, 'topUp')),
  ).toMatchObject({ status: 'executed' });
});

test('lockouts and the limit on payee checks hold across processes', async () => {
  const banks = await Promise.all([start(), start()]);
  const anna = await newCustomer(banks[0]);
  const alternately = (count, path, body) =>
    Promise.all(
      Array.from({ length: count }, async (_, index) => {
        const client = httpClient(
          banks[index % 2].url,
          anna.session.accessToken,
        );
        return (await client.send('POST', path, body)).status;
      }),
    );

  const checks = await alternately(36, '/v1/payee-checks', {
    name: 'Anna Neri',
    iban: anna.iban,
  });
  expect(checks.filter(status => status === 429)).toHaveLength(6);
  const guesses = await alternately(10, '/v1/auth/sign-in', {
    customerCode: anna.customerCode,
    password: 'x',
  });
  expect(guesses.filter(status => status === 401)).toHaveLength(4);
});

test('the general limit goes by customer, and by the address that a trusted proxy reports', async () => {
  const bank = await start({ REQUESTS_PER_MINUTE: '4', TRUSTED_PROXIES: '1' });
  const [anna, bruno] = [await newCustomer(bank), await newCustomer(bank)];
  for (let call = 0; call < 4; call++) await anna.balances();

  await expect(anna.balances()).rejects.toMatchObject({
    status: 429,
    retryAfterSeconds: 60,
  });
  expect((await bruno.balances()).available).toBe(100_000);
  expect(await bank.statusOf('/v1/accounts')).toBe(429);
  expect(
    await bank.statusOf('/v1/accounts', { 'x-forwarded-for': '127.0.0.9' }),
  ).toBe(401);
});
