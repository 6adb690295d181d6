import { addDerivedFields } from '../../../src/domain/records/derivedFields';
import {
  buildContext,
  buildOccurrence,
  buildRecords,
  buildReminder,
} from '../../../test/builders';

function deriveAfterSkip(reminder) {
  const skipped = buildOccurrence(reminder, '2027-03-10', {
    status: 'skipped',
    resolvedAt: '2027-03-09T08:30:00.000Z',
  });
  const records = buildRecords({
    reminders: [reminder],
    occurrences: [skipped],
  });
  return addDerivedFields(
    records,
    [reminder],
    buildContext('2027-03-09T09:00Z'),
  )[0];
}

it('sets nextDueUtc to the next unresolved due time', () => {
  expect(deriveAfterSkip(buildReminder()).nextDueUtc).toBe(
    '2027-03-11T07:00:00.000Z',
  );
});

it('sets nextDueUtc to null for a paused reminder', () => {
  expect(
    deriveAfterSkip(buildReminder({ paused: true })).nextDueUtc,
  ).toBeNull();
});

it('counts the skipped occurrences', () => {
  expect(deriveAfterSkip(buildReminder()).skipCount).toBe(1);
});
