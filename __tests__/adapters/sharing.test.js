import { startProcess } from '../../test/nativeModules/startProcess';

let sharing;
let clipboardModule;

beforeEach(() => {
  clipboardModule = startProcess('android').nativeModules.RNCClipboard;
  sharing = require('../../src/adapters/sharing').createSharing();
});

it('copies text to the clipboard', async () => {
  await sharing.copyText('KEY');

  expect(clipboardModule.setString).toHaveBeenCalledWith('KEY');
});

it('opens the share sheet with the text', async () => {
  const { Share } = require('react-native');
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('KEY');

  expect(Share.share).toHaveBeenCalledWith({ message: 'KEY' });
});
