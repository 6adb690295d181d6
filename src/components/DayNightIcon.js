import { isDaytime } from '../domain/time/hourBands';
import { Icon } from './Icon';

export function DayNightIcon({ time, size = 14 }) {
  return isDaytime(time) ? (
    <Icon name="white-balance-sunny" size={size} color="warning" />
  ) : (
    <Icon name="moon-waning-crescent" size={size} color="primary" />
  );
}
