import { nativeNetInfo } from './mockNativeModules';
import { network } from '../../src/platform/ios/network';

test.each([
  ['none', false, true],
  ['unknown', false, false],
  ['wifi', true, false],
])(
  'connection type %s (isConnected %s) gives isOffline %s',
  async (type, isConnected, expected) => {
    nativeNetInfo.getCurrentState.mockResolvedValue({ type, isConnected });

    expect(await network.isOffline()).toBe(expected);
  },
);

test('sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
  nativeNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

  await network.isOffline();

  expect(fetchSpy).not.toHaveBeenCalled();
});
