import type { DemoPart } from './demoPart';

export const topUps: DemoPart = {};
