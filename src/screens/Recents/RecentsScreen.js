// TODO: build this screen.
export function RecentsScreen() {
  return null;
}
