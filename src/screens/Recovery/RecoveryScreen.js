// TODO: build this screen.
export function RecoveryScreen() {
  return null;
}
