import { Linking } from 'react-native';

import { createLinks } from '../../src/adapters/links';

it('reports an installed app', async () => {
  Linking.canOpenURL.mockResolvedValue(true);

  expect(await createLinks().canOpenUrl('waze://')).toBe(true);
});

it('treats a rejected query as an app that is not installed', async () => {
  Linking.canOpenURL.mockRejectedValue(new Error('undeclared scheme'));

  expect(await createLinks().canOpenUrl('unknown://')).toBe(false);
});

it('rejects when a URL cannot be opened', async () => {
  Linking.openURL.mockRejectedValue(new Error('no handler'));

  await expect(createLinks().openUrl('waze://')).rejects.toThrow('no handler');
});
