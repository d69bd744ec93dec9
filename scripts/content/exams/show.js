// Usage: node scripts/content/exams/show.js N3/1 --blind | --no-texts | --score | --readings. See content/exams/README.md.
/** @import { QuestionSet } from '../../../src/core/exams/paper.js' */
/** @import { WrittenSet } from './readExams.js' */
import { text as readAll } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import _ from 'lodash';
import { underlinedText } from '../../../src/core/exams/examText.js';
import { plainPassage, questionsIn } from '../../../src/core/exams/paper.js';
import { QUESTION_TYPES } from '../../../src/core/exams/questionTypes.js';
import { paperComposer } from './composePaper.js';
import { doubtfulReadings } from './doubtfulReadings.js';
import { builtSplitter, loadNamedPapers } from './namedPapers.js';
import { paperName, readExam } from './readExams.js';

const FLAG = /** @type {const} */ ({ type: 'boolean' });
const { values: flags, positionals } = parseArgs({
  options: { blind: FLAG, 'no-texts': FLAG, score: FLAG, readings: FLAG },
  allowPositionals: true,
});

/** @param {QuestionSet[]} sets */
function printQuestions(sets) {
  questionsIn(sets).forEach(({ set, question }, index) => {
    const { prompt, options, picture } = question;
    const needsText = ['reading', 'listening'].includes(QUESTION_TYPES[set.type].skill);
    if (flags['no-texts'] && !needsText) return;
    const passage = !flags['no-texts'] && question === set.questions[0] && plainPassage(set);
    if (passage) console.log(`\n${passage}`);
    const asked = picture ? `a picture: ${prompt.english}` : underlinedText(prompt.markup);
    const choices = options.map((option, place) => `${place + 1} ${underlinedText(option)}`);
    console.log(`Q${index + 1} (${set.type}) ${asked}\n   ${choices.join('  ')}`);
  });
}

/** @param {QuestionSet[]} sets @param {WrittenSet[]} written */
async function printScore(sets, written) {
  const [questions, asks] = [questionsIn(sets), _.flatMap(written, 'asks')];
  const given = [...(await readAll(process.stdin)).matchAll(/(\d+)\D+(\d)/g)];
  const missed = given.filter(([, n, place]) => questions[+n - 1].question.answer !== +place - 1);
  console.log(`${given.length - missed.length} of ${given.length} agree with the key`);
  if (flags['no-texts']) return;
  for (const [, n] of missed) console.log(`Q${n} ${asks[+n - 1].place}: ${asks[+n - 1].options}`);
}

const { keys, content } = await loadNamedPapers(positionals);
const compose = paperComposer(content);
for (const key of keys) {
  const written = readExam(content.contentDir, key);
  const sets = compose(key, written);
  console.log(`== ${paperName(key)}`);
  if (flags.score) await printScore(sets, written);
  else if (flags.readings) console.log(doubtfulReadings(sets, content, builtSplitter()).join('\n'));
  else printQuestions(sets);
}
