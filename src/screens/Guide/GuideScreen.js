// TODO: build this screen.
export function GuideScreen() {
  return null;
}
