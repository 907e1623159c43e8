import type * as italian from '../it/common';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
