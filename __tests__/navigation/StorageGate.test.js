import { screen } from '@testing-library/react-native';

import { saveReminder } from '../../src/application/reminderThunks';
import { buildDraft } from '../../test/builders';
import { pressControl, renderApp, runInAct } from '../../test/renderApp';

async function saveWithOneFailedWrite() {
  const phone = await renderApp();
  jest
    .spyOn(phone.services.keyValueStore, 'setMany')
    .mockRejectedValueOnce(new Error('disk is full'));
  await runInAct(() => {
    phone.dispatch(saveReminder(buildDraft()));
  });
}

it('shows a failed write', async () => {
  await saveWithOneFailedWrite();

  expect(screen.getByText(/Couldn.t save/)).toBeOnTheScreen();
});

it('hides the failure after a successful Retry', async () => {
  await saveWithOneFailedWrite();

  await pressControl('Retry');

  expect(screen.queryByText(/Couldn.t save/)).not.toBeOnTheScreen();
});
