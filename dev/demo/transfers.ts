import type { DemoPart } from './demoPart';

export const transfers: DemoPart = {};
