import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  purchasePlan,
  restorePurchases,
} from '../../application/premium/premiumThunks';
import { showToast } from '../../components/Toast';

const SUCCESS_OUTCOMES = ['purchased', 'restored'];

/**
 * Runs a purchase or a restore. `runningRequest` is 'purchase', 'restore' or
 * null. `outcome` is that of the last request if it granted nothing, until
 * `activePlan` changes, as it does when a pending purchase is approved.
 */
export function useStoreRequest(activePlan) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [runningRequest, setRunningRequest] = useState(null);
  const [result, setResult] = useState(null);

  async function runRequest(name, thunk) {
    setResult(null);
    setRunningRequest(name);
    const outcome = await dispatch(thunk);
    setRunningRequest(null);

    const message = t(`premium.outcomes.${outcome}`);
    if (SUCCESS_OUTCOMES.includes(outcome)) {
      showToast({ message, tone: 'success' });
    } else {
      setResult({ outcome, activePlan });
      AccessibilityInfo.announceForAccessibility(message);
    }
  }

  return {
    runningRequest,
    outcome: result?.activePlan === activePlan ? result.outcome : null,
    startPurchase: plan => runRequest('purchase', purchasePlan(plan)),
    startRestore: () => runRequest('restore', restorePurchases()),
  };
}
