import { renderWithProviders } from '../../test/nativeModules/renderWithProviders';
import { startProcess } from '../../test/nativeModules/startProcess';

function loadPlaceMap(platform, hasMapsKey) {
  const { ZonebellBuildSettings } = startProcess(platform).nativeModules;
  ZonebellBuildSettings.getConstants.mockReturnValue({ hasMapsKey });
  return require('../../src/adapters/PlaceMap').createPlaceMap();
}

it('provides no map on Android without a maps key', () => {
  expect(loadPlaceMap('android', false)).toBeNull();
});

it.each([
  ['ios', false],
  ['android', true],
])('centers the map on the place on %s', async (platform, hasMapsKey) => {
  const PlaceMap = loadPlaceMap(platform, hasMapsKey);

  const screen = await renderWithProviders(
    <PlaceMap lat={35.68} lon={139.77} name="Tokyo Station" />,
  );

  const [mapView] = screen.getByLabelText('Tokyo Station').children;
  expect(mapView.props.region).toMatchObject({
    latitude: 35.68,
    longitude: 139.77,
  });
});
