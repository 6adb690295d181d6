// Caches offsets, because an Intl call is too slow to make per conversion. Time
// is divided into equal blocks, and each block is read once per zone.
import { memoize } from '../memoize';
import { DAY_MS, MINUTE_MS } from './calendar';
import { findOffsetSource } from './zoneOffsetSource';

// Shorter than the interval between any two transitions of a zone in tzdata
// (6 days 23 hours), so that a block contains at most one transition.
export const BLOCK_MS = 6 * DAY_MS;

/** Binary search for the first minute whose offset differs from `startMs`'s. */
function locateTransition(readOffset, startMs, endMs) {
  const startOffsetMin = readOffset(startMs);
  let lowMinute = startMs / MINUTE_MS;
  let highMinute = endMs / MINUTE_MS;
  while (highMinute - lowMinute > 1) {
    const middleMinute = Math.floor((lowMinute + highMinute) / 2);
    if (readOffset(middleMinute * MINUTE_MS) === startOffsetMin) {
      lowMinute = middleMinute;
    } else {
      highMinute = middleMinute;
    }
  }
  return highMinute * MINUTE_MS;
}

/** `transitionMs` is Infinity in a block without a transition. */
function readBlock(readOffset, blockIndex) {
  const startMs = blockIndex * BLOCK_MS;
  const endMs = startMs + BLOCK_MS;
  const startOffsetMin = readOffset(startMs);
  const endOffsetMin = readOffset(endMs);
  const transitionMs =
    startOffsetMin === endOffsetMin
      ? Infinity
      : locateTransition(readOffset, startMs, endMs);
  return { startOffsetMin, endOffsetMin, transitionMs };
}

/** Returns the cached function from a block index to that block of `tz`. */
const getBlockLookup = memoize(tz => {
  const source = findOffsetSource(tz);
  if (!source) {
    throw new RangeError(`Unsupported time zone: tz=${JSON.stringify(tz)}`);
  }
  // Adjacent blocks share a boundary.
  const readOffset = memoize(source);
  return memoize(blockIndex => readBlock(readOffset, blockIndex));
});

/**
 * Returns the minutes that `tz` is ahead of UTC at `instantMs`.
 *
 * @throws {RangeError} When `tz` is not a supported zone.
 */
export function getOffsetMinutes(tz, instantMs) {
  const getBlock = getBlockLookup(tz);
  const block = getBlock(Math.floor(instantMs / BLOCK_MS));
  return instantMs < block.transitionMs
    ? block.startOffsetMin
    : block.endOffsetMin;
}

/**
 * Returns the first instant after `fromMs`, up to and including `toMs`, at
 * which the offset of `tz` changes, or null. Both bounds must be finite.
 */
export function findTransition(tz, fromMs, toMs) {
  const getBlock = getBlockLookup(tz);
  for (
    let index = Math.floor(fromMs / BLOCK_MS);
    index * BLOCK_MS < toMs;
    index++
  ) {
    const { transitionMs } = getBlock(index);
    if (transitionMs > fromMs && transitionMs <= toMs) {
      return transitionMs;
    }
  }
  return null;
}
