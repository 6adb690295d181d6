// TODO: build this screen.
export function EditorScreen() {
  return null;
}
