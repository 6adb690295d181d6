import {
  selectRecords,
  selectReminders,
} from '../../../src/application/selectors';
import { selectSettings } from '../../../src/application/settingsSlice';
import { selectWaitingCount } from '../../../src/application/sync/syncSelectors';
import { listLiveRecords } from '../../../src/domain/records/records';
import storedValues from '../../../test/fixtures/storage-v1.json';
import { launchPhone } from '../../../test/phone';

describe('version 1 device storage', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhone({ storedValues, now: '2027-03-10T07:10Z' });
  });

  it('opens its reminders', () => {
    const titles = phone.select(selectReminders).map(({ title }) => title);

    expect(titles.sort()).toEqual(['Vitamins', '定例会議']);
  });

  it('opens its history', () => {
    expect(phone.listHistory().sort()).toEqual([
      '2027-03-10 done',
      '2027-03-10 pending',
    ]);
  });

  it('opens its places', () => {
    const { places } = phone.select(selectRecords);

    expect(listLiveRecords(places)).toMatchObject([{ name: 'Tokyo Station' }]);
  });

  it('opens its settings', () => {
    expect(phone.select(selectSettings)).toMatchObject({
      themeId: 'sakura',
      language: 'de',
      defaultOffsetsMin: [5],
      snoozeMin: 30,
      navApp: 'waze',
      syncEnabled: true,
    });
  });

  it('keeps the change that waits for sync', () => {
    expect(phone.select(selectWaitingCount)).toBe(1);
  });

  it('schedules its snooze and its next alert', () => {
    expect(phone.listAlertTimes().slice(0, 2)).toEqual([
      '2027-03-10T07:35Z',
      '2027-03-11T07:00Z',
    ]);
  });
});
