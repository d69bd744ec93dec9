/** @import { QuestionSet } from '../../../src/core/exams/paper.js' */
/** @import { Split } from '../split/splitterOf.js' */
/** @import { PaperKey, WrittenSet } from './readExams.js' */
import _ from 'lodash';
import { BLUEPRINTS, POOL } from '../../../src/core/exams/blueprints.js';
import { CELL_BREAK, withoutMarkup } from '../../../src/core/exams/examText.js';
import { questionsIn } from '../../../src/core/exams/paper.js';
import { isHeard } from '../../../src/core/exams/questionTypes.js';

const LEAST_IN_POOL = 10;
const LENGTH_SLACK = 0.25;
const MOST_WORDS_OF_WHY = 60;
const MOST_CELLS = 4;
const LEAST_PERCENT_AT_LEVEL = 90;
const MOST_PERCENT_BY_LENGTH = 32;
/** Their wrong options are not words. */
const MADE_UP_OPTIONS = ['reading', 'spelling', 'formation', 'grammar', 'textGrammar'];

/** @param {string} markup */
const lengthOf = (markup) => [...withoutMarkup(markup).replace(/[\s|]/g, '')].length;

/** @param {PaperKey} key @param {WrittenSet[]} written */
function countFaults({ track, paper }, written) {
  const wanted = Object.assign({}, ..._.map(BLUEPRINTS[track].sections, 'counts'));
  return Object.entries(wanted).map(([type, count]) => {
    const found = _.sumBy(_.filter(written, { type }), 'asks.length');
    if (paper === POOL) return found < LEAST_IN_POOL && `${type}: only ${found} questions`;
    return found !== count && `${type}: ${found} questions, not ${count}`;
  });
}

/** @param {PaperKey} key @param {WrittenSet} set */
function setFaults({ track }, { type, place, scene, lines, asks }) {
  const wanted = BLUEPRINTS[track].lengths[type];
  const length = _.sumBy(lines, ({ japanese }) => lengthOf(japanese));
  const gaps = lines.flatMap(({ japanese }) => japanese.match(/\{\d+\}/g) ?? []);
  return [
    Boolean(wanted && Math.abs(length - wanted) > LENGTH_SLACK * wanted) &&
      `${place}: the text has ${length} characters, not about ${wanted}`,
    type === 'textGrammar' &&
      !_.isEqual(gaps, _.map(asks, 'japanese')) &&
      `${place}: the gaps and the questions differ`,
    isHeard(type) && type !== 'response' && !scene?.english && `${place}: the scene is missing`,
    ...[...(scene ? [scene] : []), ...lines, ...asks].map(
      (row) =>
        Boolean(
          row.japanese && !row.english && row.row !== 'head' && !gaps.includes(row.japanese),
        ) && `${row.place}: the translation is missing`,
    ),
    ...lines.map(
      (row) =>
        row.japanese.split(CELL_BREAK).length > (row.row === 'cells' ? MOST_CELLS : 1) &&
        `${row.place}: too many cells`,
    ),
    ...asks.map(
      (ask) =>
        ask.why.split(' ').length > MOST_WORDS_OF_WHY && `${ask.place}: the "why" is too long`,
    ),
  ];
}

/** What a candidate scores who takes the longest option, and any of them where they tie. @param {QuestionSet[]} sets */
const percentByLength = (sets) =>
  100 *
  _.meanBy(questionsIn(sets), ({ question: { options, answer } }) => {
    const lengths = options.map(lengthOf);
    const longest = lengths.filter((length) => length === Math.max(...lengths));
    return lengths[answer] === longest[0] ? 1 / longest.length : 0;
  });

/** @param {QuestionSet[]} sets */
const hasEvenPlaces = (sets) =>
  Object.values(_.groupBy(_.flatMap(sets, 'questions'), 'options.length')).every((questions) => {
    const counts = _.times(questions[0].options.length, (answer) =>
      _.filter(questions, { answer }),
    );
    return Math.max(..._.map(counts, 'length')) - Math.min(..._.map(counts, 'length')) <= 1;
  });

/** @param {QuestionSet} set */
const realJapanese = ({ type, scene, lines, questions }) => [
  ..._.map(_.compact([scene, ...lines]), 'markup'),
  ...questions.flatMap(({ prompt, solution, options }) => [
    solution ?? prompt.markup,
    ...(MADE_UP_OPTIONS.includes(type) || type === 'order' ? [] : options),
  ]),
];

/**
 * Holds a paper against its blueprint.
 * @param {PaperKey} key @param {WrittenSet[]} written @param {QuestionSet[]} sets
 * @param {{ grade: ReturnType<typeof import('../checks/course/gradeWords.js').wordGrader>, split: Split }} tools
 */
export function checkPaper(key, written, sets, { grade, split }) {
  const level = key.track === 'JFT' ? 'N4' : key.track;
  const words = sets
    .flatMap(realJapanese)
    .map(withoutMarkup)
    .flatMap((text) =>
      split(text)
        .filter(({ candidates }) => candidates.length)
        .map(({ start, end }) => [{ text: text.slice(start, end) }]),
    );
  const { known, unknown } = grade(words, level);
  const atLevel = (100 * known.length) / (known.length + unknown.length);
  const byLength = percentByLength(sets);
  return {
    figures: `${questionsIn(sets).length} questions; ${atLevel.toFixed(1)}% of the words are the course's up to ${level}; the longest option scores ${byLength.toFixed(0)}%`,
    hardWords: unknown,
    faults: [
      ...countFaults(key, written),
      ...written.flatMap((set) => setFaults(key, set)),
      !(atLevel >= LEAST_PERCENT_AT_LEVEL) && `${LEAST_PERCENT_AT_LEVEL}% must be at the level`,
      byLength > MOST_PERCENT_BY_LENGTH && `length may score ${MOST_PERCENT_BY_LENGTH}% at most`,
      !hasEvenPlaces(sets) && 'the places of the answers are uneven',
    ],
  };
}
