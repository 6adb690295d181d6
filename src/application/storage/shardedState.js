/**
 * The device storage format: the JSON value `root` holds the small slices, and
 * 256 values `shard:00` to `shard:ff` hold `{ [slice]: { [kind]: shard } }`.
 * Sharding keeps each value under Android's row limit and each write small.
 */
import { isPlainObject } from '@reduxjs/toolkit';

import { mapRecordKinds, RECORD_KINDS } from '../../domain/records/records';
import { SHARD_KEYS } from '../../domain/records/recordTable';
import { mapInTimeSlices } from '../timeSlicing';

/** The slices that consist of one record table for each record kind. */
export const SHARDED_SLICES = ['records', 'outbox', 'quarantine'];

const ROOT_KEY = 'root';
const TABLE_PATHS = SHARDED_SLICES.flatMap(slice =>
  RECORD_KINDS.map(kind => ({ slice, kind })),
);

function getStorageKey(shardKey) {
  return `shard:${shardKey}`;
}

function encodeRoot(state) {
  const entries = Object.entries(state).filter(
    ([slice]) => !SHARDED_SLICES.includes(slice),
  );
  return JSON.stringify(Object.fromEntries(entries));
}

function encodeShard(state, shardKey) {
  const entries = SHARDED_SLICES.map(slice => [
    slice,
    mapRecordKinds(kind => state[slice][kind][shardKey]),
  ]);
  return JSON.stringify(Object.fromEntries(entries));
}

function listChangedShardKeys(state, previousState) {
  return SHARD_KEYS.filter(shardKey =>
    TABLE_PATHS.some(
      ({ slice, kind }) =>
        state[slice][kind][shardKey] !== previousState[slice][kind][shardKey],
    ),
  );
}

function decodeValue(values, storageKey, requiredProperty) {
  const value = JSON.parse(values[storageKey]);
  if (!isPlainObject(value?.[requiredProperty])) {
    throw new Error(
      `stored value "${storageKey}" has no object "${requiredProperty}"`,
    );
  }
  return value;
}

/**
 * Returns the stored state, or undefined when nothing was ever stored. Rejects
 * when any value is unreadable, malformed or missing.
 */
export async function readState(keyValueStore) {
  const storageKeys = [ROOT_KEY, ...SHARD_KEYS.map(getStorageKey)];
  const values = await keyValueStore.getMany(storageKeys);
  if (storageKeys.every(storageKey => typeof values[storageKey] !== 'string')) {
    return undefined;
  }

  const state = decodeValue(values, ROOT_KEY, '_persist');
  for (const slice of SHARDED_SLICES) {
    state[slice] = mapRecordKinds(() => ({}));
  }
  for (const shardKey of SHARD_KEYS) {
    const shards = decodeValue(values, getStorageKey(shardKey), 'records');
    for (const { slice, kind } of TABLE_PATHS) {
      if (shards[slice][kind]) {
        state[slice][kind][shardKey] = shards[slice][kind];
      }
    }
  }
  return state;
}

/**
 * Writes the values that differ from `previousState` in one transaction, or all
 * values when `previousState` is undefined.
 */
export async function writeState(
  { device, keyValueStore },
  state,
  previousState,
) {
  const shardKeys = previousState
    ? listChangedShardKeys(state, previousState)
    : SHARD_KEYS;
  const entries = await mapInTimeSlices(device, shardKeys, shardKey => [
    getStorageKey(shardKey),
    encodeShard(state, shardKey),
  ]);
  const root = encodeRoot(state);
  if (!previousState || root !== encodeRoot(previousState)) {
    entries.push([ROOT_KEY, root]);
  }
  if (entries.length > 0) {
    await keyValueStore.setMany(Object.fromEntries(entries));
  }
}
