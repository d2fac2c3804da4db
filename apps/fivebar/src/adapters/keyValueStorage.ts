import type { KeyValueStorage } from '@fivebar/shared-services';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const keyValueStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
};
