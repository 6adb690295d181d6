import { createSlice } from '@reduxjs/toolkit';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    plan: 'none',
    active: false,
    expiresAt: null,
    checkedAt: null,
  },
  reducers: {},
});
