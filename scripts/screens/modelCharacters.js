// A few model-written characters in the sources' formats, for tests and pictures.
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { KANJI_LEVELS_FILE, KANJIDIC_FILE, KANJIVG_FILE } from '../content/sources/catalogue.js';

/** Paths are in a box of 109. A list inside the list is a part, named by its first element. */
const DRAWINGS = {
  日: ['M32 20L32 92', 'M32 21L78 21L78 92', 'M33 55L77 55', 'M33 88L77 88'],
  口: ['M24 32L28 84', 'M25 33L86 33L81 84', 'M28 79L81 79'],
  言: [
    'M48 10L60 19',
    'M14 30L95 30',
    'M35 44L74 44',
    'M35 57L74 57',
    ['口', 'M33 71L36 98', 'M34 72L77 72L74 98', 'M36 94L74 94'],
  ],
  あ: [
    'M28 33C45 34 62 31 76 27',
    'M48 15C44 40 44 66 51 88',
    'M68 44C62 68 42 90 29 86C16 80 30 58 56 55C92 52 98 88 62 96',
  ],
  い: ['M22 30C21 60 28 92 42 74', 'M72 34C82 44 88 58 88 70'],
  き: ['M28 31L72 23', 'M32 49L82 39', 'M44 13C52 36 62 56 76 70', 'M32 78C38 94 56 96 70 94'],
  ゃ: ['M28 66C60 50 84 50 82 66C80 74 70 76 62 74', 'M56 40L63 47', 'M40 46L56 96'],
};

/** Grade, strokes, meanings, on readings, kun readings. 鵺 has no drawing. */
const KANJI = {
  言: [2, 7, 'say,word', 'ゲン,ゴン', 'い.う,こと'],
  日: [1, 4, 'day,sun', 'ニチ,ジツ', 'ひ,-か'],
  口: [1, 3, 'mouth', 'コウ', 'くち'],
  鵺: [null, 19, 'a bird of legend', 'ヤ', 'ぬえ'],
};

/** @param {any} stroke @returns {string} */
const toMarkup = (stroke) =>
  typeof stroke === 'string'
    ? `<path d="${stroke}"/>`
    : `<g kvg:element="${stroke[0]}">${stroke.slice(1).map(toMarkup).join('')}</g>`;

/** @param {object} [options] Those of fflate's zip. */
export const zipDrawings = (options, drawings = DRAWINGS) =>
  zipSync(
    Object.fromEntries(
      Object.entries(drawings).map(([character, strokes]) => [
        `kanji/${character.charCodeAt(0).toString(16).padStart(5, '0')}.svg`,
        Uint8Array.from(Buffer.from(`<svg><g>${toMarkup([character, ...strokes])}</g></svg>`)),
      ]),
    ),
    { mtime: new Date(2030, 0), ...options },
  );

/** @param {unknown} list @param {string} open @param {string} name */
const each = (list, open, name) => String(list).replace(/([^,]+),?/g, `<${open}>$1</${name}>`);

const TINY_KANJIDIC = `<kanjidic2>${Object.entries(KANJI)
  .map(
    ([character, [grade, strokes, meanings, on, kun]]) => `
<character><literal>${character}</literal>
<misc>${grade ? `<grade>${grade}</grade>` : ''}<stroke_count>${strokes}</stroke_count></misc>
<reading_meaning><rmgroup>
${each(on, 'reading r_type="ja_on"', 'reading')}${each(kun, 'reading r_type="ja_kun"', 'reading')}
${each(meanings, 'meaning', 'meaning')}<meaning m_lang="fr">mot</meaning>
</rmgroup></reading_meaning></character>`,
  )
  .join('')}</kanjidic2>`;

/** The bytes of each source, by its file name. */
export const MODEL_CHARACTER_FILES = {
  [KANJIDIC_FILE]: gzipSync(TINY_KANJIDIC),
  [KANJIVG_FILE]: zipDrawings(),
  [KANJI_LEVELS_FILE]: 'Kanji\n言,5\n日,5\n口,5\n',
};
