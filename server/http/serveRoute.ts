import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Endpoint } from '../../domain/api/endpoint';
import { audit } from '../audit';
import type { Services } from '../services';
import { callerOf } from './access';
import { Problem } from './Problem';
import type { FileAnswer, Route } from './route';
import { validate } from './validate';

const BODY_BYTES = 100_000;
// The back office uploads PDFs and pictures.
const BACKOFFICE_BODY_BYTES = 10_000_000;

function bodyParsers({ access, body, consumes, method }: Endpoint) {
  const limit = access === 'backoffice' ? BACKOFFICE_BODY_BYTES : BODY_BYTES;
  if (consumes) return [express.text({ limit, type: '*/xml' })];
  if (body) return [express.json({ limit })];
  return method === 'GET' ? [] : [express.raw({ limit, type: '*/*' })];
}

function readIdempotencyKey(request: Request) {
  const key = request.get('Idempotency-Key') ?? '';
  if (!/^[ -~]{1,200}$/.test(key)) throw new Problem('idempotencyKeyMissing');
  return key;
}

function readBody({ body, consumes }: Endpoint, request: Request): unknown {
  if (!body && !consumes) return undefined;
  if (request.body === undefined) throw new Problem('malformedRequest');
  return body ? validate(body, request.body) : request.body;
}

function readCall(endpoint: Endpoint, request: Request, response: Response) {
  const { session } = callerOf(response);
  return {
    // A path that cannot name anything is answered like one that names nothing.
    params: endpoint.params && readParams(endpoint.params, request),
    idempotencyKey: endpoint.idempotent && readIdempotencyKey(request),
    query:
      endpoint.query &&
      validate<unknown>(endpoint.query, withoutBlanks(request.query)),
    body: readBody(endpoint, request),
    customerId: session?.customerId,
    tokenHash: session?.tokenHash,
    request,
    response,
  };
}

function readParams(
  schema: NonNullable<Endpoint['params']>,
  request: Request,
): unknown {
  try {
    return validate(schema, request.params);
  } catch {
    throw new Problem('notFound');
  }
}

const withoutBlanks = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

async function sendFile(
  response: Response,
  mediaType: string,
  file: FileAnswer,
) {
  if (file.fileName) response.attachment(file.fileName);
  if (!response.get('Content-Type')) response.type(mediaType);
  if (file.content instanceof Readable) await pipeline(file.content, response);
  else response.send(file.content);
}

export function serveRoute(
  { endpoint, handle }: Route,
  services: Services,
): RequestHandler[] {
  const audited = endpoint.access === 'backoffice' && endpoint.method !== 'GET';

  const serve: RequestHandler = async (request, response) => {
    const answer = await handle(
      readCall(endpoint, request, response),
      services,
    );
    if (audited) {
      const made = (answer as { id?: string } | undefined)?.id;
      await audit(services.db, {
        at: services.clock.now(),
        action: `${endpoint.method} ${endpoint.path}`,
        subject: [...Object.values(request.params), made]
          .filter(Boolean)
          .join(' '),
      });
    }

    if (endpoint.produces)
      await sendFile(response, endpoint.produces, answer as FileAnswer);
    else if (endpoint.response)
      response.status(endpoint.status ?? 200).json(answer);
    else response.status(204).end();
  };

  return [...bodyParsers(endpoint), serve];
}
