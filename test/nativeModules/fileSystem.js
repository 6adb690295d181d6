/** The native side of react-native-fs, which exchanges contents as base64. */
export function createFileSystemModule() {
  const files = new Map();

  return {
    files,
    getConstants: () => ({
      CachesDirectoryPath: '/app/Caches',
      LibraryDirectoryPath: '/app/Library',
    }),
    mkdir: jest.fn(async () => {}),
    readFile: async path => files.get(path).toString('base64'),
    stat: async path => ({ size: files.get(path).length }),
    async writeFile(path, base64) {
      files.set(path, Buffer.from(base64, 'base64'));
    },
    async unlink(path) {
      files.delete(path);
    },
  };
}
