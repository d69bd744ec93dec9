/** @import { Name } from '../../names/nameList.js' */
import uniqBy from 'lodash/uniqBy.js';
import { decodeNames, withReadings } from '../../names/nameList.js';
import { isHiragana } from '../../text/kana.js';
import { nameKey } from '../indexKeys.js';
import { withModernKanji } from '../oldKanji.js';
import { readRomaji } from '../romaji.js';
import { shortenVowels, withAnyLength } from '../vowelLength.js';

/** In characters or letters. */
const LONGEST = { japanese: 10, romaji: 20 };
const MOST_NAMES = 4;

/** One kana is a name only by chance. @param {string} kana */
const maySound = (kana) => kana.length > 1 && isHiragana(kana);

/** The kana that a query spells. "take" may be a name, but not "like". @param {import('../query.js').Query} query */
function soundsOf({ folded, isJapanese }) {
  if (isJapanese) return [folded].filter(maySound);
  if (folded.length > LONGEST.romaji || /[lqvx ]/.test(folded)) return [];
  return readRomaji(folded)
    .whole.map(({ kana }) => kana)
    .filter(maySound);
}

/** 佐々木, ささき or "sasaki". Romaji may leave long vowels unmarked. @type {import('../ways.js').ListedWay<Name>} */
export function asName(query) {
  const { folded, isJapanese } = query;
  if (isJapanese && folded.length > LONGEST.japanese) return { keys: [], read: () => [] };
  const spellings = isJapanese && !isHiragana(folded) ? [folded, withModernKanji(folded)] : [];
  const sounds = soundsOf(query).map((kana) => ({ kana, short: shortenVowels(kana) }));

  /** @param {Map<string, string>} lists */
  function read(lists) {
    /** @param {string} text */
    const listed = (text) => decodeNames(lists.get(nameKey(text)), text);
    const bySound = sounds.flatMap(({ kana, short }) =>
      listed(short).flatMap((name) =>
        withReadings(name, (reading) =>
          isJapanese ? reading === kana : new RegExp(`^${withAnyLength(kana)}$`).test(reading),
        ),
      ),
    );
    const bySpelling = spellings.flatMap(listed).slice(0, 1);
    return uniqBy([...bySpelling, ...bySound], 'text').slice(0, MOST_NAMES);
  }
  return { keys: [...spellings, ...sounds.map(({ short }) => short)].map(nameKey), read };
}
