import type * as italian from '../it/products';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
