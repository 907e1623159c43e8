import type * as italian from '../it/accounts';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
