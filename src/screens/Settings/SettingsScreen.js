// TODO: build this screen.
export function SettingsScreen() {
  return null;
}
