import { promisify } from 'node:util';
import kuromoji from 'kuromoji';

/** @typedef {kuromoji.IpadicFeatures} Token */

/** @returns {Promise<(text: string) => Token[]>} */
export async function loadTokenizer() {
  const builder = kuromoji.builder({ dicPath: 'node_modules/kuromoji/dict' });
  const tokenizer = await promisify(builder.build.bind(builder))();
  return (text) => tokenizer.tokenize(text);
}
