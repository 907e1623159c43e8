import type { Endpoint, InputOf } from '../../../domain/api/endpoint';
import { romeDay } from '../../../domain/calendar/days';
import type { Clock } from '../../../server/clock';
import type { HttpClient, LooseInput } from '../../httpClient';
import type { Simulator } from '../../simulator/startSimulator';
import type { TestCustomer } from '../newCustomer';

export interface Scene {
  url: string;
  backoffice: HttpClient;
  network: HttpClient;
  simulator: Simulator;
  clock: Clock;
  customer: TestCustomer;
}

export interface Sample {
  endpoint: Endpoint;
  prepare(scene: Scene): Promise<LooseInput> | LooseInput;
}

type Input<E extends Endpoint> = Omit<InputOf<E>, 'idempotencyKey'> &
  LooseInput;

/** `prepare` makes ready whatever the call needs, and gives an input with which it succeeds once. */
export const sample = <E extends Endpoint>(
  endpoint: E,
  prepare: (scene: Scene) => Promise<NoInfer<Input<E>>> | NoInfer<Input<E>>,
): Sample => ({ endpoint, prepare });

/** For calls whose only input is the id of one thing. */
export const byId = (
  make: (scene: Scene) => Promise<{ id: string }>,
  ...endpoints: Endpoint[]
) =>
  endpoints.map(endpoint =>
    sample(endpoint, async scene => ({ params: idOf(await make(scene)) })),
  );

export const idOf = ({ id }: { id: string }) => ({ id });

export const todayOf = ({ clock }: Scene) => romeDay(clock.now());

export function firstOf<Item>([item]: Item[]) {
  if (!item) throw new Error('The list is empty');
  return item;
}

let serial = 60_000_000;

/** Eight digits that no earlier sample used. */
export const newNumber = () => String(++serial);
