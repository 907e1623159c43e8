import type * as italian from '../it/taxes';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
