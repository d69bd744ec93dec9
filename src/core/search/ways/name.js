/** @import { Name } from '../../names/nameList.js' */
import uniqBy from 'lodash/uniqBy.js';
import { decodeNames } from '../../names/nameList.js';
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

/** The lines of a sound's list that have this reading. Each has only one. @param {string} list @param {string} kana @param {boolean} isExact */
function linesRead(list, kana, isExact) {
  const lines = list.split('\n');
  if (isExact) return lines.filter((line) => line.endsWith(` ${kana}`));
  const anyLength = new RegExp(` ${withAnyLength(kana)}$`);
  return lines.filter((line) => anyLength.test(line));
}

/** 佐々木, ささき or "sasaki". Romaji may leave long vowels unmarked. @type {import('../ways.js').ListedWay<Name>} */
export function asName(query) {
  const { folded, isJapanese } = query;
  if (isJapanese && folded.length > LONGEST.japanese) return { keys: [], read: () => [] };
  const spellings = isJapanese && !isHiragana(folded) ? [folded, withModernKanji(folded)] : [];
  const sounds = soundsOf(query);
  const texts = spellings.concat(sounds.map(shortenVowels));
  const keys = texts.map(nameKey);

  /** @param {Map<string, string>} lists */
  function read(lists) {
    /** @type {Name[]} */
    const names = [];
    keys.forEach((key, at) => {
      const list = lists.get(key);
      if (!list) return;
      const kana = sounds[at - spellings.length];
      if (kana) names.push(...decodeNames(linesRead(list, kana, isJapanese), texts[at]));
      else if (!names.length) names.push(...decodeNames(list.split('\n'), texts[at]));
    });
    return names.length > 1 ? uniqBy(names, 'text').slice(0, MOST_NAMES) : names;
  }
  return { keys, read };
}
