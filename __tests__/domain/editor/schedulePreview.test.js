import { findClockChangeConflict } from '../../../src/domain/editor/schedulePreview';
import { buildDraft } from '../../../test/builders';

const NOW_MS = Date.parse('2027-03-15T12:00Z');

describe('findClockChangeConflict', () => {
  it('finds a gap that a later occurrence falls in', () => {
    expect(
      findClockChangeConflict(buildDraft({ wallTime: '02:30' }), NOW_MS),
    ).toEqual({
      kind: 'gap',
      wallDate: '2027-03-28',
      dueMs: Date.parse('2027-03-28T01:30Z'),
      dueTime: '03:30',
    });
  });

  it('returns null for a time just after the gap', () => {
    expect(
      findClockChangeConflict(buildDraft({ wallTime: '03:00' }), NOW_MS),
    ).toBeNull();
  });
});
