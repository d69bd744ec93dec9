import CRC32 from 'crc-32';
import { strToU8, unzipSync } from 'fflate';
import { decodeText } from './decodeText.js';

const DIRECTORY_ENTRY = { signature: 0x02014b50, checksumAt: 16, length: 46 };

/** @param {Uint8Array} start */
export const isZip = (start) => start[0] === 0x50 && start[1] === 0x4b && start[2] === 3;

/** fflate neither checks nor tells the checksums that a zip's directory lists. @param {Uint8Array} bytes */
function checksumsIn(bytes) {
  const { signature, checksumAt, length } = DIRECTORY_ENTRY;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const checksums = new Set();
  const last = bytes.length - length;
  for (let at = bytes.indexOf(0x50); at >= 0 && at <= last; at = bytes.indexOf(0x50, at + 1)) {
    if (view.getUint32(at, true) === signature) checksums.add(view.getInt32(at + checksumAt, true));
  }
  return checksums;
}

/** Many zips do not say how their names are encoded, and fflate then gives a byte a character. @param {string} name */
const decodeName = (name) =>
  /[^ -ÿ]/.test(name) ? name : (decodeText(strToU8(name, true)) ?? name);

/**
 * The files of a zip, each unpacked only when it is read. Damage throws.
 * @param {Uint8Array} bytes
 */
export function openZip(bytes) {
  const checksums = checksumsIn(bytes);
  /** @type {{ path: string, size: number, read: () => Uint8Array }[]} */
  const files = [];
  /** @param {string} name */
  function read(name) {
    const { [name]: contents } = unzipSync(bytes, { filter: (file) => file.name === name });
    if (!checksums.has(CRC32.buf(contents))) throw new Error(`${name} fails its checksum.`);
    return contents;
  }
  unzipSync(bytes, {
    filter({ name, originalSize: size }) {
      const path = decodeName(name).normalize('NFC').replace(/\\/g, '/');
      files.push({ path, size, read: () => read(name) });
      return false;
    },
  });
  return files;
}
