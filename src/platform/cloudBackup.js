// Android's cloud backup takes the app's whole `databases` folder, and takes nothing once that is over
// its quota. Its rules have no wildcard, so a file is left out by moving it to the `files` folder.
import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

const QUOTA_BYTES = 25 * 2 ** 20;
/** For the settings, and so that the learner hears of it before the backups stop. */
const MARGIN_BYTES = 2 ** 20;

const LEFT_OUT = fs.DocumentDirectoryPath;
const BACKED_UP = LEFT_OUT.replace(/[^/]+$/, 'databases');

/** Learner files and their journals. iOS has no such quota, so none count there. @param {string} folder */
async function learnerFilesIn(folder) {
  if (Platform.OS !== 'android' || !(await fs.exists(folder))) return [];
  return (await fs.readDir(folder)).filter(({ name }) => /^learner(-\d+)?\.db/.test(name));
}

/** @param {string} from @param {string} to @param {(name: string) => boolean} isChosen */
async function moveFiles(from, to, isChosen) {
  for (const { name, path } of await learnerFilesIn(from)) {
    if (isChosen(name)) await fs.moveFile(path, `${to}/${name}`);
  }
}

/** Leaves every other learner file out of the backup. They must be closed. @param {string} fileName */
export const backUpOnly = (fileName) =>
  moveFiles(BACKED_UP, LEFT_OUT, (name) => !name.startsWith(fileName));

/** Brings a file back to where SQLite looks for it, whatever a kill left half moved. @param {string} fileName */
export const takeIntoUse = (fileName) =>
  moveFiles(LEFT_OUT, BACKED_UP, (name) => name.startsWith(fileName));

/** A phone that was set up from a backup lacks the files that were left out of it. @param {string} fileName */
export const wasLeftBehind = async (fileName) =>
  Platform.OS === 'android' &&
  !(await fs.exists(`${BACKED_UP}/${fileName}`)) &&
  !(await fs.exists(`${LEFT_OUT}/${fileName}`));

export async function isOverQuota() {
  const files = await learnerFilesIn(BACKED_UP);
  return files.reduce((sum, { size }) => sum + Number(size), 0) > QUOTA_BYTES - MARGIN_BYTES;
}
