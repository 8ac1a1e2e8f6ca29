import './mockNativeModules';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { keyValueStore } from '../../src/platform/ios/keyValueStore';

test('writes to the named store that existing installations read', async () => {
  await keyValueStore.setItem('language', 'ja');

  expect(await createAsyncStorage('preferences').getItem('language')).toBe('ja');
});
