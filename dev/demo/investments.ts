import type { DemoPart } from './demoPart';

export const investments: DemoPart = {};
