import type { World } from './world';

export function playTaxAgency(_world: World) {}
