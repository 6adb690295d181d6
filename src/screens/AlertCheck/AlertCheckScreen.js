// TODO: build this screen.
export function AlertCheckScreen() {
  return null;
}
