import { Platform } from 'react-native';

import { getApiUrl } from '../../src/adapters/apiUrl';

afterEach(() => jest.restoreAllMocks());

describe('a debug build', () => {
  it.each([
    ['ios', 'http://localhost:8080'],
    ['android', 'http://10.0.2.2:8080'],
  ])('defaults to the dev server on %s', (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(getApiUrl('')).toBe(expectedUrl);
  });

  it('accepts a configured HTTP address', () => {
    expect(getApiUrl('http://localhost:9000')).toBe('http://localhost:9000');
  });
});

describe('a release build', () => {
  beforeEach(() => {
    jest.replaceProperty(global, '__DEV__', false);
  });

  it('uses the configured address without its trailing slash', () => {
    expect(getApiUrl('https://api.invalid/v1/')).toBe('https://api.invalid/v1');
  });

  it.each(['', 'http://api.invalid', 'api.invalid'])('refuses "%s"', url => {
    expect(() => getApiUrl(url)).toThrow('expected an https:// URL');
  });
});
