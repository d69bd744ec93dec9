import AsyncStorage from '@react-native-async-storage/async-storage';

/** @param {string} key */
export const readValue = (key) => AsyncStorage.getItem(key);

/** @param {string} key @param {string} value */
export const writeValue = (key, value) => AsyncStorage.setItem(key, value);
