import type { Area } from '../area';

export const investments: Area = { routes: [] };
