import AsyncStorage from "@react-native-async-storage/async-storage";

export const storage = {
  readItem: (key) => AsyncStorage.getItem(key),
  writeItem: (key, text) => AsyncStorage.setItem(key, text),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
