import type { Area } from '../area';

export const proposals: Area = { routes: [] };
