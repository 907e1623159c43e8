import type * as italian from '../it/auth';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
