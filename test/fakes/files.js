export function createFakeFile(text) {
  const byteCount = new TextEncoder().encode(text).length;
  return { name: 'backup.json', byteCount, readText: async () => text };
}

export function createFakeFiles() {
  /** `pickedText` is the file that the picker returns; null cancels. */
  const state = { sharedFiles: [], pickedText: null };
  return {
    async shareJson(fileName, text) {
      state.sharedFiles.push({ fileName, text });
      return true;
    },
    async pickFile() {
      return state.pickedText === null
        ? null
        : createFakeFile(state.pickedText);
    },

    state,
  };
}
