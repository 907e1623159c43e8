import type * as italian from '../it/home';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
