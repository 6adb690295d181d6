// TODO: build this screen.
export function DetailScreen() {
  return null;
}
