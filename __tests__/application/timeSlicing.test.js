import {
  mapInTimeSlices,
  SLICE_DURATION_MS,
} from '../../src/application/timeSlicing';
import { createFakeDevice } from '../../test/fakes/device';
import { flushPromises } from '../../test/phone';

/** Takes a whole time slice, without running any timer. */
function doubleSlowly(number) {
  jest.setSystemTime(Date.now() + SLICE_DURATION_MS);
  return number * 2;
}

afterEach(() => {
  jest.clearAllTimers();
});

it('yields after a time slice in the foreground', async () => {
  const transform = jest.fn(doubleSlowly);

  mapInTimeSlices(createFakeDevice(), [1, 2, 3], transform);
  await flushPromises();

  expect(transform).toHaveBeenCalledTimes(1);
});

it('resumes when its timer fires', async () => {
  const result = mapInTimeSlices(createFakeDevice(), [1, 2, 3], doubleSlowly);

  await jest.runAllTimersAsync();

  await expect(result).resolves.toEqual([2, 4, 6]);
});

it('finishes without timers in the background', async () => {
  const device = createFakeDevice({ isInForeground: false });

  const result = mapInTimeSlices(device, [1, 2, 3], doubleSlowly);

  await expect(result).resolves.toEqual([2, 4, 6]);
});

it('finishes without timers when the app leaves the foreground during a yield', async () => {
  const device = createFakeDevice();
  const result = mapInTimeSlices(device, [1, 2, 3], doubleSlowly);

  await device.setForeground(false);

  await expect(result).resolves.toEqual([2, 4, 6]);
});
