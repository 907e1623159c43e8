import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Endpoint } from '../../domain/api/endpoint';

export interface CannedAnswer {
  /** Only for a request with these values in its path, query or body. */
  when?: Record<string, unknown>;
  /** Only once this call has been made. The latest such call wins. */
  after?: string;
  /** An answer with neither `body` nor `file` is a 204. */
  body?: unknown;
  file?: string;
}

/** By call, such as "GET /v1/accounts". The first answer also serves when none fits. */
export type CannedAnswers = Record<string, CannedAnswer[]>;

export const ANSWERS_FOLDER = join(__dirname, 'answers');

export const callName = ({ method, path }: Endpoint) => `${method} ${path}`;

export const readAnswers = (): CannedAnswers =>
  Object.assign(
    {},
    ...readdirSync(ANSWERS_FOLDER)
      .filter(name => name.endsWith('.json'))
      .map(name =>
        JSON.parse(readFileSync(join(ANSWERS_FOLDER, name), 'utf8')),
      ),
  );
