import { isDaytime } from '../domain/time/hourBands';
import { Icon } from './Icon';

const SIZE = 14;

export function DayNightIcon({ time }) {
  return isDaytime(time) ? (
    <Icon name="white-balance-sunny" size={SIZE} color="dayIcon" />
  ) : (
    <Icon name="moon-waning-crescent" size={SIZE} color="primary" />
  );
}
