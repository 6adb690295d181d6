const OFFSET_PATTERN = /^(?:GMT|UTC)?([+-])(\d{1,2}):?([0-5]\d)?$/i;
const MAX_OFFSET_MIN = 18 * 60;

/**
 * Returns the minutes ahead of UTC for text such as 'GMT+05:30', 'GMT-0800' or
 * 'utc+9', or null for any other text.
 */
export function parseOffset(text) {
  const match = OFFSET_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, sign, hours, minutes = 0] = match;
  const magnitude = Number(hours) * 60 + Number(minutes);
  if (magnitude > MAX_OFFSET_MIN) {
    return null;
  }
  return sign === '-' && magnitude > 0 ? -magnitude : magnitude;
}

/** Formats minutes ahead of UTC as 'GMT', 'GMT-3' or 'GMT+5:45'. */
export function formatOffset(offsetMin) {
  if (offsetMin === 0) {
    return 'GMT';
  }
  const sign = offsetMin > 0 ? '+' : '-';
  const hours = Math.floor(Math.abs(offsetMin) / 60);
  const minutes = Math.abs(offsetMin) % 60;
  const minuteText = minutes ? `:${String(minutes).padStart(2, '0')}` : '';
  return `GMT${sign}${hours}${minuteText}`;
}
