import moment from 'moment';

// The pickers edit a wall date or time as UTC, which has no daylight-saving gap
// and does not depend on the device's zone or on its time zone data.
export const PICKER_ZONE = 'UTC';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export function convertValueToPickerDate(value, mode) {
  return moment.utc(value, VALUE_FORMATS[mode]).toDate();
}

export function convertPickerDateToValue(pickerDate, mode) {
  return moment.utc(pickerDate).format(VALUE_FORMATS[mode]);
}
