/**
 * By how many characters a text is past a limit, or 0. 𠮟 is one character, though its length is 2.
 * @param {string} text @param {number} limit
 */
export const charactersOver = (text, limit) =>
  text.length <= limit ? 0 : Math.max(0, [...text].length - limit);
