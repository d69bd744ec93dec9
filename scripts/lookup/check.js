// Holds the recogniser and the parts to their promises, on the full dictionary. See docs/commands.md.
import _ from 'lodash';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { pick } from '../../src/core/lookup/parts.js';
import { openRecogniser } from '../../src/data/content/drawingIndex.js';
import { getKanji } from '../../src/data/content/kanji.js';
import { getParts } from '../../src/data/content/parts.js';
import { seededRandom } from '../chance/seededRandom.js';
import { report } from '../content/checks/report.js';
import { openDictionary } from '../search/openDictionary.js';
import { HANDS } from './hands.js';

/** The least percentages that come first, and among the first five. */
const FLOORS = {
  'as drawn': [95, 99],
  messy: [90, 97],
  'lifted at corners': [90, 97],
  'a stroke short': [85, 95],
  'small, tilted and shaky': [90, 97],
};

const checksDir = process.env.CONTENT_CHECKS;
if (!checksDir) {
  console.error('Set CONTENT_CHECKS as for npm run check:content.');
  process.exit(1);
}

const db = await openDictionary();
const recognise = await openRecogniser(db);
const drawings = gunzipSync(readFileSync(join(checksDir, 'drawings.jsonl.gz')))
  .toString()
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

for (const [hand, [leastFirst, leastInFive]] of Object.entries(FLOORS)) {
  const random = seededRandom(1);
  /** @type {number[]} */
  const places = [];
  for (const { char, strokes } of drawings) {
    places.push((await recognise(HANDS[hand](strokes, random))).indexOf(char));
  }
  const [first, inFive] = [1, 5].map(
    (top) => 100 * _.meanBy(places, (place) => Number(place >= 0 && place < top)),
  );
  report(
    `drawings, ${hand}: of ${places.length}, ${first.toFixed(1)}% come first and ${inFive.toFixed(1)}% in five`,
    first >= leastFirst && inFive >= leastInFive
      ? []
      : [`(${leastFirst}% and ${leastInFive}% must)`],
  );
}

const parts = await getParts(db);
report(
  `parts: all ${parts.length} have a stroke count`,
  parts.filter(({ strokeCount }) => !strokeCount).map(({ shape }) => shape),
);

const byShape = _.keyBy(parts, 'shape');
const codes = await db.query('SELECT code FROM kanji JOIN strokes USING (code)');
const pages = await getKanji(
  db,
  codes.map(({ code }) => String.fromCodePoint(code)),
);
const divided = pages.filter((page) => page.parts.length > 0);
report(
  `parts: each of ${divided.length} kanji is found by the parts that its page shows`,
  divided
    .filter(({ character, parts: shown }) => {
      const { kanji } = pick(
        parts,
        shown.map(({ shape }) => byShape[shape]),
      );
      return !_.map(kanji, 'character').includes(character.normalize('NFC'));
    })
    .map(({ character }) => character),
);
