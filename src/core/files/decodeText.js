import Encoding from 'encoding-japanese';

/** The strictest first: most text in EUC-JP would pass for Shift_JIS. @type {import('encoding-japanese').Encoding[]} */
const ENCODINGS = ['JIS', 'UTF8', 'EUCJP', 'SJIS', 'UTF16'];

/** Null if the bytes are in no Japanese encoding. @param {Uint8Array} bytes */
export function decodeText(bytes) {
  if (bytes.length === 0) return '';
  const from = Encoding.detect(bytes, ENCODINGS);
  return from ? Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' }) : null;
}
