import type { Area } from '../area';

export const products: Area = { routes: [] };
