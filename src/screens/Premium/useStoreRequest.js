import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  purchasePlan,
  restorePurchases,
} from '../../application/premium/premiumThunks';

/**
 * Runs a purchase or a restore. `runningRequest` is 'purchase', 'restore' or
 * null. `outcome` is that of the last request; a pending purchase becomes
 * 'purchased' once its plan is `activePlan`.
 */
export function useStoreRequest(activePlan) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [runningRequest, setRunningRequest] = useState(null);
  const [result, setResult] = useState(null);

  async function runRequest(name, thunk, plan) {
    setResult(null);
    setRunningRequest(name);
    const outcome = await dispatch(thunk);
    setRunningRequest(null);
    setResult({ outcome, plan });
    AccessibilityInfo.announceForAccessibility(
      t(`premium.outcomes.${outcome}`),
    );
  }

  return {
    runningRequest,
    outcome: result?.plan === activePlan ? 'purchased' : result?.outcome,
    startPurchase: plan => runRequest('purchase', purchasePlan(plan), plan),
    startRestore: () => runRequest('restore', restorePurchases()),
  };
}
