import type * as italian from '../it/slips';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
