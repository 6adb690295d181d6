import { createElement } from 'react';

export const FAKE_AD_LABEL = 'Test ad';

export function createFakeAds() {
  const state = { requestCount: 0 };
  return {
    showBanner({ onPress }) {
      state.requestCount += 1;
      // A host element, since benchmarks load the fakes without React Native.
      return createElement('View', {
        accessible: true,
        role: 'link',
        'aria-label': FAKE_AD_LABEL,
        onPress,
      });
    },

    state,
  };
}
