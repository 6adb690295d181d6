// TODO: build this screen.
export function RestoreScreen() {
  return null;
}
