import { PremiumBanner } from '../components/PremiumBanner';

/** Zonebell uses no ad network. Its only ad is its own banner for Premium. */
export function createAds() {
  return { showBanner: ({ onPress }) => <PremiumBanner onPress={onPress} /> };
}
