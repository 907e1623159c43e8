import type * as italian from '../it/investments';

export const words: typeof italian.words = {};

export const errors: typeof italian.errors = {};
