import { selectAlertStatus } from '../../../src/application/notifications/alertStatusSlice';
import {
  flushPromises,
  launchPhone,
  launchPhoneWithReminder,
} from '../../../test/phone';

const notifierStatus = { permission: 'undetermined' };

function getRequestCount(phone) {
  return phone.services.notifier.state.permissionRequestCount;
}

it('does not request permission without an alert', async () => {
  const phone = await launchPhone({ notifierStatus });

  expect(getRequestCount(phone)).toBe(0);
});

it('requests permission after the first save', async () => {
  const phone = await launchPhoneWithReminder({}, { notifierStatus });

  expect(getRequestCount(phone)).toBe(1);
});

it('requests permission at launch when a reminder is already stored', async () => {
  const previousPhone = await launchPhoneWithReminder();
  const storedValues = previousPhone.services.keyValueStore.values;

  const phone = await launchPhone({ notifierStatus, storedValues });

  expect(getRequestCount(phone)).toBe(1);
});

it('does not request permission in the background', async () => {
  const phone = await launchPhoneWithReminder(
    {},
    { notifierStatus, isInForeground: false },
  );

  expect(getRequestCount(phone)).toBe(0);
});

it('reports the answer to the permission request', async () => {
  const phone = await launchPhoneWithReminder({}, { notifierStatus });

  await flushPromises();

  expect(phone.select(selectAlertStatus).permission).toBe('granted');
});
