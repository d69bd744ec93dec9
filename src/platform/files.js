import * as fs from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';

/**
 * @typedef {object} ChosenFile
 * @property {string} name
 * @property {number} size
 * @property {(at: number, length: number) => Promise<Uint8Array>} read Gives less at the file's end.
 */

/** A large file in one piece would hold up the screen, and could exhaust Android's memory. */
const PIECE_BYTES = 512 * 1024;

/** Whether `saveFile` knows that the file was kept. */
export const seesSaveEnd = /** @type {boolean} */ (true);

/** @param {unknown} error */
function nullIfCancelled(error) {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

/** @param {string} path @param {number} start @param {number} size */
async function readPieces(path, start, size) {
  const bytes = new Uint8Array(size);
  for (let at = 0; at < size; at += PIECE_BYTES) {
    const length = Math.min(PIECE_BYTES, size - at);
    bytes.set(toByteArray(await fs.read(path, length, start + at, 'base64')), at);
  }
  return bytes;
}

/** @param {string} path @param {Uint8Array} bytes */
export async function writePieces(path, bytes) {
  await fs.writeFile(path, '');
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    await fs.appendFile(path, fromByteArray(bytes.subarray(at, at + PIECE_BYTES)), 'base64');
  }
}

/**
 * iOS hands over a copy already. Android gives a stream, which may have no size and no way to seek.
 * @param {string} uri
 */
async function pathOfCopy(uri) {
  if (uri.startsWith('file://')) return decodeURIComponent(uri.slice('file://'.length));
  const path = `${fs.CachesDirectoryPath}/opened`;
  await fs.copyFile(uri, path);
  return path;
}

/**
 * Lets the learner choose a file. Every kind is offered, since apps label the same file differently.
 * @template Result
 * @param {(file: ChosenFile) => Promise<Result>} onChosen It can read the file until it ends.
 * @returns {Promise<Result | null>} Null if the dialog was cancelled.
 */
export async function withChosenFile(onChosen) {
  const [picked] = (await pick().catch(nullIfCancelled)) ?? [];
  if (!picked) return null;
  const path = await pathOfCopy(picked.uri);
  try {
    const size = Number((await fs.stat(path)).size);
    return await onChosen({
      name: picked.name ?? '',
      size,
      read: (at, length) => readPieces(path, at, Math.min(length, size - at)),
    });
  } finally {
    await fs.unlink(path);
  }
}

/**
 * Lets the learner choose where a file goes.
 * @param {{ name: string, type: string, bytes: Uint8Array }} file `type` is a MIME type.
 * @returns {Promise<boolean>} False if the dialog was cancelled.
 */
export async function saveFile({ name, type, bytes }) {
  const path = `${fs.CachesDirectoryPath}/${name}`;
  try {
    await writePieces(path, bytes);
    const sourceUris = [`file://${encodeURI(path)}`];
    const options = { sourceUris, fileName: name, mimeType: type, copy: true };
    const [saved] = (await saveDocuments(options).catch(nullIfCancelled)) ?? [];
    if (saved?.error) throw new Error(saved.error);
    return Boolean(saved);
  } finally {
    await fs.unlink(path);
  }
}
