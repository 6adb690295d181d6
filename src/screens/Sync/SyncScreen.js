// TODO: build this screen.
export function SyncScreen() {
  return null;
}
