import { formatInstant } from '../records/records';
import { DAY_MS } from '../time/calendar';

/** How long the store's last answer holds while the store is unreachable. */
export const OFFLINE_VALIDITY_DAYS = 7;

export const INITIAL_ENTITLEMENT = {
  /** @type {'none' | 'monthly' | 'yearly' | 'lifetime'} */
  plan: 'none',
  active: false,
  expiresAt: null,
  /** When the store last answered. */
  checkedAt: null,
  /** When the latest check failed, or null if it succeeded. */
  failedAt: null,
  /** The time from `checkedAt` to `failedAt`, without backward clock changes. */
  unverifiedMs: 0,
};

/** The entitlement after the store has answered at `nowMs`. */
export function createVerifiedEntitlement({ plan, active, expiresAt }, nowMs) {
  const checkedAt = formatInstant(nowMs);
  return { ...INITIAL_ENTITLEMENT, plan, active, expiresAt, checkedAt };
}

/**
 * The entitlement after a check has failed at `nowMs`. Only forward movement of
 * the clock counts, so setting it back never reduces `unverifiedMs`.
 */
export function recordFailedCheck(entitlement, nowMs) {
  const previousCheck = entitlement.failedAt ?? entitlement.checkedAt;
  const elapsedMs = previousCheck ? nowMs - Date.parse(previousCheck) : 0;
  return {
    ...entitlement,
    failedAt: formatInstant(nowMs),
    unverifiedMs: entitlement.unverifiedMs + Math.max(elapsedMs, 0),
  };
}

/**
 * Only a failed check makes an active entitlement 'unverified', so an owner who
 * returns after a month stays 'active' while the store answers.
 *
 * @returns {'unknown' | 'inactive' | 'active' | 'unverified'} 'unknown' until
 *   the first check of this installation has succeeded or failed.
 */
export function getEntitlementStatus(entitlement) {
  const { active, checkedAt, failedAt, unverifiedMs } = entitlement;
  if (!active) {
    return checkedAt || failedAt ? 'inactive' : 'unknown';
  }
  return unverifiedMs > OFFLINE_VALIDITY_DAYS * DAY_MS
    ? 'unverified'
    : 'active';
}
