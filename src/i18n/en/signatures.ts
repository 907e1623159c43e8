import type * as italian from '../it/signatures';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
