import { Platform } from 'react-native';

const DEV_SERVER_PORT = 8080;

function getDevServerUrl() {
  // The Android emulator reaches its host's loopback interface at 10.0.2.2.
  const host = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';
  return `http://${host}:${DEV_SERVER_PORT}`;
}

/**
 * The server's address, without a trailing slash. Babel inlines
 * ZONEBELL_API_URL when it builds the bundle.
 */
export function getApiUrl(configuredUrl = process.env.ZONEBELL_API_URL) {
  if (!__DEV__ && !configuredUrl?.startsWith('https://')) {
    throw new Error(
      `ZONEBELL_API_URL is "${configuredUrl}", expected an https:// URL in a release build`,
    );
  }
  return configuredUrl ? configuredUrl.replace(/\/+$/, '') : getDevServerUrl();
}
