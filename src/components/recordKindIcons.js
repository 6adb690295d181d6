export const RECORD_KIND_ICONS = {
  reminders: 'bell-outline',
  occurrences: 'history',
  places: 'map-marker-outline',
};
