import { convertSchema } from '@sodaru/yup-to-json-schema';
import { join } from 'node:path';
import { stringify } from 'yaml';
import type { Endpoint } from '../domain/api/endpoint';
import { problemSchema } from '../domain/api/problem';
import type { AnySchema } from '../domain/api/yup';
import { KIND_RULES } from '../domain/payments/kinds';
import { version } from '../package.json';
import { areas } from '../server/areas';

export const OPENAPI_FILE = join(__dirname, '../docs/openapi.yaml');

interface JsonSchema {
  type?: string | string[];
  enum?: unknown[];
  default?: unknown;
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  required?: string[];
}

/** The converter leaves null out of a nullable enum, and reports yup's empty defaults. */
function mend(schema: JsonSchema) {
  if (schema.type?.length === 0) delete schema.type;
  if (schema.type?.includes('null')) schema.enum?.push(null);
  if (schema.properties) delete schema.default;
  Object.values(schema.properties ?? {}).forEach(mend);
  if (schema.items) mend(schema.items);
  return schema;
}

export const toJsonSchema = (schema: AnySchema) =>
  mend(convertSchema(schema) as JsonSchema);

function parametersOf(place: 'path' | 'query', schema?: AnySchema) {
  const { properties = {}, required = [] } = schema ? toJsonSchema(schema) : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

const IDEMPOTENCY_KEY = { $ref: '#/components/parameters/IdempotencyKey' };

const contentOf = (schema?: AnySchema, mediaType?: string) =>
  schema
    ? { 'application/json': { schema: toJsonSchema(schema) } }
    : mediaType && { [mediaType]: {} };

function describeCall(endpoint: Endpoint) {
  const request = contentOf(endpoint.body, endpoint.consumes);
  const answer = contentOf(endpoint.response, endpoint.produces);
  const parameters = [
    ...parametersOf('path', endpoint.params),
    ...parametersOf('query', endpoint.query),
    ...(endpoint.idempotent ? [IDEMPOTENCY_KEY] : []),
  ];
  return {
    summary: endpoint.summary,
    tags: [endpoint.access],
    security: endpoint.access === 'public' ? [] : [{ [endpoint.access]: [] }],
    parameters: parameters.length ? parameters : undefined,
    requestBody: request && { required: true, content: request },
    responses: {
      [answer ? (endpoint.status ?? 200) : 204]: {
        description: 'Done',
        content: answer,
      },
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

const bearer = (description: string) => ({
  type: 'http',
  scheme: 'bearer',
  description,
});

const components = () => ({
  securitySchemes: {
    customer: bearer('The access token from /v1/auth/verify'),
    backoffice: bearer('BACKOFFICE_KEY'),
    network: bearer('NETWORK_KEY'),
  },
  parameters: {
    IdempotencyKey: {
      name: 'Idempotency-Key',
      in: 'header',
      required: true,
      schema: { type: 'string', maxLength: 200 },
    },
  },
  responses: {
    Problem: {
      description: 'Refused or failed',
      content: {
        'application/problem+json': { schema: toJsonSchema(problemSchema) },
      },
    },
  },
  schemas: Object.fromEntries(
    Object.entries(KIND_RULES).map(([kind, rules]) => [
      `${kind}Payload`,
      toJsonSchema(rules.payloadSchema as AnySchema),
    ]),
  ),
});

/** Makes equal schemas one object, which YAML then writes once and refers to. */
function shareRepeats(document: object): unknown {
  const seen = new Map<string, unknown>();
  return JSON.parse(
    JSON.stringify(document),
    (_key, value: JsonSchema | null) => {
      if (!value?.properties) return value;
      const text = JSON.stringify(value);
      if (!seen.has(text)) seen.set(text, value);
      return seen.get(text);
    },
  );
}

/** The OpenAPI description of every route, from the schemas that the routes themselves use. */
export function describeApi() {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const { endpoint } of areas.flatMap(area => area.routes)) {
    const calls = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    calls[endpoint.method.toLowerCase()] = describeCall(endpoint);
  }
  const description =
    "Money is integer cents. An operation's payload follows the schema named after its kind.";
  const document = {
    openapi: '3.1.0',
    info: { title: 'Limpida', version, description },
    paths,
    components: components(),
  };
  return `# Written by \`npm run openapi\`.\n${stringify(shareRepeats(document))}`;
}
