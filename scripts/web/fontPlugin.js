import _ from 'lodash';
import { globSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
// @ts-expect-error The library has no types.
import subsetFont from 'subset-font';
import { LEVELS } from '../../src/core/levels.js';
import { CONTENT_DIR } from '../content/course/readCourse.js';
import { FONT, FONT_FILE } from '../native/appAssets.js';

const FAMILY = basename(FONT_FILE, '.ttf');
const CHARACTERS_IN_A_PART = 500;

/** Latin letters with romaji's macrons, punctuation, kana, and full-width forms. */
const BASIC_RANGES = [
  [0x20, 0x17f],
  [0x2010, 0x2026],
  [0x3000, 0x30ff],
  [0xff01, 0xff5e],
];

/** The code points of each part: the basic ones, then the course's in the order that it is taught. */
function chooseParts() {
  const basic = BASIC_RANGES.flatMap(([first, last]) => _.range(first, last + 1));
  const taught = [...LEVELS.map((level) => level.toLowerCase()), '**']
    .flatMap((folder) => globSync(join(CONTENT_DIR, folder, '*.tsv')).sort())
    .flatMap((path) => _.uniq([...readFileSync(path, 'utf8').replace(/\s/g, '')]))
    .map((character) => Number(character.codePointAt(0)));
  return [basic, ..._.chunk(_.difference(_.uniq(taught), basic), CHARACTERS_IN_A_PART)];
}

/**
 * Gives the page the Japanese font in parts, which the browser fetches as it needs them. The whole
 * font stands behind them for any other character.
 * @returns {import('vite').Plugin}
 */
export function fontPlugin() {
  /** @type {string[]} */
  const rules = [];
  return {
    name: 'font',
    async generateBundle() {
      /** @param {string} name @param {Buffer} source @param {string} [range] */
      const addFace = (name, source, range = 'U+0-10FFFF') => {
        const url = this.getFileName(this.emitFile({ type: 'asset', name, source }));
        rules.push(
          `@font-face{font-family:${FAMILY};font-display:swap;src:url(./${url});unicode-range:${range}}`,
        );
      };
      // Where two faces have a character, the later one is used.
      const whole = readFileSync(FONT);
      addFace('font-whole.ttf', whole);
      for (const codes of chooseParts()) {
        const part = await subsetFont(whole, String.fromCodePoint(...codes), {
          targetFormat: 'woff2',
          // The app asks for no vertical or other alternative glyphs, which are over half of the kana's part.
          noLayoutClosure: true,
        });
        addFace('font-part.woff2', part, codes.map((code) => `U+${code.toString(16)}`).join());
      }
    },
    transformIndexHtml: () => [{ tag: 'style', children: rules.join('\n'), injectTo: 'head' }],
  };
}
