import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { selectSavedPlaces } from '../../../application/placeSelectors';
import { Banner } from '../../../components/Banner';
import { LoadingState } from '../../../components/LoadingState';
import {
  createManualPlace,
  listPlaceSections,
  MAX_PLACE_QUERY_LENGTH,
} from '../../../domain/places';
import { useFormPlace, useSetFields } from '../formHooks';
import { PickerScreen } from '../PickerScreen';
import { EmptyPlaceList } from './EmptyPlaceList';
import { PlaceDialog } from './PlaceDialog';
import { PlaceRow } from './PlaceRow';
import { SavedPlaceActions } from './SavedPlaceActions';
import { SearchOptions } from './SearchOptions';
import { SelectedPlace } from './SelectedPlace';
import { useCurrentLocation } from './useCurrentLocation';
import { usePlaceSearch } from './usePlaceSearch';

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
  const sections = listPlaceSections(query, { savedPlaces, results });
  const hasRows = sections.length > 0;

  function choosePlace(place) {
    const isSaved = savedPlaces.some(({ id }) => id === place?.id);
    setFields({ placeId: place?.id ?? null, newPlace: isSaved ? null : place });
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
    const rowProps = { place, onPress: () => choosePlace(place) };
    if (section.key === 'results') {
      return <PlaceRow icon="map-marker-outline" {...rowProps} />;
    }
    const action = {
      icon: 'dots-horizontal',
      label: t('places.options', { name: place.name }),
      onPress: () => setMenuPlace(place),
    };
    return <PlaceRow icon="bookmark-outline" action={action} {...rowProps} />;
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
      {selectedPlace && query === '' ? (
        <SelectedPlace
          place={selectedPlace}
          onRemove={() => choosePlace(null)}
        />
      ) : null}
    </>
  );

  return (
    <>
      <PickerScreen
        title={t('places.title')}
        search={{
          label: t('places.search'),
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
