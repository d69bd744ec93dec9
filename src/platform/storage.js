import AsyncStorage from '@react-native-async-storage/async-storage';

// The library brings its own browser twin, on localStorage.

/** @param {string} key */
export const readValue = (key) => AsyncStorage.getItem(key);

/** @param {string} key @param {string} value */
export const writeValue = (key, value) => AsyncStorage.setItem(key, value);
