import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { selectSavedPlaces } from '../../../application/places/placeSelectors';
import { Banner } from '../../../components/Banner';
import { LoadingState } from '../../../components/LoadingState';
import { StackHeader } from '../../../components/StackHeader';
import {
  createManualPlace,
  listPlaceSections,
  MAX_PLACE_QUERY_LENGTH,
} from '../../../domain/places/places';
import { useFormPlace, useSetFields } from '../formHooks';
import { PickerScreen } from '../PickerScreen';
import { EmptyPlaceList } from './EmptyPlaceList';
import { PlaceDialog } from './PlaceDialog';
import { PlaceRow } from './PlaceRow';
import { SavedPlaceActions } from './SavedPlaceActions';
import { SearchOptions } from './SearchOptions';
import { useCurrentLocation } from './useCurrentLocation';
import { usePlaceSearch } from './usePlaceSearch';

const SECTION_ICONS = {
  selected: 'map-marker-check',
  saved: 'bookmark-outline',
  results: 'map-marker-outline',
};

export function PlacePickerScreen({ navigation }) {
  const { t } = useTranslation();
  const setFields = useSetFields();
  const selectedPlace = useFormPlace();
  const savedPlaces = useSelector(selectSavedPlaces);
  const location = useCurrentLocation();
  const [typedQuery, setTypedQuery] = useState('');
  const [manualPlace, setManualPlace] = useState(null);
  const [menuPlace, setMenuPlace] = useState(null);
  const query = typedQuery.trim();
  const { status, results, retrySearch } = usePlaceSearch(
    query,
    location.coordinates,
  );
  const sections = listPlaceSections(query, {
    selectedPlace,
    savedPlaces,
    results,
  });
  const hasRows = sections.length > 0;

  function isSaved(place) {
    return savedPlaces.some(({ id }) => id === place.id);
  }

  function choosePlace(place) {
    setFields({ placeId: place.id, newPlace: isSaved(place) ? null : place });
    navigation.popTo('ReminderForm');
  }

  function removePlace() {
    setFields({ placeId: null, newPlace: null });
    navigation.popTo('ReminderForm');
  }

  function startManualEntry() {
    setManualPlace(
      createManualPlace({ id: createUuid(), name: query, address: '' }),
    );
  }

  function finishManualEntry(fields) {
    setManualPlace(null);
    choosePlace({ ...manualPlace, ...fields });
  }

  function renderRow(place, section) {
    const hasMenu = section.key !== 'results' && isSaved(place);
    return (
      <PlaceRow
        place={place}
        icon={SECTION_ICONS[section.key]}
        onPress={() => choosePlace(place)}
        onOpenMenu={hasMenu ? () => setMenuPlace(place) : undefined}
      />
    );
  }

  const listHeader = (
    <>
      <SearchOptions location={location} onEnterManually={startManualEntry} />
      {status === 'failed' && hasRows ? (
        <Banner
          icon="cloud-off-outline"
          message={t('places.failed.title')}
          actionLabel={t('common.retry')}
          onAction={retrySearch}
        />
      ) : null}
    </>
  );

  return (
    <>
      <PickerScreen
        header={
          <StackHeader
            title={t('places.title')}
            actionLabel={selectedPlace && t('places.remove')}
            onAction={removePlace}
          />
        }
        search={{
          label: t('places.search'),
          autoFocus: !hasRows,
          maxLength: MAX_PLACE_QUERY_LENGTH,
          value: typedQuery,
          onChangeText: setTypedQuery,
        }}
        sections={sections}
        getSectionTitle={section => t(`places.sections.${section.key}`)}
        renderRow={renderRow}
        ListHeaderComponent={listHeader}
        ListFooterComponent={
          status === 'loading' && hasRows ? (
            <LoadingState message={t('places.searching')} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyPlaceList
            status={status}
            onEnterManually={startManualEntry}
            onRetry={retrySearch}
          />
        }
      />
      {manualPlace ? (
        <PlaceDialog
          title={t('places.manualTitle')}
          confirmLabel={t('common.done')}
          place={manualPlace}
          onSubmit={finishManualEntry}
          onCancel={() => setManualPlace(null)}
        />
      ) : null}
      {menuPlace ? (
        <SavedPlaceActions
          place={menuPlace}
          onClose={() => setMenuPlace(null)}
        />
      ) : null}
    </>
  );
}
