import { HEPBURN, readPairs } from '../text/kana.js';

/**
 * One way to read romaji. `departures` counts the places where it is not read as Hepburn.
 * @typedef {{ kana: string, departures: number }} KanaReading
 */

/** Each ambiguous letter multiplies the readings, so only the likeliest are kept. */
const MAX_READINGS = 27;

/** Kunrei, Nihon-shiki and keyboard spellings. */
const OTHER_SPELLINGS = `
  し si, ち ti, つ tu, ふ hu, じ zi, ぢ di, づ du, づ dzu, を wo, え ye,
  しゃ sya, しゅ syu, しょ syo, しぇ sye, ちゃ tya, ちゅ tyu, ちょ tyo, ちぇ tye,
  ちゃ cya, ちゅ cyu, ちょ cyo, じゃ zya, じゅ zyu, じょ zyo, じぇ zye,
  じゃ jya, じゅ jyu, じょ jyo, ぢゃ dya, ぢゅ dyu, ぢょ dyo,
  てぃ thi, でぃ dhi, てゅ thu, でゅ dhu, とぅ twu, どぅ dwu, うぃ whi, うぇ whe, うぉ who,
  ぁ xa, ぃ xi, ぅ xu, ぇ xe, ぉ xo, ゃ xya, ゅ xyu, ょ xyo, っ xtu, っ xtsu, ゎ xwa, ん xn,
  ぁ la, ぃ li, ぅ lu, ぇ le, ぉ lo, ゃ lya, ゅ lyu, ょ lyo, っ ltu, っ ltsu,
  でわ dewa, では dewa, てわ tewa, ては tewa`;

/** @type {Map<string, string[]>} */
const KANA_BY_SPELLING = new Map();
for (const [kana, spelling] of [...readPairs(OTHER_SPELLINGS), ...HEPBURN]) {
  KANA_BY_SPELLING.set(spelling, [...(KANA_BY_SPELLING.get(spelling) ?? []), kana]);
}
const LONGEST_SPELLING = 4;

/** Macrons and circumflexes both become this mark after their vowel. */
const LONG = '\u0304';

/** @param {...string} spellings @returns {KanaReading[]} */
const usually = (...spellings) => spellings.map((kana) => ({ kana, departures: 0 }));
/** @param {...string} spellings @returns {KanaReading[]} */
const sometimes = (...spellings) => spellings.map((kana) => ({ kana, departures: 1 }));

/** What can lengthen a vowel, by the vowel and the letter after it. @type {Record<string, KanaReading[]>} */
const LONG_VOWELS = {
  [`a${LONG}`]: usually('ー', 'あ'),
  [`i${LONG}`]: usually('ー', 'い'),
  [`u${LONG}`]: usually('う', 'ー'),
  [`e${LONG}`]: [...usually('ー', 'え'), ...sometimes('い')],
  [`o${LONG}`]: usually('う', 'お', 'ー'),
  aa: usually('あ', 'ー'),
  ii: usually('い', 'ー'),
  uu: usually('う', 'ー'),
  ee: [...usually('え', 'ー'), ...sometimes('い')],
  oo: [...usually('お', 'ー'), ...sometimes('う')],
  ei: [...usually('い'), ...sometimes('ー')],
  ou: [...usually('う'), ...sometimes('ー', 'お')],
};

/** Words of their own that are not written as they are said. @type {Record<string, KanaReading[]>} */
const PARTICLES = { wa: usually('は', 'わ'), e: usually('へ', 'え'), o: usually('を', 'お') };

/**
 * A run of letters, and the kana that it can stand for.
 * @typedef {{ length: number, readings: KanaReading[] }} Step
 */

/** @param {string} text @param {number} at @returns {Step[]} */
function syllableAt(text, at) {
  for (let length = Math.min(LONGEST_SPELLING, text.length - at); length > 0; length--) {
    const kana = KANA_BY_SPELLING.get(text.slice(at, at + length));
    if (kana) return [{ length, readings: usually(...kana) }];
  }
  return [];
}

/** Hepburn writes ん as n or n', and a keyboard as nn. @param {string} text @param {number} at */
function stepsAtN(text, at) {
  const next = text[at + 1] ?? '';
  if (/[aiueoy]/.test(next)) {
    // The apostrophe of kin'en or bon'yari is often left out.
    const unmarked = at > 0 && text[at - 1] !== 'n' ? sometimes('ん') : [];
    return [...syllableAt(text, at), { length: 1, readings: unmarked }];
  }
  if (next === '-') return [{ length: 2, readings: usually('ん') }];
  if (next !== 'n') return [{ length: 1, readings: usually('ん') }];
  // In onna the second n starts な. In kinnen it may also finish ん.
  if (/[aiueoy]/.test(text[at + 2] ?? '')) {
    return [
      { length: 1, readings: usually('ん') },
      { length: 2, readings: sometimes('ん') },
    ];
  }
  return [{ length: 2, readings: usually('ん') }];
}

/** @param {string} text @param {number} at @returns {Step[]} */
function stepsAt(text, at) {
  const [before, letter, next] = [text[at - 1] ?? '', text[at], text[at + 1] ?? ''];
  /** @param {KanaReading[]} readings */
  const oneLetter = (readings) => [{ length: 1, readings }];

  const particle = before === ' ' && /^(?:wa|e|o)\b(?!\u0304)/.exec(text.slice(at))?.[0];
  if (particle) return [{ length: particle.length, readings: PARTICLES[particle] }];
  const lengthening = LONG_VOWELS[before + letter];
  if (lengthening) return oneLetter(lengthening);
  if (letter === '-') return oneLetter([...usually('ー'), ...sometimes('')]);
  if (letter === ' ' || (letter === "'" && /[a-z]/.test(before))) return oneLetter(usually(''));
  if (letter > '~') return oneLetter(usually(letter));
  if (letter === 'n') return stepsAtN(text, at);
  if (letter === 'm' && /[bpm]/.test(next)) return oneLetter(usually('ん'));
  if (/[b-df-hj-np-tv-z]/.test(letter) && (next === letter || letter + next === 'tc')) {
    return oneLetter(usually('っ'));
  }
  // Passports write ō as oh: Ohsaka.
  if (before + letter === 'oh' && !/[aiueoy]/.test(next)) {
    return oneLetter(sometimes('う', 'お', 'ー'));
  }
  return syllableAt(text, at);
}

/**
 * The kana that unfinished letters can lead to: "m" to ま, み, む, め or も.
 * @param {string} letters
 */
function completionsOf(letters) {
  if (!/^[b-df-hj-km-np-tv-z][hsy]?$/.test(letters)) return [];
  const all = [...KANA_BY_SPELLING]
    .filter(([spelling]) => spelling.startsWith(letters))
    .flatMap(([, kana]) => kana);
  // き already stands for きゃ, as the start of a word.
  return [...new Set(all)].filter((kana) => kana.length === 1 || !all.includes(kana[0]));
}

/** @param {KanaReading[]} readings */
const likeliest = (readings) =>
  readings.sort((a, b) => a.departures - b.departures).slice(0, MAX_READINGS);

/**
 * Reads romaji in every way that it may have been meant, the likeliest first. Kana and kanji among
 * the letters stay, since a Japanese keyboard shows でんw on the way to でんわ.
 * @param {string} folded
 * @returns {{ whole: KanaReading[], unfinished: (KanaReading & { next: string[] })[] }}
 *   `unfinished` has readings that stop short of the last letters, with the kana that may follow.
 */
export function readRomaji(folded) {
  const text = folded.replace(/[āīūēōâîûêô]/g, (vowel) => vowel.normalize('NFD')[0] + LONG);
  /** The readings of the text up to each position. @type {KanaReading[][]} */
  const upTo = Array.from({ length: text.length + 1 }, () => []);
  upTo[0] = usually('');
  const unfinished = [];

  for (let at = 0; at < text.length; at++) {
    if (!upTo[at].length) continue;
    const heads = likeliest(upTo[at]);
    for (const { length, readings } of stepsAt(text, at)) {
      for (const { kana, departures } of readings) {
        for (const head of heads) {
          upTo[at + length].push({
            kana: head.kana + kana,
            departures: head.departures + departures,
          });
        }
      }
    }
    const letters = text.slice(at);
    const next = completionsOf(letters);
    if (!next.length) continue;
    // One consonant after a vowel may yet be doubled: gak, on the way to gakkou.
    const mayDouble = at > 0 && /^[kstpc]$/.test(letters) && text[at - 1] !== letters;
    const doubled = mayDouble ? next.map((kana) => `っ${kana}`) : [];
    unfinished.push(...heads.map((head) => ({ ...head, next: [...next, ...doubled] })));
  }
  return { whole: likeliest(upTo[text.length]).filter(({ kana }) => kana), unfinished };
}
