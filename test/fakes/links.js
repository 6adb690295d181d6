export function createFakeLinks() {
  const state = { installedSchemes: [], openedUrls: [] };
  return {
    canOpenUrl: async url => state.installedSchemes.includes(url.split(':')[0]),
    async openUrl(url) {
      state.openedUrls.push(url);
    },

    state,
  };
}
