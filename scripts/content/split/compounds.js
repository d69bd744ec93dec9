/** @import { BuildEntry } from '../mergeEntries.js' */
/** @import { Source } from './exercises.js' */
import { isReadSo } from '../../../src/core/split/hints.js';
import { toPassage } from '../../../src/core/split/passage.js';
import { isHiragana } from '../../../src/core/text/kana.js';

const COMPOUND = /^[一-鿿]{3,6}$/;
/** Of the rare ones, which are very many. */
const ONE_IN = 8;
const FRAMES = [
  ['', 'は'],
  ['その', 'を'],
  ['、', 'の'],
  ['が', 'に'],
  ['、', 'で'],
];

/**
 * News makes compounds that no dictionary has. JMdict's own, with their entries hidden, show how
 * the parts of those are read: 館 after a noun is かん, and not やかた.
 * @param {BuildEntry[]} entries
 * @returns {Source[]}
 */
export const compoundSources = (entries) =>
  entries
    .filter(({ headword, reading }) => COMPOUND.test(headword) && isHiragana(reading))
    .filter(({ common }, at) => common || at % ONE_IN === 0)
    .map(({ headword, reading }, at) => ({
      text: headword,
      make() {
        const [before, after] = FRAMES[at % FRAMES.length];
        const passage = toPassage([{ text: before }, { text: headword, reading }, { text: after }]);
        const [from, to] = [before.length, before.length + headword.length];
        return {
          passage,
          isHidden: ({ start, end }) =>
            (start === from && end === to) || [from, to].some((cut) => start < cut && cut < end),
          faultOf(piece) {
            if (piece.end <= from || piece.start >= to) return 0;
            const isWord = (piece.word && !piece.inflection) || piece.name || piece.isNumber;
            return !isWord || !isReadSo(passage, piece) ? 1 : piece.name ? 0.25 : 0;
          },
          mustBeWhole: true,
        };
      },
    }));
