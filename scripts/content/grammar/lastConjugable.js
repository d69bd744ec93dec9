/** @import { Conjugable } from '../../../src/core/conjugation/conjugate.js' */
/** @import { Token } from '../furigana/tokenizer.js' */
import _ from 'lodash';
import { hepburnOf } from '../../../src/core/text/kana.js';
import { hasKanji } from '../../../src/core/text/markup.js';

/** JMdict's class for a word that the tokenizer found. @param {Token} token */
function classOf({ base, pos, inflection = '' }) {
  // The tokenizer takes による for a particle.
  if (pos.endsWith('連語') && base.endsWith('る')) return 'v5r';
  if (/^(?:いい|良い|よい|ない|無い)$/.test(base)) return null;
  if (/^形容詞|・タイ/.test(inflection)) return 'adj-i';
  if (/^[ある有在]+$/.test(base)) return 'v5r-i';
  if (inflection.startsWith('一段')) return 'v1';
  if (inflection.startsWith('カ変')) return 'vk';
  if (inflection.startsWith('サ変')) return 'vs-i';
  if (inflection.includes('ラ行特殊')) return 'v5aru';
  if (inflection.includes('カ行促音便')) return 'v5k-s';
  return inflection.startsWith('五段') ? `v5${hepburnOf(base.slice(-1))?.[0]}` : null;
}

/** The last verb or adjective of a text, as its dictionary form in kana. @param {Token[]} tokens @returns {Conjugable | undefined} */
export function lastConjugable(tokens) {
  const token = _.findLast(tokens, (one) => classOf(one) !== null);
  if (!token) return undefined;
  const { text, base, reading } = token;
  const wordClass = /** @type {string} */ (classOf(token));
  if (wordClass === 'vk') return { text: 'くる', wordClass };
  if (!hasKanji(base)) return { text: base, wordClass };
  const [ending, baseEnding] = [text, base].map((one) => one.match(/[ぁ-ゖ]*$/)?.[0] ?? '');
  const stem = (reading ?? '').slice(0, (reading ?? '').length - ending.length);
  return { text: stem + baseEnding, wordClass };
}
