import { selectBadgeCount } from '../../src/application/selectors';
import { launchPhoneWithReminder } from '../../test/phone';

describe('after a clock that was a month ahead is corrected', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhoneWithReminder();
    await phone.advanceTo('2027-04-09T09:00Z');
    await phone.advanceTo('2027-03-09T09:00Z');
  });

  it('counts no future occurrence as pending', () => {
    expect(phone.select(selectBadgeCount)).toBe(0);
  });

  it('schedules the next alert again', () => {
    expect(phone.listAlertTimes()[0]).toBe('2027-03-10T07:00Z');
  });
});

it.each([false, true])(
  'creates no backlog after a clock that was behind is corrected (floating: %s)',
  async floating => {
    const phone = await launchPhoneWithReminder({
      floating,
      wallDate: '2026-01-01',
    });

    await phone.advanceTo('2026-06-01T00:00Z');
    await phone.advanceTo('2027-03-09T09:00Z');

    expect(phone.listHistory()).toEqual([]);
  },
);
