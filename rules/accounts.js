import {MINUTE_MS} from './dates.js';

export const CODE_DIGITS = 6;
export const CODE_LIFE_MS = 5 * MINUTE_MS;
export const RESEND_WAIT_MS = MINUTE_MS;
export const FAILURES_TO_LOCK = 5;
export const LOCK_MS = 15 * MINUTE_MS;
export const SESSION_IDLE_MS = 30 * MINUTE_MS;
export const PASSWORD_LENGTH = {min: 10, max: 128};
