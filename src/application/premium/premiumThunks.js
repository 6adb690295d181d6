import {
  entitlementCheckFailed,
  entitlementVerified,
  selectEntitlement,
} from './entitlementSlice';

/** `answer` is the store's `{ plan, active, expiresAt }`. */
function saveEntitlement(answer) {
  return async (dispatch, getState, { clock, persistence }) => {
    dispatch(entitlementVerified({ answer, nowMs: clock.getNowMs() }));
    await persistence.flush();
  };
}

/** Resolves to null when the store is unreachable. */
function fetchEntitlement(billing) {
  return billing.getEntitlement().catch(() => null);
}

/** Never rejects. */
export function checkEntitlement() {
  return async (dispatch, getState, { billing, clock, persistence }) => {
    const planAtRequest = selectEntitlement(getState()).plan;
    const answer = await fetchEntitlement(billing);
    // A purchase that completed during the request is newer than its answer.
    if (selectEntitlement(getState()).plan !== planAtRequest) {
      return;
    }
    if (answer) {
      await dispatch(saveEntitlement(answer));
    } else {
      dispatch(entitlementCheckFailed(clock.getNowMs()));
      await persistence.flush();
    }
  };
}

/**
 * Resolves to 'purchased', 'pending', 'cancelled' or 'purchaseFailed'. Only
 * 'purchased' changes the entitlement.
 */
export function purchasePlan(plan) {
  return async (dispatch, getState, { billing }) => {
    const outcome = await billing.purchase(plan).catch(() => 'purchaseFailed');
    if (outcome === 'purchased') {
      // The purchase counts even if this query fails or does not list it yet.
      const answer = await fetchEntitlement(billing);
      const expiresAt = answer?.plan === plan ? answer.expiresAt : null;
      await dispatch(saveEntitlement({ plan, active: true, expiresAt }));
    }
    return outcome;
  };
}

/** Resolves to 'restored', 'nothingToRestore' or 'restoreFailed'. */
export function restorePurchases() {
  return async (dispatch, getState, { billing }) => {
    const answer = await billing.restore().catch(() => null);
    if (!answer) {
      return 'restoreFailed';
    }
    await dispatch(saveEntitlement(answer));
    return answer.active ? 'restored' : 'nothingToRestore';
  };
}
