// TODO: build this screen.
export function ImportScreen() {
  return null;
}
