import AsyncStorage from '@react-native-async-storage/async-storage'

/** Small settings that outlive a restart. Nothing secret or personal belongs here. */
export const preferences = {
  get: (key: string) => AsyncStorage.getItem(key),
  set: (key: string, value: string) => AsyncStorage.setItem(key, value),
  remove: (key: string) => AsyncStorage.removeItem(key),
}
