import { PLATFORMS, startProcess } from '../../test/nativeModules/startProcess';

const TEXT = '{"title":"東京"}';

describe.each(PLATFORMS)('on %s', platform => {
  let files;
  let fileSystem;
  let picker;
  let share;

  beforeEach(() => {
    ({
      ReactNativeFs: fileSystem,
      RNDocumentPicker: picker,
      RNShare: share,
    } = startProcess(platform).nativeModules);
    files = require('../../src/adapters/files').createFiles();
  });

  describe('shareJson', () => {
    it('writes the text to the cache directory as UTF-8', async () => {
      await files.shareJson('backup.json', TEXT);

      expect(fileSystem.files.get('/app/Caches/backup.json').toString()).toBe(
        TEXT,
      );
    });

    it('shares the file by URL', async () => {
      await files.shareJson('backup.json', TEXT);

      // The library passes `url` to iOS as a list.
      const [{ url, urls = [url] }] = share.open.mock.lastCall;
      expect(urls).toEqual(['file:///app/Caches/backup.json']);
    });

    it.each([true, false])('resolves to the sheet result %s', async success => {
      share.open.mockResolvedValue({ success });

      expect(await files.shareJson('backup.json', TEXT)).toBe(success);
    });
  });

  describe('pickFile', () => {
    function pickDocument(overrides) {
      picker.pick.mockResolvedValue([
        { uri: 'content://7', name: 'backup.json', size: 18, ...overrides },
      ]);
      picker.keepLocalCopy.mockImplementation(async () => {
        fileSystem.files.set('/app data/import.json', Buffer.from(TEXT));
        return [
          { status: 'success', localUri: 'file:///app%20data/import.json' },
        ];
      });
      return files.pickFile();
    }

    it('reports name and size without copying the file', async () => {
      const file = await pickDocument();

      expect(file).toMatchObject({ name: 'backup.json', byteCount: 18 });
      expect(picker.keepLocalCopy).not.toHaveBeenCalled();
    });

    it('measures a file whose provider reports no size', async () => {
      const file = await pickDocument({ size: null });

      expect(file.byteCount).toBe(18);
    });

    it('reads the text from a percent-encoded local copy', async () => {
      const file = await pickDocument();

      expect(await file.readText()).toBe(TEXT);
    });

    it('deletes the local copy after reading', async () => {
      const file = await pickDocument();

      await file.readText();

      expect(fileSystem.files.size).toBe(0);
    });

    it('rejects the read when the copy fails', async () => {
      const file = await pickDocument();
      picker.keepLocalCopy.mockResolvedValue([
        { status: 'error', copyError: 'ENOSPC' },
      ]);

      await expect(file.readText()).rejects.toThrow('ENOSPC');
    });

    it('resolves to null when the picker is cancelled', async () => {
      picker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

      expect(await files.pickFile()).toBeNull();
    });

    it('rejects when the picker fails', async () => {
      picker.pick.mockRejectedValue(new Error('no activity'));

      await expect(files.pickFile()).rejects.toThrow('no activity');
    });
  });
});
