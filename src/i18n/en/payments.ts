import type * as italian from '../it/payments';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
