import type * as italian from '../it/collections';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
