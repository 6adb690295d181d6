export function createFakeSharing() {
  const state = { copiedText: null, sharedText: null };
  return {
    async copyText(text) {
      state.copiedText = text;
    },
    async shareText(text) {
      state.sharedText = text;
    },

    state,
  };
}
