import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { Customer } from '../../../domain/customers/customer';

type Answer = { status?: number; data?: unknown; afterMs?: number };

export const ANNA: Customer = {
  id: '0a000000-0000-4000-8000-000000000001',
  customerCode: '70000001',
  fullName: 'Anna Neri',
  taxCode: 'XXYZZW80A01H501A',
  phone: '+393400000001',
  email: 'anna@example.org',
  biometricsEnabled: false,
  language: 'en',
  theme: 'system',
  accent: 'blue',
};

const wait = (ms: number) => new Promise(done => setTimeout(done, ms));

/** Answers, by path, the clients made after it. Anything unscripted gets 204. */
export function scriptedServer() {
  const server = {
    down: false,
    answers: { '/v1/me': { data: ANNA } } as Record<string, Answer>,
    calls: [] as (InternalAxiosRequestConfig & { at: number })[],
    callsTo: (path: string) => server.calls.filter(call => call.url === path),
  };

  axios.defaults.adapter = async config => {
    if (server.down) throw new AxiosError('down', AxiosError.ERR_NETWORK);
    server.calls.push({ ...config, at: Date.now() });
    const { url = '', timeout = Infinity } = config;
    const {
      data = '',
      status = data ? 200 : 204,
      afterMs = 0,
    } = server.answers[url] ?? {};

    if (afterMs) await wait(Math.min(afterMs, timeout));
    if (afterMs > timeout) throw new AxiosError('slow', AxiosError.ETIMEDOUT);
    const response = { status, data, config, statusText: '', headers: {} };
    if (status < 400) return response;
    throw new AxiosError('refused', undefined, config, undefined, response);
  };
  return server;
}
