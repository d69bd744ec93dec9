import { itemId } from '../../core/item.js';
import { kanaKeys } from '../../core/kana/kanaChart.js';
import { lessonsOf } from '../../core/kana/kanaLessons.js';
import { getTallies } from '../../data/learner/answerTally.js';
import { findWritten } from '../../data/learner/writing.js';
import { readCourseProgress, withStatus } from '../lessons/lessonStatus.js';

/**
 * How far the learner has come with a script.
 * @param {import('../store/store.js').Databases} databases
 * @param {import('../../core/kana/kanaChart.js').Script} script
 */
export async function readKanaProgress({ learner }, script) {
  const items = kanaKeys(script).map((key) => ({ kind: /** @type {const} */ ('kana'), key }));
  const [tallies, written, lessons] = await Promise.all([
    getTallies(learner, items),
    findWritten(learner, kanaKeys(script)),
    readCourseProgress(learner).then((progress) =>
      withStatus(learner, lessonsOf(script), progress),
    ),
  ]);
  return {
    script,
    tallies: Object.fromEntries(items.map((item) => [item.key, tallies[itemId(item)]])),
    written,
    lessons,
  };
}

/** @typedef {Awaited<ReturnType<typeof readKanaProgress>>} KanaProgress */
