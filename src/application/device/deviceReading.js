import { MINUTE_MS } from '../../domain/time/calendar';
import { resolveZoneId } from '../../domain/time/zoneCatalog';
import { isSupportedZone } from '../../domain/time/zones';

export function readDevice({ clock, device }) {
  return {
    minuteStartMs: Math.floor(clock.getNowMs() / MINUTE_MS) * MINUTE_MS,
    uses24HourClock: device.uses24HourClock(),
    firstWeekday: device.getFirstWeekday(),
  };
}

/** The device's zone by its canonical id, or UTC if no rules exist for it. */
export function readDeviceZone({ device }) {
  const tz = device.getTimeZone();
  return resolveZoneId(tz) ?? (isSupportedZone(tz) ? tz : 'UTC');
}
