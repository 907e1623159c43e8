import type * as italian from '../it/topUps';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
