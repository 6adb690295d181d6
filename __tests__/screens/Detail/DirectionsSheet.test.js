import { screen } from '@testing-library/react-native';

import { selectSettings } from '../../../src/application/settingsSlice';
import { buildPlace, buildReminder } from '../../../test/builders';
import { launchPhone } from '../../../test/phone';
import {
  pressControl,
  relaunchApp,
  renderPhone,
} from '../../../test/renderApp';
import { openReminder } from '../../../test/schedule';

const APP_NAME_PATTERN =
  /^(Maps|Google Maps|Waze|Amap|Baidu Maps|Naver Map|KakaoMap)$/;

async function openPlaceDetail({ place = buildPlace(), services } = {}) {
  const reminder = buildReminder({ placeId: place.id });
  const phone = await launchPhone({
    records: { reminders: [reminder], places: [place] },
  });
  phone.services.links.state.installedSchemes = ['waze', 'kakaomap'];
  Object.assign(phone.services, services);
  await renderPhone(phone);
  await openReminder(reminder.title);
  return phone;
}

function rejectLinks(phone) {
  jest
    .spyOn(phone.services.links, 'openUrl')
    .mockRejectedValue(new Error('no handler for the URL'));
}

function listAppNames() {
  return screen.getAllByText(APP_NAME_PATTERN).map(text => text.props.children);
}

describe('the place card', () => {
  it('shows the coordinates on a map', async () => {
    await openPlaceDetail();

    expect(screen.getByTestId('place-map').props).toMatchObject({
      lat: 35.6812,
      lon: 139.7671,
    });
  });

  it.each([
    ['coordinates', { place: buildPlace({ lat: null, lon: null }) }],
    ['a map on the device', { services: { PlaceMap: null } }],
  ])('shows the address and no map without %s', async (_cause, options) => {
    await openPlaceDetail(options);

    expect(screen.getByText('1 Chome Marunouchi, Tokyo')).toBeOnTheScreen();
    expect(screen.queryByTestId('place-map')).not.toBeOnTheScreen();
  });

  it('opens the Directions sheet', async () => {
    await openPlaceDetail();

    await pressControl(/^Tokyo Station, /);

    expect(
      screen.getByRole('heading', { name: 'Directions' }),
    ).toBeOnTheScreen();
  });
});

describe('the Directions sheet', () => {
  it('lists the system app and the installed apps', async () => {
    await openPlaceDetail();

    await pressControl('Directions');

    expect(listAppNames()).toEqual(['Maps', 'Waze', 'KakaoMap']);
  });

  it('opens the chosen app at the place', async () => {
    const { services } = await openPlaceDetail();
    await pressControl('Directions');

    await pressControl('Waze');

    expect(services.links.state.openedUrls).toEqual([
      'waze://?ll=35.6812,139.7671&navigate=yes',
    ]);
  });

  it('lists the chosen app first after a relaunch', async () => {
    const phone = await openPlaceDetail();
    await pressControl('Directions');
    await pressControl('Waze');
    await relaunchApp(phone);
    await openReminder('Vitamins');

    await pressControl('Directions');

    expect(listAppNames()).toEqual(['Waze', 'Maps', 'KakaoMap']);
  });

  it('reports an app that fails to open', async () => {
    const phone = await openPlaceDetail();
    rejectLinks(phone);
    await pressControl('Directions');

    await pressControl('Waze');

    expect(
      screen.getByText('Couldn’t open Waze. Try another app.'),
    ).toBeOnTheScreen();
  });

  it('keeps the default when an app fails to open', async () => {
    const phone = await openPlaceDetail();
    rejectLinks(phone);
    await pressControl('Directions');

    await pressControl('Waze');

    expect(phone.select(selectSettings).navApp).toBe('system');
  });
});
