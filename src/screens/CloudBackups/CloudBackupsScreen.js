// TODO: build this screen.
export function CloudBackupsScreen() {
  return null;
}
