// TODO: build this screen.
export function PremiumScreen() {
  return null;
}
