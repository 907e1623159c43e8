import { setImmediate as nextTurn } from 'node:timers/promises';

/** Answers all that is asked in one turn of the event loop with one read. Nothing is cached. */
export function batched<Key, Value>(
  readInOrder: (keys: Key[]) => Promise<Value[]>,
) {
  let gathering: { keys: Key[]; values: Promise<Value[]> } | undefined;

  function gather() {
    const keys: Key[] = [];
    const values = nextTurn().then(() => {
      gathering = undefined;
      return readInOrder(keys);
    });
    return { keys, values };
  }

  return async (key: Key): Promise<Awaited<Value>> => {
    const { keys, values } = (gathering ??= gather());
    const place = keys.push(key) - 1;
    return (await values)[place] as Awaited<Value>;
  };
}
