import type * as italian from '../it/content';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
