/**
 * An immutable collection of records, `{ [shardKey]: { [id]: record } }`.
 * The shard key is the last two digits of the id. An update copies only the
 * shards that it touches, so storage and caches detect changes by identity.
 */

export const EMPTY_TABLE = Object.freeze({});

export const SHARD_KEYS = Array.from({ length: 256 }, (_, index) =>
  index.toString(16).padStart(2, '0'),
);

// Time-ordered UUIDs from an imported file all share their first digits.
function getShardKey(id) {
  return id.slice(-2);
}

function copyShards(table, ids) {
  const copy = { ...table };
  for (const shardKey of new Set(ids.map(getShardKey))) {
    copy[shardKey] = { ...table[shardKey] };
  }
  return copy;
}

export function getRecord(table, id) {
  return table[getShardKey(id)]?.[id];
}

export function listRecords(table) {
  return Object.values(table).flatMap(shard => Object.values(shard));
}

export function putRecords(table, records) {
  if (records.length === 0) {
    return table;
  }
  const ids = records.map(record => record.id);
  const updatedTable = copyShards(table, ids);
  for (const record of records) {
    updatedTable[getShardKey(record.id)][record.id] = record;
  }
  return updatedTable;
}

export function removeRecords(table, ids) {
  if (ids.length === 0) {
    return table;
  }
  const updatedTable = copyShards(table, ids);
  for (const id of ids) {
    delete updatedTable[getShardKey(id)][id];
  }
  return updatedTable;
}

/**
 * Returns a function that lists the records of a table that satisfy
 * `predicate`. It scans each shard once, so `predicate` must depend on the
 * record alone.
 */
export function createRecordFilter(predicate) {
  const matchesByShard = new WeakMap();
  return table =>
    Object.values(table).flatMap(shard => {
      if (!matchesByShard.has(shard)) {
        matchesByShard.set(shard, Object.values(shard).filter(predicate));
      }
      return matchesByShard.get(shard);
    });
}
