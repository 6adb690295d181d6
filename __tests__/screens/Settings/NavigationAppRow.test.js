import { screen } from '@testing-library/react-native';

import { selectSettings } from '../../../src/application/settingsSlice';
import { pressControl, renderApp, runInAct } from '../../../test/renderApp';

async function chooseWaze() {
  const phone = await renderApp();
  phone.services.links.state.installedSchemes = ['waze'];
  await pressControl(/^Settings/);
  await pressControl('Navigation app, Maps');
  await pressControl('Waze', 'radio');
  return phone;
}

it('changes the default navigation app', async () => {
  const phone = await chooseWaze();

  expect(phone.select(selectSettings).navApp).toBe('waze');
});

it('shows the system app after the default is uninstalled', async () => {
  const { services } = await chooseWaze();

  services.links.state.installedSchemes = [];
  await runInAct(() => services.device.setForeground(true));

  expect(screen.getByLabelText('Navigation app, Maps')).toBeOnTheScreen();
});
