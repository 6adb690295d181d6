import { writeFile } from 'node:fs/promises';

import { formatRow } from '../dev/places/geoNamesRow';
import { SERVER_BUILD_TIMEOUT_MS, startDevServer } from '../test/devServer';
import { createEditorDriver } from './support/editor';
import { getDeviceState, openPreview, openReminder } from './support/preview';
import { expect, test } from './support/test';

const TOKYO_STATION_ROW = formatRow({
  id: 1,
  name: 'Tokyo Station',
  alternateNames: '東京駅',
  lat: 35.6812,
  lon: 139.7671,
  featureClass: 'S',
  featureCode: 'RSTN',
  countryCode: 'JP',
  population: 0,
  tz: 'Asia/Tokyo',
});

let server;

test.beforeAll(async () => {
  test.setTimeout(SERVER_BUILD_TIMEOUT_MS);
  const placesPath = test.info().outputPath('places.txt');
  await writeFile(placesPath, TOKYO_STATION_ROW);
  server = await startDevServer({}, ['-places', placesPath]);
  // The server imports the file after it starts listening.
  await expect(async () => {
    const response = await fetch(`${server.url}/places/search?q=tokyo`);
    expect(await response.json()).toHaveLength(1);
  }).toPass();
});

test.afterAll(() => server?.stop());

test('a place from the server gives a reminder its zone and its directions', async ({
  page,
}) => {
  const editor = createEditorDriver(page);
  await openPreview(page, { api: server.url });
  await editor.pressControl('schedule.empty.create');
  await editor.fillField('editor.title', 'Train to Kyoto');
  await editor.setDate('2027-03-12');

  await editor.choosePlace('Tokyo Station', '東京駅');
  await page.getByRole('button', { name: 'Use Tokyo time' }).click();
  await editor.pressControl('common.save');

  await expect(
    page.getByRole('button', { name: 'Train to Kyoto' }),
  ).toHaveAccessibleName(/10:00 JST/);

  await page.reload();
  await openReminder(page, 'Train to Kyoto');
  await page.getByRole('button', { name: 'Tokyo Station, Japan' }).click();
  await page.getByRole('button', { name: 'Waze' }).click();

  expect(await getDeviceState(page)).toMatchObject({
    openedUrl: 'waze://?ll=35.6812,139.7671&navigate=yes',
  });
});
