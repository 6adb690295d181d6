module.exports = api => {
  const apiUrl = api.cache.using(() => process.env.ZONEBELL_API_URL);
  if (api.env('production') && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `ZONEBELL_API_URL is ${apiUrl}, but a release build needs an https:// address`,
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['ZONEBELL_API_URL'] },
      ],
      'react-native-worklets/plugin',
    ],
  };
};
