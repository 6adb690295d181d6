import { screen } from '@testing-library/react-native';

import { dependencies } from '../../../package.json';
import licenses from '../../../src/generated/licenses.json';
import { pressControl, renderApp } from '../../../test/renderApp';
import { openSettings } from '../../../test/settings';

async function renderAbout(options) {
  const phone = await renderApp(options);
  await openSettings();
  await pressControl('About');
  return phone.services;
}

it('shows the app version', async () => {
  await renderAbout();

  expect(screen.getByLabelText('Version, 1.0.0')).toBeOnTheScreen();
});

it('discloses that reminders are part of the system backup', async () => {
  await renderAbout();

  await pressControl('Privacy');

  expect(screen.getByText(/system backup/)).toBeOnTheScreen();
});

it.each([
  ['ios', /^Your App Store account is charged/],
  ['android', /^Your Google Play account is charged/],
])('names the store of %s in the terms', async (platform, expected) => {
  await renderAbout({ platform });

  await pressControl('Premium terms');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('has a license entry for every production dependency', () => {
  expect(licenses.components.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

it('opens the license text of a package', async () => {
  await renderAbout();
  await pressControl('Open-source licences');

  await pressControl('@babel/core, MIT');

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

it('links a data credit to its source', async () => {
  const { links } = await renderAbout();
  await pressControl('Data credits');

  await pressControl(/^GeoNames, /, 'link');

  expect(links.state.openedUrls).toEqual(['https://www.geonames.org']);
});

it('shows the address of a link that no app can open', async () => {
  const { links } = await renderAbout();
  jest
    .spyOn(links, 'openUrl')
    .mockRejectedValue(new Error('No activity found'));
  await pressControl('Data credits');

  await pressControl(/^GeoNames, /, 'link');

  expect(
    screen.getByText('No app could open https://www.geonames.org'),
  ).toBeOnTheScreen();
});
