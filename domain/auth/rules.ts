import { HOUR_MS, MINUTE_MS } from '../calendar/days';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const TRIES_PER_CHALLENGE = 3;
export const CODES_PER_CHALLENGE = 5;

export const FAILURES_BEFORE_LOCK = 5;
export const LOCK_MS = 30 * MINUTE_MS;

export const IDLE_LIMIT_MS = 5 * MINUTE_MS;
export const SESSION_LIMIT_MS = HOUR_MS;

export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 128;
