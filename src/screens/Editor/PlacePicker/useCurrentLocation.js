import { useState } from 'react';

import { useServices } from '../../../hooks/useServices';

const DISABLED_LOCATION = { status: 'disabled' };

/**
 * The device's position, read only when the user asks. `status` is 'disabled',
 * 'locating', 'granted', 'denied' or 'unavailable'.
 */
export function useCurrentLocation() {
  const { geolocation } = useServices();
  const [location, setLocation] = useState(DISABLED_LOCATION);

  return {
    status: location.status,
    coordinates: location.status === 'granted' ? location : null,
    async enableLocation() {
      setLocation({ status: 'locating' });
      setLocation(await geolocation.getCoordinates());
    },
    disableLocation: () => setLocation(DISABLED_LOCATION),
  };
}
