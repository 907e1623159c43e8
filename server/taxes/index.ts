import type { Area } from '../area';

export const taxes: Area = { routes: [] };
