import { millisecondsInMinute } from 'date-fns/constants';

import { toInstant } from '../../shared/time/instant';
import type { PinAttempts } from '../device/deviceSchema';

const FAILURES_PER_LOCKOUT = 5;

export const NO_PIN_ATTEMPTS: PinAttempts = { failureCount: 0, lockedUntil: null };

/** One minute for the first lockout, doubling with each further one. */
const getLockoutDurationMs = (failureCount: number): number =>
  millisecondsInMinute * 2 ** (Math.floor(failureCount / FAILURES_PER_LOCKOUT) - 1);

export const addFailure = (attempts: PinAttempts, nowMs: number): PinAttempts => {
  const failureCount = attempts.failureCount + 1;
  const isLocked = failureCount % FAILURES_PER_LOCKOUT === 0;
  const lockedUntil = isLocked ? toInstant(nowMs + getLockoutDurationMs(failureCount)) : null;
  return { failureCount, lockedUntil };
};

export const countRemainingAttempts = ({ failureCount }: PinAttempts): number =>
  FAILURES_PER_LOCKOUT - (failureCount % FAILURES_PER_LOCKOUT);

/**
 * Returns 0 when entry is allowed. A lockout that starts after `nowMs` is void: correcting a clock
 * that ran ahead would otherwise extend it by the size of the correction.
 */
export const getRemainingLockoutMs = (attempts: PinAttempts, nowMs: number): number => {
  const remainingMs = attempts.lockedUntil ? Date.parse(attempts.lockedUntil) - nowMs : 0;
  return remainingMs > getLockoutDurationMs(attempts.failureCount) ? 0 : Math.max(remainingMs, 0);
};
