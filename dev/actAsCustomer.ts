import { setTimeout as sleep } from 'node:timers/promises';
import { signIn, verifySignIn } from '../domain/auth/api';
import type { Challenge } from '../domain/auth/challenge';
import * as payments from '../domain/payments/api';
import type { Operation } from '../domain/payments/operation';
import { httpClient, type HttpClient } from './httpClient';
import type { Sms } from './simulator/sms';

export interface Login {
  customerCode: string;
  password: string;
  phone: string;
}

const SETTLE_POLL_MS = 20;
const SETTLE_POLLS = 1500;

/** Does through the API what a customer does in the app, reading codes from the simulator. */
export function actAsCustomer(
  bank: { url: string; simulator: HttpClient },
  login: Login,
) {
  let client = httpClient(bank.url);
  const call: HttpClient['call'] = (...input) => client.call(...input);
  const send: HttpClient['send'] = (...input) => client.send(...input);

  async function lastSms() {
    const { items } = await bank.simulator.get<{ items: Sms[] }>(
      `/sms?limit=1&to=${encodeURIComponent(login.phone)}`,
    );
    if (!items[0]) throw new Error(`No SMS has reached ${login.phone}`);
    return items[0];
  }

  /** Answers the challenge that was issued last. */
  const proofFor = async ({ challengeId }: Pick<Challenge, 'challengeId'>) => ({
    challengeId,
    code: (await lastSms()).code ?? '',
  });

  const requestCode = async ({ id }: Pick<Operation, 'id'>) =>
    proofFor(
      await call(payments.challengeOperation, {
        params: { id },
        body: { method: 'code' },
      }),
    );

  const authorise = async ({ id }: Pick<Operation, 'id'>) =>
    call(payments.authoriseOperation, {
      params: { id },
      body: await requestCode({ id }),
    });

  async function settled({ id }: Pick<Operation, 'id'>) {
    for (let poll = 0; poll < SETTLE_POLLS; poll++) {
      const operation = await call(payments.getOperation, { params: { id } });
      if (operation.status !== 'pending') return operation;
      await sleep(SETTLE_POLL_MS);
    }
    throw new Error(`Operation ${id} is still pending`);
  }

  return {
    call,
    send,
    lastSms,
    proofFor,
    requestCode,
    authorise,
    settled,
    async signIn() {
      const challenge = await call(signIn, { body: login });
      const session = await call(verifySignIn, {
        body: await proofFor(challenge),
      });
      client = httpClient(bank.url, session.accessToken);
      return session;
    },
    /** Creates and authorises a payment, and waits for it to end. */
    pay: async (body: payments.OperationRequest) =>
      settled(await authorise(await call(payments.createOperation, { body }))),
  };
}
