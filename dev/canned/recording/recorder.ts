import type { Endpoint } from '../../../domain/api/endpoint';
import type { actAsCustomer } from '../../actAsCustomer';
import type { HttpClient } from '../../httpClient';
import type { Bank } from '../../startBank';
import { callName, type CannedAnswer, type CannedAnswers } from '../answers';

type Customer = ReturnType<typeof actAsCustomer>;

interface Terms {
  /** By default, the path's values. */
  when?: CannedAnswer['when'];
  after?: Endpoint;
  /** How much of a list to keep. */
  items?: number;
}

const EXTENSIONS: Record<string, string> = {
  'application/pdf': 'pdf',
  'text/csv': 'csv',
  'image/*': 'png',
};

const shortened = (body: { items?: unknown[] }, count: number) =>
  body.items
    ? { ...body, items: body.items.slice(0, count), nextCursor: undefined }
    : body;

/** Makes a customer's calls on a real bank, and keeps what it answered. */
export function createRecorder(bank: Bank, customer: Customer) {
  const answers: CannedAnswers = {};
  const files = new Map<string, Buffer>();

  const recordAs = ({ when, after, items = 3 }: Terms) =>
    (async (
      endpoint: Endpoint,
      input: { params?: CannedAnswer['when'] } = {},
    ) => {
      const reply: unknown = await customer.call(endpoint, input);
      const answer: CannedAnswer = {
        when: when ?? input.params,
        after: after && callName(after),
      };
      const count = (answers[callName(endpoint)] ??= []).push(answer);

      if (endpoint.produces) {
        const subject = endpoint.path.match(/(?<=\/)[a-z-]+/g)?.at(-1);
        answer.file = `${subject}-${count}.${EXTENSIONS[endpoint.produces]}`;
        files.set(answer.file, reply as Buffer);
      }
      if (endpoint.response) answer.body = shortened(reply as object, items);
      return answer.body;
    }) as HttpClient['call'];

  return { bank, customer, record: recordAs({}), recordAs, answers, files };
}

export type Recorder = ReturnType<typeof createRecorder>;

export function firstOf<Item>(items: Item[]) {
  if (!items[0]) throw new Error('The demo bank has nothing to record here');
  return items[0];
}
