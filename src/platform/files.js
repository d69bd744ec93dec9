import * as fs from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';

/**
 * @typedef {object} OpenedFile
 * @property {string} name
 * @property {number} size
 * @property {Uint8Array | null} bytes Null for a file that is larger than was allowed.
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

/** @param {string} path @param {number} size */
async function readPieces(path, size) {
  const bytes = new Uint8Array(size);
  for (let at = 0; at < size; at += PIECE_BYTES) {
    bytes.set(toByteArray(await fs.read(path, PIECE_BYTES, at, 'base64')), at);
  }
  return bytes;
}

/** @param {string} path @param {Uint8Array} bytes */
async function appendPieces(path, bytes) {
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
 * @param {number} maxBytes A larger file is not read.
 * @returns {Promise<OpenedFile | null>} Null if the dialog was cancelled.
 */
export async function openFile(maxBytes) {
  const [picked] = (await pick().catch(nullIfCancelled)) ?? [];
  if (!picked) return null;
  const name = picked.name ?? '';
  if (picked.size && picked.size > maxBytes) return { name, size: picked.size, bytes: null };
  const path = await pathOfCopy(picked.uri);
  try {
    const { size } = await fs.stat(path);
    return { name, size, bytes: size > maxBytes ? null : await readPieces(path, size) };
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
  await fs.writeFile(path, '');
  try {
    await appendPieces(path, bytes);
    const sourceUris = [`file://${encodeURI(path)}`];
    const options = { sourceUris, fileName: name, mimeType: type, copy: true };
    const [saved] = (await saveDocuments(options).catch(nullIfCancelled)) ?? [];
    if (saved?.error) throw new Error(saved.error);
    return Boolean(saved);
  } finally {
    await fs.unlink(path);
  }
}
