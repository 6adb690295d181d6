import Fuse from 'fuse.js';

import { listLiveRecords } from '../records/records';
import { buildSearchTerm } from '../searchText';

// A short word or a number that is one character off means something else.
const CORRECTABLE_TERM_PATTERN = /^\D{5,}$/;
const MAX_LENGTH_DIFFERENCE = 2;
const FUSE_OPTIONS = { threshold: 0.3, ignoreLocation: true };

/** A document is a reminder's title and notes, or a distinct title snapshot. */
function listDocuments(reminderTable, entries) {
  const snapshots = new Set(entries.map(entry => entry.record.titleSnapshot));
  return [
    ...listLiveRecords(reminderTable).map(({ id, title, notes }) => ({
      reminderId: id,
      text: buildSearchTerm(`${title} ${notes}`),
    })),
    ...[...snapshots].map(titleSnapshot => ({
      titleSnapshot,
      text: buildSearchTerm(titleSnapshot),
    })),
  ];
}

function listDistinctWords(documents) {
  return [...new Set(documents.flatMap(({ text }) => text.split(' ')))];
}

/** Fuse is slow without a JIT, so it compares only the plausible words. */
function findSimilarWords(words, term) {
  const candidates = words.filter(
    word =>
      word[0] === term[0] && word.length >= term.length - MAX_LENGTH_DIFFERENCE,
  );
  return new Fuse(candidates, FUSE_OPTIONS)
    .search(term)
    .map(result => result.item);
}

function parseQuery(query) {
  return query.split(/\s+/).map(buildSearchTerm).filter(Boolean);
}

/**
 * Returns a function that lists the `entries` whose text contains every term of
 * a query. A term that occurs in no text also matches similar words.
 */
export function createEntrySearch(reminderTable, entries) {
  let documents;
  let words;

  function listSpellings(term) {
    const isFound = documents.some(({ text }) => text.includes(term));
    if (isFound || !CORRECTABLE_TERM_PATTERN.test(term)) {
      return [term];
    }
    words ??= listDistinctWords(documents);
    return findSimilarWords(words, term);
  }

  return query => {
    const terms = parseQuery(query);
    if (terms.length === 0) {
      return entries;
    }
    documents ??= listDocuments(reminderTable, entries);
    const spellingLists = terms.map(listSpellings);
    const matches = documents.filter(({ text }) =>
      spellingLists.every(spellings =>
        spellings.some(spelling => text.includes(spelling)),
      ),
    );
    const reminderIds = new Set(matches.map(match => match.reminderId));
    const snapshots = new Set(matches.map(match => match.titleSnapshot));
    return entries.filter(
      ({ record }) =>
        reminderIds.has(record.reminderId) ||
        snapshots.has(record.titleSnapshot),
    );
  };
}
