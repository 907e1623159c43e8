import type { Area } from '../area';

export const quickRepeat: Area = { routes: [] };
