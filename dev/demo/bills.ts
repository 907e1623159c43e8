import type { DemoPart } from './demoPart';

export const bills: DemoPart = {};
