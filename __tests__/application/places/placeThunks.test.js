import { selectSavedPlaces } from '../../../src/application/places/placeSelectors';
import {
  deletePlace,
  editPlace,
  saveReminderWithPlace,
} from '../../../src/application/places/placeThunks';
import { convertSearchResultToPlace } from '../../../src/domain/places/places';
import { buildDraft, buildId, buildPlace } from '../../../test/builders';
import { launchPhone } from '../../../test/phone';

const STATION = convertSearchResultToPlace(buildPlace());

function saveReminderAtStation(phone, reminderIndex) {
  const values = buildDraft({
    id: buildId(reminderIndex),
    placeId: STATION.id,
    newPlace: STATION,
  });
  return phone.dispatch(saveReminderWithPlace(values));
}

it('stores a new place and its reminder in one transaction', async () => {
  const phone = await launchPhone();
  const setMany = jest.spyOn(phone.services.keyValueStore, 'setMany');

  await saveReminderAtStation(phone, 1);

  const transactions = setMany.mock.calls.map(call => JSON.stringify(call));
  expect(transactions.filter(text => text.includes(STATION.id))).toHaveLength(
    1,
  );
});

it('keeps the new name of a place that is chosen again', async () => {
  const phone = await launchPhone();
  await saveReminderAtStation(phone, 1);
  await phone.dispatch(
    editPlace(STATION.id, { name: 'Platform 14', address: '' }),
  );

  await saveReminderAtStation(phone, 2);

  expect(phone.select(selectSavedPlaces)).toMatchObject([
    { name: 'Platform 14' },
  ]);
});

it('saves a deleted place again, newer than its tombstone', async () => {
  const phone = await launchPhone();
  await saveReminderAtStation(phone, 1);
  await phone.dispatch(deletePlace(STATION.id));

  await saveReminderAtStation(phone, 2);

  expect(phone.select(selectSavedPlaces)).toEqual([
    buildPlace({ updatedAt: '2027-03-09T08:41:00.002Z' }),
  ]);
});
