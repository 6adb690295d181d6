/** The icon and tone of each result of `selectSyncStatus`. */
export const STATUS_APPEARANCE = {
  off: { icon: 'cloud-outline', tone: 'primary' },
  syncing: { icon: 'cloud-sync-outline', tone: 'primary' },
  synced: { icon: 'cloud-check-outline', tone: 'success' },
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  throttled: { icon: 'cloud-clock-outline', tone: 'neutral' },
  failed: { icon: 'cloud-alert-outline', tone: 'error' },
  rejected: { icon: 'cloud-alert-outline', tone: 'warning' },
  keyMissing: { icon: 'key-alert-outline', tone: 'warning' },
  keyChanged: { icon: 'key-alert-outline', tone: 'warning' },
};
