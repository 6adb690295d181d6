// TODO: build this screen.
export function AboutScreen() {
  return null;
}
