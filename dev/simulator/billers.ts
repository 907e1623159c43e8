import type { World } from './world';

export function playBillers(_world: World) {}
