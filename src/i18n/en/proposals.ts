import type * as italian from '../it/proposals';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
