import { createSlice } from '@reduxjs/toolkit';

import {
  createVerifiedEntitlement,
  INITIAL_ENTITLEMENT,
  recordFailedCheck,
} from '../../domain/premium/entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: INITIAL_ENTITLEMENT,
  reducers: {
    entitlementVerified: (state, { payload: { answer, nowMs } }) =>
      createVerifiedEntitlement(answer, nowMs),
    entitlementCheckFailed: (state, { payload: nowMs }) =>
      recordFailedCheck(state, nowMs),
  },
});

export const { entitlementCheckFailed, entitlementVerified } =
  entitlementSlice.actions;
export const selectEntitlement = entitlementSlice.selectSlice;
