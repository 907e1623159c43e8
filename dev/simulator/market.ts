import type { World } from './world';

export function playMarket(_world: World) {}
