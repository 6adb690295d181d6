// TODO: build this screen.
export function FeedbackScreen() {
  return null;
}
