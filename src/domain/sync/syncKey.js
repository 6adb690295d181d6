/** A sync key is 128 random bits as 26 Crockford base32 characters. */
import Joi from 'joi';
import { v5 as createUuidV5 } from 'uuid';

export const SYNC_KEY_BYTE_COUNT = 16;

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const KEY_LENGTH = 26;
const BITS_PER_CHARACTER = 5;
const KEY_PATTERN = new RegExp(`^[${ALPHABET}]{${KEY_LENGTH}}$`);
const GROUPS_PATTERN = /^(.{4})(.{4})(.{5})(.{4})(.{4})(.{5})$/;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;
const FINGERPRINT_NAMESPACE = '0b7d6a52-3c1e-4f0a-8e44-9a2f5d1c7b63';

/** @param {Uint8Array} randomBytes SYNC_KEY_BYTE_COUNT bytes. */
export function encodeSyncKey(randomBytes) {
  return Array.from(randomBytes, byte => byte.toString(2).padStart(8, '0'))
    .join('')
    .padEnd(KEY_LENGTH * BITS_PER_CHARACTER, '0')
    .replace(/.{5}/g, bits => ALPHABET[parseInt(bits, 2)]);
}

// NFKC converts the full-width characters of CJK keyboards. Crockford base32
// reads I and L as 1, and O as 0.
function normalizeSyncKey(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATOR_PATTERN, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
}

/** Converts a typed or pasted key to its canonical form. */
export const keyEntrySchema = Joi.object({
  syncKey: Joi.string().custom(normalizeSyncKey).pattern(KEY_PATTERN),
});

/** Six hyphenated groups, with `middleSeparator` after the third. */
export function formatSyncKey(syncKey, middleSeparator = '-') {
  return syncKey.replace(GROUPS_PATTERN, `$1-$2-$3${middleSeparator}$4-$5-$6`);
}

/**
 * A one-way hash that identifies `syncKey` in the device storage, which is
 * unencrypted and part of the system backup.
 */
export function getKeyFingerprint(syncKey) {
  return createUuidV5(syncKey, FINGERPRINT_NAMESPACE);
}
