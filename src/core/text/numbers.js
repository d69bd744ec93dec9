const DIGIT_NAMES = ['', 'いち', 'に', 'さん', 'よん', 'ご', 'ろく', 'なな', 'はち', 'きゅう'];
const KANJI_DIGITS = '〇一二三四五六七八九';

/** @type {[sign: string, value: number, name: string][]} */
const UNITS = [
  ['兆', 1e12, 'ちょう'],
  ['億', 1e8, 'おく'],
  ['万', 1e4, 'まん'],
  ['千', 1000, 'せん'],
  ['百', 100, 'ひゃく'],
  ['十', 10, 'じゅう'],
];

/** @type {Record<number, string>} */
const CONTRACTED = {
  300: 'さんびゃく',
  600: 'ろっぴゃく',
  800: 'はっぴゃく',
  3000: 'さんぜん',
  8000: 'はっせん',
  1e12: 'いっちょう',
};

/**
 * The value of a numeral in digits, kanji or both, such as ３万５０００.
 * @param {string} numeral
 * @returns {number} NaN for one that is no single quantity: 二三 ("two or three"), ００７, 1.5.
 */
export function numeralValue(numeral) {
  const unit = UNITS.find(([sign]) => numeral.includes(sign));
  if (unit) {
    const at = numeral.indexOf(unit[0]);
    const [times, rest] = [numeral.slice(0, at), numeral.slice(at + 1)];
    return (times ? numeralValue(times) : 1) * unit[1] + (rest ? numeralValue(rest) : 0);
  }
  if (numeral.length === 1 && KANJI_DIGITS.includes(numeral)) return KANJI_DIGITS.indexOf(numeral);
  const digits = numeral.normalize('NFKC').replace(/,(?=\d{3}(,|$))/g, '');
  return /^[1-9]\d{0,14}$/.test(digits) ? Number(digits) : NaN;
}

/** @param {number} value A whole number. @returns {string} Empty for zero. */
export function readNumber(value) {
  const unit = UNITS.find(([, size]) => value >= size);
  if (!unit) return DIGIT_NAMES[value];
  const [, size, name] = unit;
  const times = Math.floor(value / size);
  const multiplier = times === 1 && size <= 1000 ? '' : readNumber(times);
  return (CONTRACTED[times * size] ?? multiplier + name) + readNumber(value % size);
}

/** Counts that are words of their own. @type {Record<string, Record<number, string>>} */
const NATIVE_COUNTS = {
  つ: {
    ...[
      '',
      'ひとつ',
      'ふたつ',
      'みっつ',
      'よっつ',
      'いつつ',
      'むっつ',
      'ななつ',
      'やっつ',
      'ここのつ',
    ],
  },
  人: { 1: 'ひとり', 2: 'ふたり' },
  日: {
    ...[
      '',
      'いちにち',
      'ふつか',
      'みっか',
      'よっか',
      'いつか',
      'むいか',
      'なのか',
      'ようか',
      'ここのか',
      'とおか',
    ],
    14: 'じゅうよっか',
    20: 'はつか',
    24: 'にじゅうよっか',
  },
  歳: { 20: 'はたち' },
  晩: { 1: 'ひとばん', 2: 'ふたばん' },
};

/** Counters that want another name for a last 4, 7 or 9. @type {[RegExp, Record<string, string>][]} */
const OTHER_DIGIT_NAMES = [
  [/^月/, { よん: 'し', なな: 'しち', きゅう: 'く' }],
  [/^時/, { よん: 'よ', なな: 'しち', きゅう: 'く' }],
  [/^日/, { なな: 'しち', きゅう: 'く' }],
  [/^[人年円]/, { よん: 'よ' }],
];

/** The ends of numbers that shorten to っ, by the counter's first sound. @type {[RegExp, RegExp][]} */
const SHORTENED_BEFORE = [
  [/^[かきくけこはひふへほ]/, /(いち|ろく|はち|じゅう|ゃく)$/],
  [/^[さしすせそたちつてと]/, /(いち|はち|じゅう)$/],
];

/** Counters that are voiced after さん, せん, まん and なん. @type {Record<string, string>} */
const VOICED = {
  本: 'ぼん',
  杯: 'ばい',
  匹: 'びき',
  軒: 'げん',
  階: 'がい',
  足: 'ぞく',
  票: 'びょう',
};

/** は to ぱ, ふ to ぷ. @param {string} sound */
const withP = (sound) =>
  sound.replace(/^[はひふへほ]/, (kana) => String.fromCharCode(kana.charCodeAt(0) + 2));

/**
 * Joins a number to its counter, with the changes of sound that this brings: いっぽん, さんぼん.
 * @param {string} number In hiragana.
 * @param {{ text: string, reading: string }} counter
 */
export function joinToCounter(number, { text, reading }) {
  const names = OTHER_DIGIT_NAMES.find(([counters]) => counters.test(text))?.[1] ?? {};
  const named = number.replace(/(よん|なな|きゅう)$/, (name) => names[name] ?? name);
  const shortened = `${named.slice(0, -1)}っ`;

  // Borrowed units never change, and mostly leave the number alone: じゅっキロ, but いちキロ.
  if (/^[ァ-ヺ]/.test(text)) {
    const shortens =
      /^[カキクケコサシスセソタチツテトパピプペポ]/.test(text) && named.endsWith('じゅう');
    return (shortens ? shortened : named) + reading;
  }
  if (SHORTENED_BEFORE.some(([sound, end]) => sound.test(reading) && end.test(named))) {
    return shortened + withP(reading);
  }
  if (!named.endsWith('ん')) return named + reading;
  if (text in VOICED) return named + (named.endsWith('よん') ? reading : VOICED[text]);
  return named + withP(reading);
}

/**
 * @param {number} value
 * @param {{ text: string, reading: string }} counter
 */
export const readCount = (value, counter) =>
  NATIVE_COUNTS[counter.text]?.[value] ?? joinToCounter(readNumber(value), counter);
