import type { DemoPart } from './demoPart';

export const products: DemoPart = {};
