import type { World } from './world';

export function playPhoneOperators(_world: World) {}
