import {
  convertSearchResultToPlace,
  listPlaceSections,
  suggestPlaceZone,
} from '../../../src/domain/places/places';
import { buildId, buildPlace } from '../../../test/builders';

describe('listPlaceSections', () => {
  const cafe = buildPlace({
    id: buildId(202),
    name: 'Café Müller',
    address: '東京都千代田区',
  });
  const station = buildPlace();

  it.each(['CAFE', 'muller cafe', '千代田'])(
    'finds a saved place by %s',
    query => {
      expect(
        listPlaceSections(query, { savedPlaces: [cafe, station], results: [] }),
      ).toEqual([{ key: 'saved', data: [cafe] }]);
    },
  );

  it('lists the selected place once, before the other saved places', () => {
    expect(
      listPlaceSections('', {
        selectedPlace: station,
        savedPlaces: [cafe, station],
        results: [],
      }),
    ).toEqual([
      { key: 'selected', data: [station] },
      { key: 'saved', data: [cafe] },
    ]);
  });

  it('omits a result that is listed as saved', () => {
    expect(
      listPlaceSections('station', {
        savedPlaces: [station],
        results: [station, cafe],
      }),
    ).toEqual([
      { key: 'saved', data: [station] },
      { key: 'results', data: [cafe] },
    ]);
  });
});

describe('convertSearchResultToPlace', () => {
  it.each([undefined, null, 'Mars/Olympus'])('drops the zone %s', tz => {
    expect(convertSearchResultToPlace(buildPlace({ tz })).tz).toBeNull();
  });
});

describe('suggestPlaceZone', () => {
  it.each([
    ['Asia/Tokyo', 'Europe/Berlin', 'Asia/Tokyo'],
    ['Asia/Calcutta', 'Asia/Kolkata', null],
    [null, 'Europe/Berlin', null],
  ])(
    'for a place in %s and a reminder in %s returns %s',
    (tz, reminderZone, expected) => {
      expect(suggestPlaceZone(buildPlace({ tz }), reminderZone)).toBe(expected);
    },
  );
});
