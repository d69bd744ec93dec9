/** @import { KanjidicEntry } from '../sources/readKanjidic.js' */
import _ from 'lodash';
import { toHiragana } from '../../../src/core/text/kana.js';

/**
 * One way for a reading to stand in a word.
 * @typedef {{ reading: string, okurigana: string, sound: string, isPlain: boolean }} Form
 * @typedef {{ character: string, reading: string, isPlain: boolean }} Use
 */

const STEM_ENDINGS = new Map(_.zip([...'うくぐすつぬぶむる'], [...'いきぎしちにびみり']));
const AFTER_N = new Map(_.zip([...'えお'], [...'ねの']));
const BEFORE_ICHIDAN_RU = /[いきぎしじちにひびみりえけげせぜてでねへべめれ]る$/;

/** The okurigana of a verb as a noun: 動く gives 動き, and 受ける gives 受け. @param {string} stem @param {string} okurigana */
function nounEndings(stem, okurigana) {
  const ending = STEM_ENDINGS.get(okurigana.at(-1));
  if (!ending) return [];
  const rest = okurigana.slice(0, -1);
  return BEFORE_ICHIDAN_RU.test(stem + okurigana) ? [rest, rest + ending] : [rest + ending];
}

/** As it can sound in a compound: はこ as ばこ, がく as がっ, おう as のう. @param {string} sound */
function changedSounds(sound) {
  const starts = ['', '\u3099', '\u309a'].map((mark) =>
    (sound[0] + mark + sound.slice(1)).normalize('NFC'),
  );
  const afterN = AFTER_N.get(sound[0]);
  if (afterN) starts.push(afterN + sound.slice(1));
  const all = starts.flatMap((start) => [start, start.replace(/(?<=.)[きくちつ]$/, 'っ')]);
  return _.without(all, sound).filter(({ length }) => length === sound.length);
}

/** @param {string} reading @returns {Form[]} */
function formsOf(reading) {
  const [stem, ending = ''] = toHiragana(reading).split('.');
  const nouns = nounEndings(stem, ending);
  const written = [
    ...[ending, ...nouns].map((okurigana) => ({ okurigana, sound: stem + okurigana })),
    // 受付 leaves its okurigana out.
    ...(ending ? [ending, ...nouns] : []).map((left) => ({ okurigana: '', sound: stem + left })),
  ];
  return written.flatMap(({ okurigana, sound }, at) => [
    { reading, okurigana, sound, isPlain: at === 0 },
    ...changedSounds(sound).map((other) => ({ reading, okurigana, sound: other, isPlain: false })),
  ]);
}

/**
 * Makes a function that tells which reading each kanji has in a word. It finds none unless the whole
 * word adds up, so that 今日 and 大人 are never shown for a reading.
 * @param {KanjidicEntry[]} entries
 * @returns {(writing: string, reading: string, allows?: (use: Use) => boolean) => Use[]}
 */
export function readingFinder(entries) {
  const byCharacter = _.keyBy(entries, 'character');
  const formsFor = _.memoize((/** @type {string} */ character) => {
    const { on, kun } = byCharacter[character];
    const forms = [...on, ...kun].flatMap(formsOf);
    return _.orderBy(forms, ['okurigana.length', 'isPlain'], ['desc', 'desc']);
  });

  /** @param {string} written @param {string} said @param {(use: Use) => boolean} allows @returns {Use[] | null} */
  function align(written, said, allows) {
    const [character] = written;
    if (!character) return said ? null : [];
    const rest = written.slice(character.length);
    if (!(character in byCharacter)) {
      return said.startsWith(character) ? align(rest, said.slice(character.length), allows) : null;
    }
    for (const { reading, okurigana, sound, isPlain } of formsFor(character)) {
      if (!rest.startsWith(okurigana) || !said.startsWith(sound)) continue;
      const use = { character, reading, isPlain };
      const uses =
        allows(use) && align(rest.slice(okurigana.length), said.slice(sound.length), allows);
      if (uses) return [use, ...uses];
    }
    return null;
  }
  return (writing, reading, allows = () => true) =>
    align(toHiragana(writing).replace(/(.)々/gu, '$1$1'), toHiragana(reading), allows) ?? [];
}

/**
 * Whether a word could show a kanji's reading, whatever its other kanji say: 時計 for ケイ.
 * @param {{ writing: string, reading: string }} word @param {string} character @param {string} text
 */
export function mayShow({ writing, reading }, character, text) {
  const loosely = (/** @type {string} */ written) =>
    _.escapeRegExp(written).replace(/[\p{Script=Han}ヶゖ]/gu, '.+');
  const written = toHiragana(writing);
  const at = written.indexOf(character);
  const [before, after] = [written.slice(0, at), written.slice(at + character.length)];
  return formsOf(text).some(
    ({ okurigana, sound }) =>
      after.startsWith(okurigana) &&
      new RegExp(`^${loosely(before)}${sound}${loosely(after.slice(okurigana.length))}$`).test(
        toHiragana(reading),
      ),
  );
}
