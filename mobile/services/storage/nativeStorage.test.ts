import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeKeyValueStorage } from './nativeStorage';

test('a value that iOS cannot read costs no other value', async () => {
  await nativeKeyValueStorage.setItems([['intact', 'value']]);
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Failed to read storage file.'));

  expect(await nativeKeyValueStorage.getItems(['corrupt', 'intact'])).toEqual([
    ['intact', 'value'],
  ]);
});
