import { screen } from '@testing-library/react-native';

import { buildReminder } from '../../test/builders';
import { renderApp, runInAct } from '../../test/renderApp';

it('shows the pending count on the Schedule tab', async () => {
  const phone = await renderApp({ records: { reminders: [buildReminder()] } });

  await runInAct(() => phone.advanceTo('2027-03-11T07:00Z'));

  expect(screen.getByLabelText('Schedule, 2 pending')).toBeOnTheScreen();
});
