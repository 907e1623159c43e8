export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const later = (moment: Date, ms: number) =>
  new Date(moment.getTime() + ms);
