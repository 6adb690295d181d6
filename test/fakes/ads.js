export function createFakeAds() {
  return { showBanner: () => null };
}
