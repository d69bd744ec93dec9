// Aozora Bunko's notation, and the looser form of it that web novels use.
import { KANJI } from '../text/markup.js';
import { jisCharacter } from './jisX0213.js';
import { HEADING, markRuby } from './markedText.js';

/** The printer's sign for a character that cannot be set. */
export const MISSING = '〓';

const LEGEND = /^-{10,}\s+[^\n]{0,20}(?:記号について|表記について|《》)[^]{0,10000}?\n-{10,}/m;
/** With no other note inside it. */
const INNER_NOTE = /(※?)［＃((?:[^［］\n]|［(?!＃)[^［］\n]*］){0,1000})］/g;
const DEEPEST_NOTE = 4;
const HEADING_NOTE = /［＃(?:「.{1,200}」は)?[大中小]見出し］/;
const HEADING_BLOCK = /［＃ここから[大中小]見出し］([^]{0,500}?)［＃ここで[大中小]見出し終わり］/g;
const COLOPHON = /^底本[：:]/m;

/** A sign of the notation that is meant as text waits as a noncharacter until the ruby is read. */
const SIGNS = '《》［］〔〕｜＃※';
const FIRST_NONCHARACTER = 0xfdd0;
const HIDDEN_SIGN = /[\uFDD0-\uFDD8]/g;

const RUBY = /(?:[｜|]([^｜|《》\n]{1,200}))?《([^《》\n]{1,200})》/g;
/** Without ｜, ruby stands on the run of one script before it. */
const SCRIPTS = [
  `${KANJI}仝${MISSING}\\p{M}`,
  'ぁ-ゖゝゞー',
  'ァ-ヺーヽヾ',
  '\\p{Script=Latin}\\p{M}',
  '\\p{L}\\p{N}',
];
const BASES = SCRIPTS.map((script) => new RegExp(`[${script}]+$`, 'u'));
const LONGEST_BASE = 40;
const KANA = /^[ぁ-ヿ〳-〵\s]+$/;

/** @type {Record<string, string>} */
const ACCENTS = {
  '`': '\u0300',
  "'": '\u0301',
  '^': '\u0302',
  '~': '\u0303',
  _: '\u0304',
  ':': '\u0308',
  ',': '\u0327',
};
const ACCENTED = /[aeiou][`'^_:]|[ano]~|c,/gi;

/** @param {string} text */
export const isAozora = (text) => text.includes('［＃') || LEGEND.test(text) || COLOPHON.test(text);

/** The character that a note such as 「目＋匡」、第3水準1-88-81 describes. @param {string} note */
export function describedCharacter(note) {
  const [, code] = /U\+((?:10|[0-9A-F])?[0-9A-F]{4})/i.exec(note) ?? [];
  if (code) return String.fromCodePoint(parseInt(code, 16));
  const [, plane, row, cell] = /(?:水準|、)([12])-(\d\d?)-(\d\d?)(?!\d)/.exec(note) ?? [];
  return jisCharacter(Number(plane), Number(row), Number(cell)) ?? MISSING;
}

/** @param {string} character */
const hideSign = (character) =>
  SIGNS.includes(character)
    ? String.fromCharCode(FIRST_NONCHARACTER + SIGNS.indexOf(character))
    : character;

/** @param {string} line */
function withoutNotes(line) {
  let text = line;
  for (let depth = 0; depth < DEEPEST_NOTE && text.includes('［＃'); depth++) {
    text = text.replace(INNER_NOTE, (_, star, note) =>
      star ? hideSign(describedCharacter(note)) : '',
    );
  }
  return text;
}

/** 〔cafe'〕 is café. @param {string} line */
const withAccents = (line) =>
  line.replace(/〔([ -~]{1,2000})〕/g, (whole, /** @type {string} */ latin) => {
    const accented = latin.replace(ACCENTED, (pair) => pair[0] + ACCENTS[pair[1]]);
    return accented === latin ? whole : accented;
  });

/**
 * Outside Aozora, 《》 also enclose titles and spells, so only kana after kanji are a reading.
 * @param {string} line @param {boolean} isStrict
 */
function withRuby(line, isStrict) {
  let marked = '';
  let done = 0;
  for (const { 0: whole, 1: given, 2: reading, index } of line.matchAll(RUBY)) {
    const before = line.slice(done, index);
    const bases = isStrict ? BASES : BASES.slice(0, KANA.test(reading) ? 1 : 0);
    const tail = given ? '' : before.slice(-LONGEST_BASE);
    const text = given ?? bases.reduce((found, base) => found || (base.exec(tail)?.[0] ?? ''), '');
    if (!text) continue;
    marked += before.slice(0, given ? undefined : -text.length) + markRuby({ text, reading });
    done = index + whole.length;
  }
  return marked + line.slice(done);
}

/** @param {string} line @param {boolean} isStrict Whether its file is Aozora's. */
export function markNotation(line, isStrict) {
  const text = isStrict
    ? withAccents(withoutNotes(line)).replace(/／″＼/g, '〴〵').replace(/／＼/g, '〳〵')
    : line.replace(/《《([^《》]+)》》/g, '$1').replace(/[｜|]《/g, hideSign('《'));
  return (
    (HEADING_NOTE.test(line) ? HEADING : '') +
    withRuby(text, isStrict).replace(
      HIDDEN_SIGN,
      (sign) => SIGNS[sign.charCodeAt(0) - FIRST_NONCHARACTER],
    )
  );
}

/** The lines of an Aozora file without its legend, and the colophon apart. @param {string} text */
export function partsOfAozora(text) {
  const whole = text
    .replace(LEGEND, '')
    .replace(HEADING_BLOCK, (_, heading) => `［＃中見出し］${heading.replace(/\n/g, ' ')}`);
  const end = COLOPHON.exec(whole)?.index ?? whole.length;
  return { body: whole.slice(0, end), colophon: whole.slice(end) };
}
