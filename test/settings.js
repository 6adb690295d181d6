import { fireEvent, screen } from '@testing-library/react-native';

import { i18n } from '../src/i18n/i18n';
import { createPhone } from './phone';
import { renderPhone, runInAct } from './renderApp';

/** The tab bar follows the screen, where a button may have the same label. */
export function openTab(label) {
  return runInAct(() =>
    fireEvent.press(screen.getAllByLabelText(label).at(-1)),
  );
}

export function openSettings() {
  return openTab(i18n.t('navigation.settings'));
}

/** Launches and renders the app with the fake store in `billingState`. */
export async function renderAppWithStore(billingState, options) {
  const phone = createPhone(options);
  Object.assign(phone.services.billing.state, billingState);
  await phone.launch();
  await renderPhone(phone);
  return phone;
}
