// Usage: node scripts/content/grammar/show.js [ID or LEVEL …] [--sample N] [--seed N] [--typed TEXT]. See content/grammar/README.md.
/** @import { CoursePoint, CourseSentence } from './readGrammar.js' */
import { parseArgs } from 'node:util';
import _ from 'lodash';
import { judgeGap } from '../../../src/core/grammar/gapCard.js';
import { withGap } from '../../../src/core/tests/itemQuestions.js';
import { shuffled } from '../../../src/core/tests/question.js';
import { plainText } from '../../../src/core/text/markup.js';
import { typedAs } from '../../../src/core/text/typedAnswer.js';
import { seededRandom } from '../../chance/seededRandom.js';
import { CONTENT_DIR, readCourse } from '../course/readCourse.js';
import { loadTokenizer } from '../furigana/tokenizer.js';
import { fairAnswers } from './fairAnswers.js';
import { styleFinder } from './lastWord.js';
import { readGrammar } from './readGrammar.js';

const { values: flags, positionals } = parseArgs({
  options: {
    sample: { type: 'string' },
    seed: { type: 'string', default: '1' },
    typed: { type: 'string' },
  },
  allowPositionals: true,
});
const { points } = readGrammar(CONTENT_DIR);
const byId = new Map(points.map((point) => [point.id, point]));
const findStyles = styleFinder(readCourse(CONTENT_DIR).words, await loadTokenizer());

/** @param {CourseSentence} row */
function cardLines(row) {
  const { fair, near } = fairAnswers(row, findStyles);
  const segments = row.words.flat();
  const card = { ...row, example: { segments }, fair, near };
  return [
    `  ${row.sentence.replaceAll(' ', '')}`,
    `    ${row.translation}`,
    `    card: ${plainText(withGap(segments))}${row.cue && `  cue: ${row.cue}`}`,
    `    accepted: ${fair.join(' ')}`,
    near.length > 0 && `    right, but another pattern: ${near.join(' ')}`,
    `    wrong options: ${row.wrong.map((option) => option.replaceAll(' ', '')).join(' / ')}`,
    ...(flags.typed?.split('|') ?? []).map(
      (typed) => `    typed ${typed}: ${judgeGap(card, typedAs(typed, segments))}`,
    ),
  ];
}

/** The page from top to bottom, with each sentence's card under it. @param {CoursePoint} point */
const pageLines = (point) => [
  `== ${point.pattern}  ${point.meaning}  (${point.level}, ${point.id}, ${point.place})`,
  point.explanation,
  'How it is made',
  ...point.attaches.map((way) => `  ${way}`),
  'Examples',
  ...point.sentences.flatMap(cardLines),
  'Not to be confused with',
  ...point.confused.map(({ id, difference }) => {
    const other = byId.get(id);
    return other !== undefined && `  ${other.pattern} (${other.meaning}): ${difference}`;
  }),
];

console.log(
  'A card also takes the variants in src/core/grammar/variantRules.js of each answer below, such as んです, じゃ, てる and よ. --typed "A|B" asks the card itself.\n',
);
const random = seededRandom(Number(flags.seed));
for (const name of positionals) {
  const named = points.filter(({ id, level }) => id === name || level === name.toUpperCase());
  if (!named.length) {
    console.error(`No point or level is ${name}.`);
    process.exitCode = 1;
  }
  for (const point of flags.sample ? shuffled(named, random, Number(flags.sample)) : named) {
    console.log(`${_.compact(pageLines(point)).join('\n')}\n`);
  }
}
