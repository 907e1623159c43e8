import type { Area } from '../area';

export const topUps: Area = { routes: [] };
