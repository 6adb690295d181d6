import { createPlaceSearch } from '../../src/adapters/placeSearch';
import { buildPlace } from '../../test/builders';

const { searchPlaces } = createPlaceSearch('http://localhost/api');

function mockResponse(body, status = 200) {
  return jest
    .spyOn(global, 'fetch')
    .mockImplementation(async () => Response.json(body, { status }));
}

function getRequestUrl(fetchMock) {
  return new URL(fetchMock.mock.lastCall[0].url);
}

afterEach(() => jest.restoreAllMocks());

it('returns the places of GET /places/search', async () => {
  const fetchMock = mockResponse([buildPlace()]);

  const places = await searchPlaces({
    query: 'tokyo',
    near: null,
    language: 'en',
  });

  expect(getRequestUrl(fetchMock).href).toBe(
    'http://localhost/api/places/search?q=tokyo&language=en',
  );
  expect(places).toEqual([buildPlace()]);
});

it('sends the query as plain text beside the coordinates', async () => {
  const fetchMock = mockResponse([]);
  const query = 'A&lat=0 #1 100% + 東京';

  await searchPlaces({ query, near: { lat: 51.5, lon: 0 }, language: 'ja' });

  expect(Object.fromEntries(getRequestUrl(fetchMock).searchParams)).toEqual({
    q: query,
    lat: '51.5',
    lon: '0',
    language: 'ja',
  });
});

it('rejects with the status of a refused request', async () => {
  mockResponse({ code: 'rate_limited', message: 'Too many requests' }, 429);

  await expect(searchPlaces({ query: 'tokyo' })).rejects.toMatchObject({
    status: 429,
  });
});
