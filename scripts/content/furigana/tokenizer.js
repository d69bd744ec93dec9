import { promisify } from 'node:util';
import kuromoji from 'kuromoji';
import _ from 'lodash';
import { toHiragana } from '../../../src/core/text/kana.js';

/**
 * @typedef {object} Token
 * @property {string} text
 * @property {string} base Its dictionary form.
 * @property {string | null} reading In hiragana; null for a word that the tokenizer does not know.
 * @property {string} pos IPADIC's class and subclasses, such as 名詞,接尾,助数詞.
 * @property {string} [inflection] How it conjugates and its form, such as 一段,連用形.
 * @property {boolean} [settled] Whether JMdict has had the last word on its reading.
 *
 * @typedef {(text: string) => Token[]} Tokenize
 */

/** @param {kuromoji.IpadicFeatures} features @returns {Token} */
const toToken = ({ surface_form, basic_form, reading, pos, ...rest }) => ({
  text: surface_form,
  base: basic_form === '*' ? surface_form : basic_form,
  reading: reading ? toHiragana(reading) : null,
  pos: [pos, rest.pos_detail_1, rest.pos_detail_2].join(),
  inflection: [rest.conjugated_type, rest.conjugated_form].join(),
});

/** @param {Token[]} tokens */
export const textOf = (tokens) => tokens.map(({ text }) => text).join('');

/** @type {() => Promise<Tokenize>} */
export const loadTokenizer = _.once(async () => {
  const builder = kuromoji.builder({ dicPath: 'node_modules/kuromoji/dict' });
  const tokenizer = await promisify(builder.build.bind(builder))();
  // The build asks for most sentences several times. They share their tokens, which nothing may change.
  const tokenOf = _.memoize(toToken, ({ word_id, word_type, surface_form }) =>
    word_type === 'KNOWN' ? word_id : `${word_id} ${surface_form}`,
  );
  const tokensOf = _.memoize((/** @type {string} */ text) => tokenizer.tokenize(text).map(tokenOf));
  return (/** @type {string} */ text) => [...tokensOf(text)];
});
