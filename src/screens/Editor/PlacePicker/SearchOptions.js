import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Chip, ChipGroup } from '../../../components/Chip';

/** `location` is the result of `useCurrentLocation`. */
export function SearchOptions({ location, onEnterManually }) {
  const { t } = useTranslation();
  const { status, enableLocation, disableLocation } = location;
  const isGranted = status === 'granted';
  const isLocating = status === 'locating';

  return (
    <>
      <ChipGroup>
        <Chip
          icon={isGranted ? 'crosshairs-gps' : 'crosshairs'}
          label={t(isLocating ? 'places.location.locating' : 'places.nearMe')}
          selected={isGranted}
          disabled={isLocating}
          onPress={isGranted ? disableLocation : enableLocation}
        />
        <Chip
          role="button"
          icon="pencil-outline"
          label={t('places.enterManually')}
          onPress={onEnterManually}
        />
      </ChipGroup>
      {status === 'denied' || status === 'unavailable' ? (
        <Banner
          icon="crosshairs-off"
          message={t(`places.location.${status}`)}
          onClose={disableLocation}
        />
      ) : null}
    </>
  );
}
