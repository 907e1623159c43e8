import axios, { AxiosError, isAxiosError, type AxiosResponse } from 'axios';
import type { Endpoint } from '../../../domain/api/endpoint';
import { isErrorCode } from '../../../domain/api/errorCodes';
import type { ProblemBody } from '../../../domain/api/problem';
import type { Failure } from '../../helper/failure';

// Hermes has it, but React Native's types leave it out.
declare const btoa: (binary: string) => string;

const TIMEOUT_MS = 15_000;
const BYTES_PER_CHUNK = 8192;

export interface CallInput {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  idempotencyKey?: string;
}

export interface FileAnswer {
  mediaType: string;
  base64: string;
}

export type Reply = { data: unknown; error?: undefined } | { error: Failure };

const fillPath = (path: string, params: CallInput['params'] = {}) =>
  path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );

function binaryText(buffer: ArrayBuffer) {
  const bytes = new Uint8Array(buffer);
  let text = '';
  for (let at = 0; at < bytes.length; at += BYTES_PER_CHUNK) {
    text += String.fromCharCode(...bytes.subarray(at, at + BYTES_PER_CHUNK));
  }
  return text;
}

function problemIn({ data, config }: AxiosResponse): Partial<ProblemBody> {
  if (config.responseType !== 'arraybuffer') return data ?? {};
  try {
    return JSON.parse(binaryText(data));
  } catch {
    return {};
  }
}

function failureOf(error: AxiosError): Failure {
  if (error.code === AxiosError.ETIMEDOUT) return { code: 'timeout' };
  if (!error.response) return { code: 'offline' };

  const { type, title, status, code, ...facts } = problemIn(error.response);
  if (code && isErrorCode(code)) return { ...facts, code };
  if (error.response.status === 401) return { code: 'unauthenticated' };
  // With no code at all, a proxy or a Wi-Fi login page answered in the server's place.
  return { code: code ? 'internalError' : 'offline' };
}

export function createClient(baseURL: string) {
  const http = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });

  return {
    async send(
      { method, path, produces }: Endpoint,
      input: CallInput,
      { token, signal }: { token?: string | null; signal?: AbortSignal },
    ): Promise<Reply> {
      try {
        const { data } = await http.request({
          method,
          url: fillPath(path, input.params),
          params: input.query,
          data: input.body,
          headers: {
            Authorization: token ? `Bearer ${token}` : undefined,
            'Idempotency-Key': input.idempotencyKey,
          },
          responseType: produces ? 'arraybuffer' : 'json',
          signal,
        });
        return {
          data: produces
            ? { mediaType: produces, base64: btoa(binaryText(data)) }
            : data || null,
        };
      } catch (error) {
        if (!isAxiosError(error)) throw error;
        return { error: failureOf(error) };
      }
    },

    isServerLive: () =>
      http.get('/health/live').then(
        ({ status }) => status === 204,
        () => false,
      ),
  };
}
