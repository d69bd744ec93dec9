// Thousands of answers are another one with のです. A mark on that one takes far less room.
/** @typedef {{ fair: string[], near: string[] }} Answers */
import difference from 'lodash/difference.js';

const MARK = '+';

/** @param {string} plain */
const explained = (plain) => `${plain.replace(/だ$/, 'な')}のです`;

/** @param {Answers} answers @returns {Answers} */
export function packAnswers({ fair, near }) {
  const marked = [...fair, ...near].filter(
    (answer) => !answer.endsWith('のです') && near.includes(explained(answer)),
  );
  const mark = (/** @type {string} */ answer) => (marked.includes(answer) ? answer + MARK : answer);
  return { fair: fair.map(mark), near: difference(near, marked.map(explained)).map(mark) };
}

/** @param {Answers} packed @returns {Answers} */
export function unpackAnswers({ fair, near }) {
  const unmark = (/** @type {string} */ answer) => answer.replace(MARK, '');
  const marked = [...fair, ...near].filter((answer) => answer.endsWith(MARK)).map(unmark);
  return { fair: fair.map(unmark), near: [...near.map(unmark), ...marked.map(explained)] };
}
