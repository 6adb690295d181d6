// Finds the entries of the generated search index that match a search term.
import Fuse from 'fuse.js';
import { memoize } from '../memoize';

/**
 * @typedef {object} Entry
 * @property {string} terms Search terms with a '|' around each, so that one
 *   substring test finds a whole term or a prefix.
 * @property {string[]} zoneIds Most populous zone first.
 * @property {number} weight Base-10 logarithm of a population.
 * @property {string} label A place other than the zone's own city, or ''.
 * @property {string} language The only language that uses the terms, or ''.
 *
 * @typedef {{ entry: Entry, score: number }} Match
 */

// Scores add to `weight`, so one point equals ten times the population.
const EXACT_SCORE = 3;
const FIRST_WORD_SCORE = 0.5;
const PREFIX_SCORE = 0;
const LATER_WORD_SCORE = -1.5;
const FUZZY_ERROR_SCORE = -15;

const CJK_PATTERN = /^[\u3040-\ud7af]/;
const MIN_LATER_WORD_LENGTH = 3;
const MAX_QUALIFIER_WORD_COUNT = 2;

const MIN_FUZZY_TERM_LENGTH = 3;
const MAX_FUZZY_TERM_LENGTH = 20;
const MAX_FUZZY_CANDIDATE_COUNT = 120;
const FUSE_OPTIONS = {
  includeScore: true,
  ignoreFieldNorm: true,
  threshold: 0.35,
  distance: 10,
};

/** Every array of the index is ordered by descending population. */
export function loadIndex() {
  return require('../../generated/zoneSearchIndex.json');
}

export function listZonesByPopulation() {
  return loadIndex().zoneIds;
}

const getEntry = memoize(entryIndex => {
  const { zoneIds, terms, weights, zoneIndexes, labels, languages } =
    loadIndex();
  return {
    terms: terms[entryIndex],
    zoneIds: zoneIndexes[entryIndex].map(zoneIndex => zoneIds[zoneIndex]),
    weight: weights[entryIndex],
    label: labels[entryIndex],
    language: languages[entryIndex],
  };
});

/** Returns the `limit` highest-weighted entries whose terms contain `text`. */
function scanEntries(text, limit = Infinity) {
  const { terms } = loadIndex();
  const entries = [];
  for (let index = 0; index < terms.length && entries.length < limit; index++) {
    if (terms[index].includes(text)) {
      entries.push(getEntry(index));
    }
  }
  return entries;
}

function findTermWithPrefix(entry, prefix) {
  return entry.terms.split('|').find(term => term.startsWith(prefix));
}

/**
 * Returns null when `term` occurs only inside a word, except in CJK, which has
 * no word breaks. A translation matches only at its start, or 'est' would find
 * every "hora estándar".
 */
function scorePosition({ terms, language }, term) {
  if (!terms.includes(`|${term}`)) {
    const startsWord = terms.includes(` ${term}`) || CJK_PATTERN.test(term);
    return startsWord && language === '' ? LATER_WORD_SCORE : null;
  }
  if (terms.includes(`|${term}|`)) {
    return EXACT_SCORE;
  }
  return terms.includes(`|${term} `) ? FIRST_WORD_SCORE : PREFIX_SCORE;
}

function matchWordPrefix(term) {
  const matchesLaterWords =
    term.length >= MIN_LATER_WORD_LENGTH || CJK_PATTERN.test(term);
  const matches = [];
  scanEntries(matchesLaterWords ? term : `|${term}`).forEach(entry => {
    const positionScore = scorePosition(entry, term);
    if (positionScore !== null) {
      matches.push({ entry, score: entry.weight + positionScore });
    }
  });
  return matches;
}

/** Matches a name followed by a qualifier in the same zone: 'london ontario'. */
function matchQualifiedName(term) {
  const words = term.split(' ');
  const maxCount = Math.min(MAX_QUALIFIER_WORD_COUNT, words.length - 1);
  for (let count = 1; count <= maxCount; count++) {
    const nameMatches = matchWordPrefix(words.slice(0, -count).join(' '));
    if (nameMatches.length > 0) {
      const qualifierMatches = matchWordPrefix(words.slice(-count).join(' '));
      const zoneIds = new Set(
        qualifierMatches.flatMap(({ entry }) => entry.zoneIds),
      );
      return nameMatches.filter(({ entry }) => zoneIds.has(entry.zoneIds[0]));
    }
  }
  return [];
}

/**
 * fuse.js needs hundreds of milliseconds for the whole index without a JIT, so
 * it receives only the highest-weighted terms with the same initial as `term`.
 */
function matchMisspelledName(term) {
  if (
    term.length < MIN_FUZZY_TERM_LENGTH ||
    term.length > MAX_FUZZY_TERM_LENGTH
  ) {
    return [];
  }
  const initial = term[0];
  // A shorter candidate cannot be within the threshold.
  const minLength = term.length * (1 - FUSE_OPTIONS.threshold);
  const entries = scanEntries(`|${initial}`, MAX_FUZZY_CANDIDATE_COUNT).filter(
    entry => findTermWithPrefix(entry, initial).length >= minLength,
  );
  const candidates = entries.map(entry => findTermWithPrefix(entry, initial));
  return new Fuse(candidates, FUSE_OPTIONS).search(term).map(result => {
    const entry = entries[result.refIndex];
    return { entry, score: entry.weight + result.score * FUZZY_ERROR_SCORE };
  });
}

/** Finds the region of a town that is too small for the index: 'stowe vermont'. */
function matchLastWord(term) {
  const words = term.split(' ');
  const entries = words.length > 1 ? scanEntries(`|${words.pop()}|`) : [];
  return entries.map(entry => ({ entry, score: entry.weight }));
}

const MATCHERS = [
  matchWordPrefix,
  matchQualifiedName,
  matchMisspelledName,
  matchLastWord,
];

/**
 * Returns the matches of the first matcher that has any. `term` must come from
 * `buildSearchTerm`.
 *
 * @returns {Match[]}
 */
export function findEntries(term) {
  if (term === '') {
    return [];
  }
  for (const findMatches of MATCHERS) {
    const matches = findMatches(term);
    if (matches.length > 0) {
      return matches;
    }
  }
  return [];
}

/**
 * Returns the name to show for a matching entry, or null. Normalization keeps a
 * CJK name readable, so a CJK query gets that name instead of the Latin label.
 */
export function getMatchedName(entry, term) {
  if (entry.label === '') {
    return null;
  }
  const cjkName = CJK_PATTERN.test(term)
    ? findTermWithPrefix(entry, term)
    : null;
  return cjkName ?? entry.label;
}
