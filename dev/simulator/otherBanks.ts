import type { World } from './world';

export function playOtherBanks(_world: World) {}
