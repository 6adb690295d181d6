import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { checkEntitlement } from '../../application/premium/premiumThunks';
import { useServices } from '../../hooks/useServices';

const LOADING = { loadStatus: 'loading', storePlans: [] };

/** Loads the store's prices. `loadStatus` is 'loading', 'ready' or 'failed'. */
export function useStorePlans() {
  const dispatch = useDispatch();
  const { billing } = useServices();
  const [result, setResult] = useState(LOADING);

  const loadPlans = useCallback(async () => {
    setResult(LOADING);
    // An owner whose connection has returned must not be offered a plan.
    dispatch(checkEntitlement());
    try {
      setResult({ loadStatus: 'ready', storePlans: await billing.getPlans() });
    } catch {
      setResult({ loadStatus: 'failed', storePlans: [] });
    }
  }, [billing, dispatch]);

  useEffect(() => {
    loadPlans();
  }, [loadPlans]);

  return { ...result, loadPlans };
}
