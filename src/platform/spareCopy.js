// A plain file, which outlives AsyncStorage: Android replaces that with an empty one when it is damaged.
import * as fs from '@dr.pogodin/react-native-fs';

/** @param {string} key */
const pathOf = (key) => `${fs.DocumentDirectoryPath}/${key}.spare`;

/** @param {string} key @returns {Promise<string | null>} */
export const readSpareCopy = async (key) =>
  (await fs.exists(pathOf(key))) ? fs.readFile(pathOf(key)) : null;

/** @param {string} key @param {string} value */
export const writeSpareCopy = (key, value) => fs.writeFile(pathOf(key), value);
