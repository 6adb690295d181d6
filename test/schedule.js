import { fireEvent, screen } from '@testing-library/react-native';

import { buildReminder } from './builders';
import { renderApp, runInAct } from './renderApp';

/** The Schedule rows of the reminder with `title`, from the top. */
export function listRows(title) {
  return screen.queryAllByLabelText(new RegExp(`^${title}, `));
}

/** Opens Detail from the first Schedule row of the reminder with `title`. */
export function openReminder(title) {
  return runInAct(() => fireEvent.press(listRows(title)[0]));
}

/** The texts of the visible headings, from the top. */
export function listHeadings() {
  return screen.getAllByRole('heading').map(({ props }) => props.children);
}

/** Renders the app with `buildReminder(fields)` stored. `options` are those of `renderApp`. */
export function renderReminder(fields, options) {
  return renderApp({
    records: { reminders: [buildReminder(fields)] },
    ...options,
  });
}
