/** A clock that runs as the real one does, and can be moved. */
export function createTestClock(start?: string) {
  let offsetMs = start ? Date.parse(start) - Date.now() : 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance: (ms: number) => void (offsetMs += ms),
    set: (moment: string | Date) =>
      void (offsetMs = new Date(moment).getTime() - Date.now()),
  };
}
