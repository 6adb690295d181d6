import fc from 'fast-check';

import { reminderFormSchema } from '../../../src/domain/editor/formSchemas';
import { listGuideScenarios } from '../../../src/domain/editor/guideScenarios';
import { listDueTimes } from '../../../src/domain/recurrence';
import { listZoneIds } from '../../../src/domain/time/zoneCatalog';
import { getMinutesAhead } from '../../../src/domain/time/zoneChoices';
import { buildContext, buildDraft } from '../../../test/builders';

const contextArbitrary = fc.record({
  deviceZone: fc.constantFrom(...listZoneIds(), 'Asia/Calcutta', 'GMT+05:30'),
  nowMs: fc.integer({
    min: Date.parse('2027-01-01'),
    max: Date.parse('2032-01-01'),
  }),
});

function assertForEveryScenario(assertScenario) {
  fc.assert(
    fc.property(contextArbitrary, context => {
      listGuideScenarios(context).forEach(scenario =>
        assertScenario(scenario, context),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
}

it('prefills values that the Editor accepts', () => {
  assertForEveryScenario(({ prefill }, context) => {
    const { error } = reminderFormSchema.validate(buildDraft(prefill), {
      context,
    });

    expect(error).toBeUndefined();
  });
});

it('illustrates the first due time of the prefilled schedule', () => {
  assertForEveryScenario(({ prefill, dueMs }, { nowMs }) => {
    expect(listDueTimes(prefill, { afterMs: nowMs, limit: 1 })).toEqual([
      dueMs,
    ]);
  });
});

it("shows the device's own time only for a floating reminder", () => {
  assertForEveryScenario(({ prefill, dueMs }, { deviceZone }) => {
    const isSameTime = getMinutesAhead(prefill.tz, deviceZone, dueMs) === 0;

    expect(isSameTime).toBe(prefill.floating);
  });
});

it.each([
  ['Europe/Berlin', 'Asia/Tokyo'],
  ['America/New_York', 'Europe/London'],
  ['Asia/Seoul', 'America/Los_Angeles'],
])(
  'puts the call in the daytime of %s by choosing %s',
  (deviceZone, expected) => {
    const [clientCall] = listGuideScenarios(
      buildContext('2027-03-09T08:41Z', deviceZone),
    );

    expect(clientCall.prefill.tz).toBe(expected);
  },
);
