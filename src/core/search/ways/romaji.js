/** @import { Probe } from '../probes.js' */
import { isHiragana } from '../../text/kana.js';
import { soundKey } from '../indexKeys.js';
import { BAND, probe, wholeTerm } from '../probes.js';
import { readRomaji } from '../romaji.js';
import { EDGE, STANDING } from '../terms.js';
import { shortenVowels, withAnyLength } from '../vowelLength.js';
import { conjugationProbes, withoutNotation } from './japanese.js';
import { withDoubledConsonant } from './slip.js';

/** How many of the kana that the letters may spell are also tried as a conjugation or a part. */
const TRIED_FURTHER = 3;

/** "tokyo" for とうきょう. @param {string} kana @param {Partial<Probe>} details */
function unmarkedLength(kana, details) {
  if (!isHiragana(kana)) return [];
  return [
    wholeTerm(BAND.near, kana, {
      rivalsExact: true,
      ...details,
      pattern: new RegExp(EDGE + withAnyLength(kana) + EDGE),
      word: null,
      keys: [soundKey(shortenVowels(kana))],
      // At a distance, so that "tori" is still 鳥 before 通り.
      distance: Math.max(1, details.distance ?? 0),
    }),
  ];
}

/** A noun before する may have its length unmarked too: "benkyo shimasu". @param {string} kana @param {Partial<Probe>} details */
const conjugations = (kana, details) =>
  conjugationProbes(kana, details).flatMap((one) =>
    one.word && one.classes?.includes('vs') ? [one, ...unmarkedLength(one.word, one)] : one,
  );

/** A doubled consonant is hard to hear: "gakou" is likelier 学校 than 画工. @param {string} kana */
const misheard = (kana) =>
  withDoubledConsonant(kana).map((word) =>
    wholeTerm(BAND.near, word, {
      word,
      accepts: ({ standing }) => standing === STANDING.common,
      romaji: true,
      rivalsExact: true,
      distance: 2,
    }),
  );

/** Latin letters as kana, whole or half typed. @type {import('../ways.js').LiteralWay} */
export function asRomaji({ folded }) {
  const letters = withoutNotation(folded);
  if (!/[a-zà-ū]/.test(letters)) return [];
  const { whole, unfinished } = readRomaji(letters);
  return [
    ...whole.flatMap(({ kana, departures }, index) => {
      const details = { romaji: true, lesser: departures > 0 };
      const exact = wholeTerm(BAND.exact, kana, details);
      if (index >= TRIED_FURTHER) return [exact];
      return [
        exact,
        ...conjugations(kana, details),
        ...unmarkedLength(kana, details),
        probe(BAND.prefix, EDGE + kana, details),
        ...(departures ? [] : [probe(BAND.substring, kana, details)]),
      ];
    }),
    ...(whole.length && !letters.includes(' ') ? misheard(whole[0].kana) : []),
    ...unfinished
      .slice(0, TRIED_FURTHER)
      .flatMap(({ kana, departures, next }) =>
        next.map((more) =>
          probe(BAND.prefix, EDGE + kana + more, { romaji: true, lesser: departures > 0 }),
        ),
      ),
  ];
}
