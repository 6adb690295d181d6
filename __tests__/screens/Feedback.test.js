import { fireEvent, screen } from '@testing-library/react-native';

import { createApiError } from '../../test/fakes/apiError';
import { pressControl, relaunchApp, renderApp } from '../../test/renderApp';
import { openSettings } from '../../test/settings';

let phone;
let receivedFeedback;

async function openFeedback() {
  await openSettings();
  await pressControl('Send feedback');
}

async function fillForm({ message = 'Hello', replyAddress = '' } = {}) {
  await fireEvent.changeText(screen.getByLabelText('Message'), message);
  await fireEvent.changeText(
    screen.getByLabelText(/^Your email/),
    replyAddress,
  );
}

beforeEach(async () => {
  phone = await renderApp();
  ({ receivedFeedback } = phone.services.api.server.state);
  await openFeedback();
});

it('sends only the message and the reply address by default', async () => {
  await fillForm({ replyAddress: ' me@example.org ' });

  await pressControl('Send');

  expect(receivedFeedback).toEqual([
    { message: 'Hello', replyAddress: 'me@example.org' },
  ]);
});

it('adds the app version and Alert check results when ticked', async () => {
  await fillForm();
  await pressControl(/^Include technical details/, 'checkbox');

  await pressControl('Send');

  expect(receivedFeedback[0].diagnostics).toMatch(
    /^Zonebell 1\.0\.0 \(ios, Test phone\)\nnotifications: /,
  );
});

it('starts empty after a message was sent', async () => {
  await fillForm();
  await pressControl('Send');
  await pressControl('Done');

  await pressControl('Send feedback');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it.each([
  ['a blank message', { message: ' \n' }, /^Write a message first/],
  ['an overlong message', { message: 'a'.repeat(5001) }, /5,?000/],
  ['a malformed address', { replyAddress: 'me@' }, /^Enter a valid email/],
  [
    'a line break in the address',
    { replyAddress: 'me@example.org\nBcc: other@example.org' },
    /^Enter a valid email/,
  ],
])('refuses %s', async (description, fields, expectedText) => {
  await fillForm(fields);

  await pressControl('Send');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(receivedFeedback).toEqual([]);
});

it.each([
  [null, /^Couldn’t reach the server/],
  [429, /^Too many attempts/],
  [501, /^Feedback isn’t available/],
  [503, /^Something went wrong/],
])('explains a failure with status %s', async (status, expectedText) => {
  jest
    .spyOn(phone.services.api, 'sendFeedback')
    .mockRejectedValue(createApiError(status, 'error'));
  await fillForm();

  await pressControl('Send');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('keeps the draft of a failed send across a relaunch', async () => {
  phone.services.network.state.isConnected = false;
  await fillForm();
  await pressControl('Send');

  await relaunchApp(phone);
  await openFeedback();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});
