import type { Area } from '../area';

export const transfers: Area = { routes: [] };
