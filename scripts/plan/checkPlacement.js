/** @import { Database } from '../../src/data/database.js' */
import _ from 'lodash';
import {
  answerTo,
  readLadders,
  readPlacementQuestion,
} from '../../src/context/placement/placementQuestions.js';
import { LEVELS } from '../../src/core/levels.js';
import { startsOf } from '../../src/core/placement/placementTest.js';
import { getCourse, getLessonIdsBefore } from '../../src/data/content/lessons.js';
import { seededRandom } from '../chance/seededRandom.js';
import { modelLearners } from './modelKnowledge.js';

const NEAR_ENOUGH = 0.5;

/**
 * Has simulated learners sit the app's own test, question by question.
 * @param {Database} content @param {{ learners: number, seed: number }} run
 */
export async function checkPlacement(content, { learners, seed }) {
  const random = seededRandom(seed);
  const [lessons, ladders] = [await getCourse(content), await readLadders(content)];
  const byId = _.keyBy(lessons, 'id');
  const ranks = await content.query(
    'SELECT id, freq_rank FROM course_word JOIN entry ON id = entry_id',
  );
  const wordRanks = new Map(ranks.map((row) => [String(row.id), row.freq_rank]));
  const { draw, placeOf } = modelLearners(lessons, wordRanks, random);

  async function sit() {
    const learner = draw();
    /** @type {import('../../src/core/placement/ability.js').PlacementAnswer[]} */
    const answers = [];
    const ask = () => readPlacementQuestion(content, ladders, answers, random);
    for (let asked = await ask(); asked; asked = await ask()) {
      answers.push(answerTo(asked, learner.answer(asked.question)));
    }
    const starts = startsOf(ladders, answers);
    const skipped = (await getLessonIdsBefore(content, starts[0])).map((id) => byId[id]);
    const places = starts.map(({ lessonId }) =>
      lessonId ? placeOf(byId[lessonId]) : LEVELS.length,
    );
    const wanted = starts.map(({ kind }) => learner.shouldStart(kind));
    return {
      questions: answers.length,
      // The course starts at the earliest of the three.
      isNear: Math.abs(Math.min(...places) - Math.min(...wanted)) <= NEAR_ENOUGH,
      isNearIn: places.map((place, at) => Math.abs(place - wanted[at]) <= NEAR_ENOUGH),
      skipped: _.sumBy(skipped, 'items.length'),
      known: _.sumBy(skipped, learner.knownIn),
    };
  }

  /** @type {Awaited<ReturnType<typeof sit>>[]} */
  const sittings = [];
  while (sittings.length < learners) sittings.push(await sit());
  /** @param {(sitting: (typeof sittings)[number]) => boolean} holds */
  const shareWhere = (holds) => sittings.filter(holds).length / learners;
  return {
    questions: _.meanBy(sittings, 'questions'),
    near: shareWhere(({ isNear }) => isNear),
    nearIn: [0, 1, 2].map((at) => shareWhere(({ isNearIn }) => isNearIn[at])),
    nearInAll: shareWhere(({ isNearIn }) => isNearIn.every(Boolean)),
    unknown: 1 - _.sumBy(sittings, 'known') / _.sumBy(sittings, 'skipped'),
    withManyUnknown: shareWhere(({ known, skipped }) => known < 0.85 * skipped),
  };
}
