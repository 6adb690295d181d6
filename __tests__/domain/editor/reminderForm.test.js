import { createFormValues } from '../../../src/domain/editor/reminderForm';
import { buildContext, buildId } from '../../../test/builders';

function createValues(now, deviceZone, prefill) {
  return createFormValues(
    { id: buildId(1), defaultOffsetsMin: [], prefill },
    buildContext(now, deviceZone),
  );
}

it.each([
  ['2027-03-09T09:41+01:00', 'Europe/Berlin', '2027-03-09', '10:00'],
  ['2027-03-09T09:55+01:00', 'Europe/Berlin', '2027-03-09', '11:00'],
  ['2027-03-09T23:20+01:00', 'Europe/Berlin', '2027-03-10', '00:00'],
  ['2027-10-31T02:30+02:00', 'Europe/Berlin', '2027-10-31', '03:00'],
  ['2027-03-09T14:26+05:45', 'Asia/Kathmandu', '2027-03-09', '15:00'],
])(
  'starts a reminder created at %s in %s on %s at %s',
  (now, deviceZone, wallDate, wallTime) => {
    expect(createValues(now, deviceZone)).toMatchObject({ wallDate, wallTime });
  },
);

it.each([
  ['2027-03-09', '16:00'],
  ['2027-03-20', '09:00'],
])(
  'starts a reminder for the prefilled date %s at %s',
  (wallDate, wallTime) => {
    const values = createValues('2027-03-09T15:30+01:00', 'Europe/Berlin', {
      wallDate,
    });

    expect(values).toMatchObject({ wallDate, wallTime });
  },
);

it('uses the canonical id of a device zone that is an alias', () => {
  expect(createValues('2027-03-09T08:00Z', 'Asia/Calcutta').tz).toBe(
    'Asia/Kolkata',
  );
});
