/** Drives the Editor of a rendered app in English. */
import { fireEvent, screen } from '@testing-library/react-native';

import { selectReminders } from '../src/application/selectors';
import { pressControl, renderApp, runInAct } from './renderApp';
import { openReminder } from './schedule';

const SEARCH_DELAY_MS = 250;

export function typeText(label, text) {
  return runInAct(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

/** Renders an app without reminders, and starts one titled 'Client call'. */
export async function startNewReminder(options) {
  const phone = await renderApp(options);
  await pressControl('Create a reminder');
  await typeText('Title', 'Client call');
  return phone;
}

/** Renders an app that holds `reminder` and `places`, and edits the reminder. */
export async function startEditing(reminder, { places, ...options } = {}) {
  const records = { reminders: [reminder], places };
  const phone = await renderApp({ records, ...options });
  await openReminder(reminder.title);
  await pressControl('Edit');
  return phone;
}

async function pickDateTime(label, mode, value) {
  await pressControl(new RegExp(`^${label}, `));
  await runInAct(() =>
    fireEvent.changeText(screen.getByTestId(`${mode}-dialog`), value),
  );
}

export function setDate(date, label = 'Date') {
  return pickDateTime(label, 'date', date);
}

export function setTime(time) {
  return pickDateTime('Time', 'time', time);
}

export async function searchZones(query) {
  await pressControl(/^Time zone, /);
  await typeText('City, country or time zone', query);
}

export async function chooseZone(city) {
  await searchZones(city);
  await runInAct(() => fireEvent.press(screen.getAllByRole('radio')[0]));
}

/** Leaves the Repeat screen open. */
export async function chooseFrequency(label) {
  await pressControl(/^Repeat/);
  await pressControl(label, 'radio');
}

export function waitForPlaceSearch() {
  return runInAct(() => jest.advanceTimersByTime(SEARCH_DELAY_MS));
}

export function typePlaceQuery(query) {
  return typeText('City, airport or station', query);
}

/** Searches in the open place picker. */
export async function searchPlaces(query) {
  await typePlaceQuery(query);
  await waitForPlaceSearch();
}

export async function choosePlace(name) {
  await pressControl(/^Location, /);
  await searchPlaces(name);
  await pressControl(new RegExp(`^${name}, `));
}

/** Presses Save, and returns the app's first reminder. */
export async function saveAndReadReminder(phone) {
  await pressControl('Save');
  return phone.select(selectReminders)[0];
}
