export function createClock() {
  return { getNowMs: () => Date.now() };
}
