import type { DemoPart } from './demoPart';

export const content: DemoPart = {};
