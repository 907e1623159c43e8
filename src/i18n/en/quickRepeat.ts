import type * as italian from '../it/quickRepeat';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
