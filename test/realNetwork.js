import { WebSocket as NodeWebSocket } from 'ws';

const WAIT_TIMEOUT_MS = 30000;
const POLL_INTERVAL_MS = 25;

/** Unlike a phone's WebSocket, ws throws an error that has no listener. */
class PhoneWebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
}

/** Lets the real API client run in the current test file. */
export function enableRealNetwork() {
  jest.useRealTimers();
  global.WebSocket = PhoneWebSocket;
}

/** Repeats `assertion` until it passes. */
export async function waitUntil(assertion) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    try {
      return assertion();
    } catch {
      await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
  return assertion();
}
