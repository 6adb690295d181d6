// TODO: show the Premium banner.
export function createAds() {
  return { showBanner: () => null };
}
