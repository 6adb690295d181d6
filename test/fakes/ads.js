import { Pressable } from 'react-native';

export const FAKE_AD_LABEL = 'Test ad';

export function createFakeAds() {
  const state = { requestCount: 0 };
  return {
    showBanner({ onPress }) {
      state.requestCount += 1;
      return (
        <Pressable role="link" aria-label={FAKE_AD_LABEL} onPress={onPress} />
      );
    },

    state,
  };
}
