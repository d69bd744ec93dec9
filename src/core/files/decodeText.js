import Encoding from 'encoding-japanese';

/** The strictest first: most text in EUC-JP would pass for Shift_JIS. @type {import('encoding-japanese').Encoding[]} */
const ENCODINGS = ['JIS', 'UTF8', 'EUCJP', 'SJIS', 'UTF16'];

const ESCAPE = 0x1b;

/**
 * The library takes no text with an escape for UTF-8. Only $ or ( after one belongs to ISO-2022-JP.
 * @param {number} byte @param {number} at @param {Uint8Array} bytes
 */
const isNoStray = (byte, at, bytes) => byte !== ESCAPE || [0x24, 0x28].includes(bytes[at + 1]);

/** Null if the bytes are in no Japanese encoding. @param {Uint8Array} bytes */
export function decodeText(bytes) {
  if (bytes.length === 0) return '';
  const from = Encoding.detect(bytes.includes(ESCAPE) ? bytes.filter(isNoStray) : bytes, ENCODINGS);
  // The engine's own is many times as fast, but on a phone knows only UTF-8.
  if (from === 'UTF8') return new TextDecoder().decode(bytes);
  return from ? Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' }) : null;
}
