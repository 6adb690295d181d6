import { emitNativeEvent } from '../../test/nativeModules/eventEmitter';
import { startProcess } from '../../test/nativeModules/startProcess';
import { flushPromises } from '../../test/phone';

let network;
let netInfoModule;

beforeEach(() => {
  global.fetch = jest.fn(() => new Promise(() => {}));
  netInfoModule = startProcess('ios').nativeModules.RNCNetInfo;
  network = require('../../src/adapters/network').createNetwork();
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports the native state %s as %s', async (isConnected, expected) => {
  netInfoModule.getCurrentState.mockResolvedValue({ isConnected });

  expect(await network.isConnected()).toBe(expected);
});

it('reports a lost connection', async () => {
  const handler = jest.fn();
  network.onConnectionChange(handler);
  await flushPromises();

  emitNativeEvent('netInfo.networkStatusDidChange', { isConnected: false });

  expect(handler).toHaveBeenLastCalledWith(false);
});

it('sends no reachability request', async () => {
  await network.isConnected();

  expect(global.fetch).not.toHaveBeenCalled();
});
