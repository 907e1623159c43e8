import { randomUUID } from 'node:crypto';
import type { Endpoint } from '../../../domain/api/endpoint';
import { epcTimestamp, verifyPayee } from '../../../domain/transfers/network';
import { areas } from '../../../server/areas';
import {
  httpClient,
  pathOf,
  type HttpClient,
  type LooseInput,
} from '../../httpClient';
import { accessSamples } from './access';
import { accountSamples } from './accounts';
import { billSamples } from './bills';
import { contentSamples } from './content';
import { investmentSamples } from './investments';
import { paymentSamples } from './payments';
import { productSamples } from './products';
import type { Scene } from './sample';
import { transferSamples } from './transfers';

const SAMPLES = [
  ...accessSamples,
  ...accountSamples,
  ...billSamples,
  ...contentSamples,
  ...investmentSamples,
  ...paymentSamples,
  ...productSamples,
  ...transferSamples,
];

const nameOf = ({ method, path }: Endpoint) => `${method} ${path}`;

const rightfulCaller = ({ access }: Endpoint, scene: Scene) =>
  access === 'public' ? httpClient(scene.url) : scene[access];

const headersFor = (endpoint: Endpoint, { clock }: Scene) => ({
  ...(endpoint.idempotent && { 'idempotency-key': randomUUID() }),
  ...(endpoint.consumes && { 'content-type': endpoint.consumes }),
  ...(endpoint === verifyPayee && {
    'x-request-id': randomUUID(),
    'x-request-timestamp': epcTimestamp(clock.now()),
  }),
});

/** Every route of the server, with a way to call it. One that needs input must have a sample. */
export const SAMPLE_CALLS = areas
  .flatMap(area => area.routes)
  .map(({ endpoint }) => {
    const name = nameOf(endpoint);
    const sample = SAMPLES.find(
      candidate => nameOf(candidate.endpoint) === name,
    );
    return {
      name,
      endpoint,
      prepare: async (scene: Scene): Promise<LooseInput> =>
        sample?.prepare(scene) ?? {},
      send: (
        scene: Scene,
        input: LooseInput,
        caller: Pick<HttpClient, 'send'> = rightfulCaller(endpoint, scene),
      ) =>
        caller.send(
          endpoint.method,
          pathOf(endpoint, input),
          input.body,
          headersFor(endpoint, scene),
        ),
    };
  });
