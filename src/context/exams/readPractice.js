import uniq from 'lodash/uniq.js';
import { POOL } from '../../core/exams/blueprints.js';
import { grammarQuestion, wordQuestion } from '../../core/exams/madeQuestions.js';
import { drawPractice, setItem } from '../../core/exams/practice.js';
import { QUESTION_TYPES } from '../../core/exams/questionTypes.js';
import { itemId } from '../../core/item.js';
import { wordFace } from '../../core/subject.js';
import { anyOf, shuffled } from '../../core/tests/question.js';
import { getAskableWords, getPaper, getPointIds } from '../../data/content/exams.js';
import { getPoints } from '../../data/content/grammar.js';
import { getWords } from '../../data/content/words.js';
import { getTallies } from '../../data/learner/answerTally.js';
import { listExams } from '../../data/learner/exams.js';

/**
 * @import { PracticeSet } from '../../core/exams/practice.js'
 * @import { Random } from '../../core/tests/question.js'
 * @import { Databases } from '../store/store.js'
 *
 * @typedef {{ track: import('../../core/lessons/tracks.js').Track, type: import('../../core/exams/questionTypes.js').TypeName }} Wanted
 */

/** @param {Databases} databases @param {Wanted} wanted @param {Random} random @returns {Promise<PracticeSet[]>} */
async function madeSets({ content }, { track, type }, random) {
  const count = QUESTION_TYPES[type].inRound;
  if (type === 'grammar') {
    const ids = await getPointIds(content, track === 'JFT' ? 'N4' : track);
    const points = await getPoints(content, shuffled(ids, random, count));
    return points.map((point) => grammarQuestion(point, anyOf(point.sentences, random)));
  }
  if (type !== 'reading' && type !== 'spelling') return [];
  const drawn = shuffled(await getAskableWords(content, track, type), random, count);
  const wrongOf = new Map(drawn.map(({ id, wrong }) => [id, wrong]));
  return (await getWords(content, [...wrongOf.keys()])).flatMap((word) => {
    const [example, wrong] = [word.course?.example, wrongOf.get(word.id)];
    if (!example || !wrong) return [];
    return wordQuestion(type, { ...wordFace(word), id: word.id, example, wrong });
  });
}

/**
 * A round of one type. A paper is drawn on only once that type of it has been sat, and never while it is being sat again.
 * @param {Databases} databases @param {Wanted} wanted @param {Random} random
 * @returns {Promise<PracticeSet[] | null>} Null until the papers have come.
 */
export async function readPractice(databases, wanted, random = Math.random) {
  const { content, learner } = databases;
  const { track, type } = wanted;
  const exams = await listExams(learner, track);
  const sat = exams
    .filter(({ scores }) => scores.some((score) => score.type === type))
    .map(({ paper }) => paper)
    .filter((paper) => !exams.some((exam) => exam.paper === paper && exam.finishedAt === null));
  const written = [];
  for (const paper of [POOL, ...uniq(sat)]) {
    const sets = await getPaper(content, { track, paper });
    if (!sets) return null;
    for (const set of sets.filter((some) => some.type === type)) {
      written.push({
        ...set,
        key: `${track}/${paper}/${set.questions[0].id}`,
        wasSat: paper !== POOL,
      });
    }
  }
  const tallies = await getTallies(
    learner,
    written.map(({ key }) => setItem(key)),
  );
  const timesAsked = new Map(
    written.map(({ key, wasSat }) => [
      key,
      (tallies[itemId(setItem(key))]?.answers ?? 0) + Number(wasSat),
    ]),
  );
  const sets = [...written, ...(await madeSets(databases, wanted, random))];
  return drawPractice(sets, ({ key = '' }) => timesAsked.get(key) ?? 0, random);
}
