import { format } from 'node:util';

// A test that expects console output mocks the method itself.
for (const method of ['error', 'warn']) {
  let messages;

  beforeEach(() => {
    messages = [];
    console[method] = (...args) => messages.push(format(...args));
  });

  afterEach(() => {
    if (messages.length > 0) {
      throw new Error(`Unexpected console.${method}:\n${messages.join('\n')}`);
    }
  });
}
