import type { Area } from '../area';

export const slips: Area = { routes: [] };
