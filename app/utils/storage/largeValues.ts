import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ValueStore } from './valueStore';

export const largeValues: ValueStore = {
  async read(keys) {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  keys: () => AsyncStorage.getAllKeys(),
  // A phone runs one copy of the app.
  exclusive: (work) => work(),
};
