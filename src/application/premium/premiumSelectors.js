import { getEntitlementStatus } from '../../domain/premium/entitlement';
import { convertUtcToWallDate } from '../../domain/time/zones';
import { selectTimeContext } from '../selectors';
import { selectEntitlement } from './entitlementSlice';

export function selectEntitlementStatus(state) {
  return getEntitlementStatus(selectEntitlement(state));
}

/** The plan that currently removes ads, or 'none'. */
export function selectActivePlan(state) {
  return selectEntitlementStatus(state) === 'active'
    ? selectEntitlement(state).plan
    : 'none';
}

/** False before the first check: a new installation may belong to an owner. */
export function selectAreAdsAllowed(state) {
  return ['inactive', 'unverified'].includes(selectEntitlementStatus(state));
}

/**
 * The local date on which the paid period ends. Null when the store reports
 * none, and during a billing grace period, when that date has passed.
 */
export function selectPeriodEndDate(state) {
  const { expiresAt } = selectEntitlement(state);
  const { nowMs, deviceZone } = selectTimeContext(state);
  return expiresAt && Date.parse(expiresAt) > nowMs
    ? convertUtcToWallDate(Date.parse(expiresAt), deviceZone)
    : null;
}
