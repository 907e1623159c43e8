/**
 * Starts steps of one transaction in order, without waiting between them, to save round trips.
 * All end before the earliest one's failure is thrown, so none can outlive the transaction.
 */
export async function together<Results extends unknown[]>(
  ...steps: { [Index in keyof Results]: () => Promise<Results[Index]> }
) {
  const begun = steps.map(async step => step());
  await Promise.allSettled(begun);
  return Promise.all(begun) as Promise<Results>;
}
