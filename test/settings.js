import { fireEvent, screen } from '@testing-library/react-native';

import { i18n } from '../src/i18n/i18n';
import { createPhone } from './phone';
import { renderPhone, runInAct } from './renderApp';

export function openSettings() {
  const tab = screen.getByLabelText(i18n.t('navigation.settings'));
  return runInAct(() => fireEvent.press(tab));
}

/** Launches and renders the app with the fake store in `billingState`. */
export async function renderAppWithStore(billingState, options) {
  const phone = createPhone(options);
  Object.assign(phone.services.billing.state, billingState);
  await phone.launch();
  await renderPhone(phone);
  return phone;
}
