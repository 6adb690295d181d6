function getItemKey({ service, cloudSync }) {
  return `${service}:${cloudSync}`;
}

/** The native side of react-native-keychain. */
export function createKeychainModule() {
  const items = new Map();

  return {
    getGenericPasswordForOptions: jest.fn(
      async options => items.get(getItemKey(options)) ?? false,
    ),
    setGenericPasswordForOptions: jest.fn(
      async (options, username, password) => {
        items.set(getItemKey(options), { username, password });
        return { service: options.service };
      },
    ),
  };
}
