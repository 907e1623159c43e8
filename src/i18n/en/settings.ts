import type * as italian from '../it/settings';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
