import type { Area } from '../area';

export const signatures: Area = { routes: [] };
