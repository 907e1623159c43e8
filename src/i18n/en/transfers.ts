import type * as italian from '../it/transfers';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
