import { CachesDirectoryPath, readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';

/**
 * @typedef {object} OpenedFile
 * @property {string} name
 * @property {number} size
 * @property {Uint8Array | null} bytes Null for a file that is larger than was allowed.
 */

/** @param {unknown} error */
function nullIfCancelled(error) {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

/**
 * Lets the learner choose a file. Every kind is offered, since apps label the same file differently.
 * @param {number} maxBytes A larger file is not read.
 * @returns {Promise<OpenedFile | null>} Null if the dialog was cancelled.
 */
export async function openFile(maxBytes) {
  const [picked] = (await pick().catch(nullIfCancelled)) ?? [];
  if (!picked) return null;
  const { uri, size } = picked;
  const name = picked.name ?? '';
  // Some of Android's providers give no size.
  if (size !== null && size > maxBytes) return { name, size, bytes: null };
  // iOS gives the URL of a copy, which is read by its path. Android's content URI is read as it is.
  const path = uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
  const bytes = toByteArray(await readFile(path, 'base64'));
  return { name, size: bytes.length, bytes: bytes.length > maxBytes ? null : bytes };
}

/**
 * Lets the learner choose where a file goes.
 * @param {{ name: string, type: string, bytes: Uint8Array }} file `type` is a MIME type.
 * @returns {Promise<boolean>} False if the dialog was cancelled.
 */
export async function saveFile({ name, type, bytes }) {
  const path = `${CachesDirectoryPath}/${name}`;
  await writeFile(path, fromByteArray(bytes), 'base64');
  try {
    const sourceUris = [`file://${encodeURI(path)}`];
    const options = { sourceUris, fileName: name, mimeType: type, copy: true };
    const [saved] = (await saveDocuments(options).catch(nullIfCancelled)) ?? [];
    if (saved?.error) throw new Error(saved.error);
    return Boolean(saved);
  } finally {
    await unlink(path);
  }
}
