import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { FakeDateTimeDialog } from './fakes/DateTimeDialog';
import { FakePlaceMap } from './fakes/PlaceMap';
import { flushPromises, launchPhone } from './phone';

/** Runs `task`, such as a phone event, and the updates that it causes. */
export async function runInAct(task) {
  await act(async () => {
    await task();
    await flushPromises();
  });
}

/** Renders the app for the current process of `phone`. */
export async function renderPhone(phone) {
  const services = {
    DateTimeDialog: FakeDateTimeDialog,
    PlaceMap: FakePlaceMap,
    ...phone.services,
  };
  await render(
    <SafeAreaProvider>
      <App store={phone.store} services={services} />
    </SafeAreaProvider>,
  );
  await act(flushPromises);
}

/** Launches and renders the app. `options` are those of `launchPhone`. */
export async function renderApp(options) {
  const phone = await launchPhone(options);
  await renderPhone(phone);
  return phone;
}

export async function relaunchApp(phone) {
  await screen.unmount();
  await phone.launch();
  await renderPhone(phone);
}

export async function pressControl(name, role = 'button') {
  await runInAct(() => fireEvent.press(screen.getByRole(role, { name })));
}
