import { saveReminder } from '../../../src/application/reminderThunks';
import { updateSettings } from '../../../src/application/settingsThunks';
import { buildDraft, buildId } from '../../../test/builders';
import { launchPhoneWithReminder } from '../../../test/phone';

function getFirstNotification(phone) {
  return phone.services.notifier.getScheduled()[0];
}

it.each([
  [
    'another zone',
    { tz: 'Asia/Tokyo', wallTime: '09:00' },
    'Wed 09:00 JST (Tokyo) · Wed 01:00 CET (Berlin)',
  ],
  ['the device zone', {}, 'Wed 08:00 CET (Berlin)'],
  ['a floating time', { floating: true }, '08:00'],
  [
    'an early alert',
    { earlyOffsetsMin: [60] },
    'Due in 1 h: Wed 08:00 CET (Berlin)',
  ],
])('writes the body for %s', async (description, draftFields, expectedBody) => {
  const phone = await launchPhoneWithReminder(draftFields);

  expect(getFirstNotification(phone).body).toBe(expectedBody);
});

it.each([
  [false, ['snooze', 'dismiss', 'done']],
  [true, ['snooze', 'dismiss']],
])('with autoDismiss %s offers %j', async (autoDismiss, expectedActions) => {
  const phone = await launchPhoneWithReminder({ autoDismiss });

  expect(getFirstNotification(phone).actions).toEqual(expectedActions);
});

it('names the new device zone for the same instant after travel', async () => {
  const phone = await launchPhoneWithReminder();

  await phone.travelTo('Asia/Tokyo');

  expect(getFirstNotification(phone)).toMatchObject({
    fireAtMs: Date.parse('2027-03-10T07:00Z'),
    body: 'Wed 08:00 CET (Berlin) · Wed 16:00 JST (Tokyo)',
  });
});

it('rewrites the body when the clock format changes', async () => {
  const phone = await launchPhoneWithReminder({ floating: true });
  phone.services.device.state.uses24HourClock = false;

  await phone.services.device.setForeground(true);

  expect(getFirstNotification(phone).body).toMatch(/^8:00\sAM$/);
});

it('rewrites the body when the language changes', async () => {
  const phone = await launchPhoneWithReminder();

  await phone.dispatch(updateSettings({ language: 'ja' }));

  expect(getFirstNotification(phone).body).toBe('水 08:00 CET（ベルリン）');
});

it('renames the buttons when the language changes', async () => {
  const phone = await launchPhoneWithReminder();

  await phone.dispatch(updateSettings({ language: 'de' }));

  expect(phone.services.notifier.state.labels.done).toBe('Erledigt');
});

it('rewrites the title when the reminder is renamed', async () => {
  const phone = await launchPhoneWithReminder();

  await phone.dispatch(saveReminder(buildDraft({ title: '<b>R&D</b> {{x}}' })));

  expect(getFirstNotification(phone).title).toBe('<b>R&D</b> {{x}}');
});

it('names a one-off beyond the alert window while the app stays closed', async () => {
  const phone = await launchPhoneWithReminder({ earlyOffsetsMin: [5] });
  const oneOff = buildDraft({
    id: buildId(2),
    title: 'Visa appointment',
    wallDate: '2027-04-24',
    recurrence: null,
  });
  await phone.dispatch(saveReminder(oneOff));
  phone.terminate();

  await phone.advanceTo('2027-04-24T06:00Z');

  expect(phone.services.notifier.state.delivered.at(-1)).toMatchObject({
    title: 'Visa appointment',
    fireAtMs: Date.parse('2027-04-24T06:00Z'),
  });
});
