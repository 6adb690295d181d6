import fc from 'fast-check';

import { createEntryLister } from '../../../src/domain/recents/entries';
import {
  EMPTY_TABLE,
  putRecords,
} from '../../../src/domain/records/recordTable';
import {
  buildId,
  buildOccurrence,
  buildReminder,
} from '../../../test/builders';

const DEVICE_ZONE = 'Europe/Berlin';

const recordArbitrary = fc
  .record({
    id: fc.constantFrom(1, 2, 3, 257, 258, 513).map(buildId),
    wallDate: fc.constantFrom('2027-03-01', '2027-03-02', '2027-03-03'),
    status: fc.constantFrom('upcoming', 'pending', 'done'),
    deleted: fc.constantFrom(false, false, true),
  })
  .map(fields => buildOccurrence(buildReminder(), fields.wallDate, fields));

it('lists the same entries after any updates as from scratch', () => {
  fc.assert(
    fc.property(fc.array(fc.array(recordArbitrary)), updates => {
      const listEntries = createEntryLister(DEVICE_ZONE);
      let table = EMPTY_TABLE;

      for (const records of updates) {
        table = putRecords(table, records);

        expect(listEntries(table)).toEqual(
          createEntryLister(DEVICE_ZONE)(table),
        );
      }
    }),
    { seed: 20270309 },
  );
});
