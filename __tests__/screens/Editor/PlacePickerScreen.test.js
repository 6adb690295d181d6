import { screen } from '@testing-library/react-native';

import { selectSavedPlaces } from '../../../src/application/places/placeSelectors';
import { buildId, buildPlace, buildReminder } from '../../../test/builders';
import {
  choosePlace,
  saveAndReadReminder,
  searchPlaces,
  startEditing,
  startNewReminder,
  typePlaceQuery,
  typeText,
  waitForPlaceSearch,
} from '../../../test/editor';
import { pressControl, runInAct } from '../../../test/renderApp';

const OFFICE = buildPlace({ name: 'Office' });

async function openPicker(options) {
  const phone = await startNewReminder(options);
  await pressControl(/^Location, /);
  return phone;
}

function editOfficeReminder() {
  return startEditing(buildReminder({ placeId: OFFICE.id }), {
    places: [OFFICE],
  });
}

async function deleteOffice() {
  await pressControl('Options for Office');
  await pressControl('Delete');
  await pressControl('Delete');
}

function listSavedNames(phone) {
  return phone.select(selectSavedPlaces).map(place => place.name);
}

describe('search', () => {
  it('sends one request after typing pauses', async () => {
    const { services } = await openPicker();

    await typePlaceQuery('to');
    await searchPlaces('tokyo ');

    expect(services.placeSearch.state.requests).toEqual([
      { query: 'tokyo', near: null, language: 'en' },
    ]);
  });

  it('ignores the late response to an earlier query', async () => {
    const { services } = await openPicker();
    let resolveFirstRequest;
    jest.spyOn(services.placeSearch, 'searchPlaces').mockReturnValueOnce(
      new Promise(resolve => {
        resolveFirstRequest = resolve;
      }),
    );
    await searchPlaces('tokyo');
    await searchPlaces('berlin');

    await runInAct(() => resolveFirstRequest([buildPlace()]));

    expect(screen.getByText('Berlin Hauptbahnhof')).toBeOnTheScreen();
    expect(screen.queryByText('Tokyo Station')).not.toBeOnTheScreen();
  });

  it('says so when nothing matches', async () => {
    await openPicker();

    await searchPlaces('qqqq');

    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { services } = await openPicker();
    await runInAct(() => services.network.setConnected(false));

    await searchPlaces('tokyo');

    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  });

  it('resumes when the connection returns', async () => {
    const { services } = await openPicker();
    await runInAct(() => services.network.setConnected(false));
    await searchPlaces('tokyo');

    await runInAct(() => services.network.setConnected(true));
    await waitForPlaceSearch();

    expect(screen.getByText('Tokyo Station')).toBeOnTheScreen();
  });

  it('offers Retry after a failed request', async () => {
    const { services } = await openPicker();
    jest
      .spyOn(services.placeSearch, 'searchPlaces')
      .mockRejectedValueOnce(new Error('status 500'));
    await searchPlaces('tokyo');
    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();

    await pressControl('Retry');
    await waitForPlaceSearch();

    expect(screen.getByText('Tokyo Station')).toBeOnTheScreen();
  });
});

describe('the current location', () => {
  it('is rounded before it is sent', async () => {
    const { services } = await openPicker();
    await pressControl('Near me', 'checkbox');

    await searchPlaces('station');

    expect(services.placeSearch.state.requests[0].near).toEqual({
      lat: 52.5,
      lon: 13.4,
    });
  });

  it.each([
    ['denied', /^Location access is off/],
    ['unavailable', /^Couldn’t find where you are/],
  ])(
    'leaves search text-only when it is %s',
    async (status, expectedNotice) => {
      const { services } = await openPicker();
      services.geolocation.state.result = { status };
      await pressControl('Near me', 'checkbox');

      await searchPlaces('station');

      expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
      expect(services.placeSearch.state.requests[0].near).toBeNull();
    },
  );
});

describe('a chosen place', () => {
  it('is saved with its reminder', async () => {
    const phone = await startNewReminder();
    await choosePlace('Tokyo Station');
    expect(listSavedNames(phone)).toEqual([]);

    const { placeId } = await saveAndReadReminder(phone);

    expect(phone.select(selectSavedPlaces)).toMatchObject([
      { id: placeId, name: 'Tokyo Station', lat: 35.6812, lon: 139.7671 },
    ]);
  });

  it('offers its zone in one tap', async () => {
    await startNewReminder();
    await choosePlace('Tokyo Station');

    await pressControl(/^Use Tokyo time/);

    expect(screen.getByLabelText(/^Time zone, Tokyo, /)).toBeOnTheScreen();
  });

  it('does not offer its zone again on a later edit', async () => {
    await editOfficeReminder();

    expect(screen.queryByText('Use Tokyo time')).not.toBeOnTheScreen();
  });

  it('can be removed from the reminder and stays saved', async () => {
    const phone = await editOfficeReminder();
    await pressControl('Location, Office');

    await pressControl('Remove');

    expect(await saveAndReadReminder(phone)).toMatchObject({ placeId: null });
    expect(listSavedNames(phone)).toEqual(['Office']);
  });

  it('stays linked when it has not synced to this device yet', async () => {
    const placeId = buildId(250);
    const phone = await startEditing(buildReminder({ placeId }));

    await typeText('Title', 'Minerals');

    expect(await saveAndReadReminder(phone)).toMatchObject({
      title: 'Minerals',
      placeId,
    });
  });
});

describe('manual entry', () => {
  it('saves the query as a name, with an address and no coordinates', async () => {
    const phone = await openPicker();
    await typePlaceQuery('Hotel Sakura');
    await pressControl('Enter manually');
    await typeText('Address', '2-21-4 Kanda, Tokyo');
    await pressControl('Done');

    const { placeId } = await saveAndReadReminder(phone);

    expect(phone.select(selectSavedPlaces)).toMatchObject([
      {
        id: placeId,
        name: 'Hotel Sakura',
        address: '2-21-4 Kanda, Tokyo',
        lat: null,
        lon: null,
      },
    ]);
  });

  it('requires a name', async () => {
    await openPicker();
    await pressControl('Enter manually');

    await pressControl('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });
});

describe('a saved place', () => {
  it('can be found and chosen offline', async () => {
    const phone = await openPicker({ records: { places: [OFFICE] } });
    await runInAct(() => phone.services.network.setConnected(false));
    await searchPlaces('offi');

    await pressControl(/^Office, /);

    expect(await saveAndReadReminder(phone)).toMatchObject({
      placeId: OFFICE.id,
    });
  });

  it('can be renamed', async () => {
    const phone = await openPicker({ records: { places: [OFFICE] } });
    await pressControl('Options for Office');
    await pressControl('Rename');

    await typeText('Name', 'Head office');
    await pressControl('Save');

    expect(listSavedNames(phone)).toEqual(['Head office']);
  });

  it('states how many reminders use it before it is deleted', async () => {
    await editOfficeReminder();
    await pressControl('Location, Office');
    await pressControl('Options for Office');

    await pressControl('Delete');

    expect(
      screen.getByText('1 reminder will lose this location.'),
    ).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    const phone = await openPicker({ records: { places: [OFFICE] } });

    await deleteOffice();

    expect(listSavedNames(phone)).toEqual([]);
  });

  it('can be restored with Undo', async () => {
    const phone = await openPicker({ records: { places: [OFFICE] } });
    await deleteOffice();

    await pressControl('Undo');

    expect(listSavedNames(phone)).toEqual(['Office']);
  });
});
