import { selectAlertStatus } from '../../../src/application/notifications/alertStatusSlice';
import { refreshSchedule } from '../../../src/application/refreshSchedule';
import {
  deleteReminder,
  saveReminder,
} from '../../../src/application/reminderThunks';
import { selectReminders } from '../../../src/application/selectors';
import { buildDraft } from '../../../test/builders';
import { launchPhone, launchPhoneWithReminder } from '../../../test/phone';

it('makes no scheduling call for a refill that changes nothing', async () => {
  const phone = await launchPhoneWithReminder();
  const schedule = jest.spyOn(phone.services.notifier, 'schedule');
  const cancel = jest.spyOn(phone.services.notifier, 'cancel');

  await phone.advanceTo('2027-03-09T12:00Z');

  expect([...schedule.mock.calls, ...cancel.mock.calls]).toEqual([]);
});

it('creates every trigger again at launch', async () => {
  const phone = await launchPhoneWithReminder();
  const { notifier } = phone.services;
  const schedule = jest.spyOn(notifier, 'schedule');

  await phone.launch();

  expect(schedule.mock.calls).toEqual([[notifier.getScheduled()]]);
});

it('creates a trigger again that the system has lost', async () => {
  const phone = await launchPhoneWithReminder({ recurrence: null });
  const { notifier } = phone.services;
  await notifier.cancel([notifier.getScheduled()[0].id]);

  await phone.dispatch(refreshSchedule());

  expect(phone.listAlertTimes()).toEqual(['2027-03-10T07:00Z']);
});

it.each([
  ['returning to the foreground', ({ device }) => device.setForeground(true)],
  [
    'a background refresh',
    ({ backgroundRefresh }) => backgroundRefresh.runTask(),
  ],
])('extends the alert window on %s', async (description, emitEvent) => {
  const phone = await launchPhoneWithReminder(
    { earlyOffsetsMin: [5, 60] },
    { isInForeground: false },
  );
  await phone.advanceTo('2027-03-11T12:00Z');

  await emitEvent(phone.services);

  expect(phone.select(selectAlertStatus).lastAlertMs).toBe(
    Date.parse('2027-03-31T06:00Z'),
  );
});

describe('an overdue trigger that the system has not delivered', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhoneWithReminder({ recurrence: null });
    phone.services.clock.setNowMs(Date.parse('2027-03-10T07:03Z'));
  });

  it('survives a refill', async () => {
    await phone.dispatch(refreshSchedule());

    expect(phone.listAlertTimes()).toEqual(['2027-03-10T07:00Z']);
  });

  it('is cancelled when its reminder is deleted', async () => {
    await phone.dispatch(deleteReminder(buildDraft().id));

    expect(phone.listAlertTimes()).toEqual([]);
  });

  it('is cancelled after a day', async () => {
    phone.services.clock.setNowMs(Date.parse('2027-03-11T07:01Z'));

    await phone.dispatch(refreshSchedule());

    expect(phone.listAlertTimes()).toEqual([]);
  });
});

describe.each([
  ['rejects', () => Promise.reject(new Error('alarm limit reached'))],
  ['reports failed ids', async alerts => alerts.map(({ id }) => id)],
])('when scheduling %s', (description, failingSchedule) => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhone();
    jest
      .spyOn(phone.services.notifier, 'schedule')
      .mockImplementationOnce(failingSchedule);
    await phone.dispatch(saveReminder(buildDraft({ recurrence: null })));
  });

  it('saves the reminder', async () => {
    await phone.launch();

    expect(phone.select(selectReminders)).toHaveLength(1);
  });

  it('reports the failure', () => {
    expect(phone.select(selectAlertStatus).hasSchedulingFailed).toBe(true);
  });

  it('schedules the alert at the next refill', async () => {
    await phone.advanceTo('2027-03-09T08:42Z');

    expect(phone.listAlertTimes()).toEqual(['2027-03-10T07:00Z']);
  });
});
