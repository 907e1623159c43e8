import type { Day } from './days';

/** A day as both languages write it on paper, "31/01/2027". */
export const numericDay = (day: Day) => day.split('-').reverse().join('/');
