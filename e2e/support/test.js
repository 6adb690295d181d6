import { expect, test as baseTest } from '@playwright/test';

/** Messages that libraries log under react-native-web, whatever the app does. */
const LIBRARY_MESSAGES = [
  '`useNativeDriver` is not supported',
  // Chromium's own line for a failed request, which the app reports itself.
  'Failed to load resource',
];

/** Returns a list that collects the errors and warnings of `context`'s pages. */
export function collectConsoleProblems(context) {
  const problems = [];
  context.on('weberror', webError => problems.push(webError.error().stack));
  context.on('console', message => {
    const text = message.text();
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !LIBRARY_MESSAGES.some(known => text.includes(known))) {
      problems.push(text);
    }
  });
  return problems;
}

/** Playwright's `test`, which also fails on a console error or warning. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const problems = collectConsoleProblems(context);
    await runTest(context);
    expect(problems, 'console errors and warnings').toEqual([]);
  },
});

export { expect };
