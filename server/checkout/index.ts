import type { Area } from '../area';

export const checkout: Area = { routes: [] };
