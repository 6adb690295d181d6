import {
  encodeSyncKey,
  formatSyncKey,
  keyEntrySchema,
} from '../../../src/domain/sync/syncKey';

const SYNC_KEY = '0123456789ABCDEFGHJKMNPQRW';

describe('encodeSyncKey', () => {
  it.each([
    [0x00, '00000000000000000000000000'],
    [0xff, 'ZZZZZZZZZZZZZZZZZZZZZZZZZW'],
  ])('encodes 16 bytes of value %d as 26 characters', (byte, expectedKey) => {
    expect(encodeSyncKey(new Uint8Array(16).fill(byte))).toBe(expectedKey);
  });

  it('gives each of the 128 bits an effect', () => {
    const keys = Array.from({ length: 128 }, (_, bitIndex) => {
      const bytes = new Uint8Array(16);
      bytes[Math.floor(bitIndex / 8)] = 2 ** (bitIndex % 8);
      return encodeSyncKey(bytes);
    });

    expect(new Set(keys).size).toBe(128);
  });
});

describe('keyEntrySchema', () => {
  it.each([
    ['the copied form', formatSyncKey(SYNC_KEY)],
    ['lower case and white space', ' 01234 56789 abcdefghjkmnpqrw\n'],
    ['O for 0 and l for 1', 'Ol23456789ABCDEFGHJKMNPQRW'],
    [
      'full-width characters and an en dash',
      '０１２３–456789ＡBCDEFGHJKMNPQRW',
    ],
  ])('accepts %s', (description, syncKey) => {
    expect(keyEntrySchema.validate({ syncKey })).toEqual({
      value: { syncKey: SYNC_KEY },
    });
  });

  it.each([
    ['empty text', ''],
    ['25 characters', SYNC_KEY.slice(1)],
    ['27 characters', `${SYNC_KEY}0`],
    ['a character outside the alphabet', `U${SYNC_KEY.slice(1)}`],
  ])('refuses %s', (description, syncKey) => {
    expect(keyEntrySchema.validate({ syncKey }).error).toBeDefined();
  });
});
