import partition from 'lodash/partition.js';
import { itemId } from '../../core/item.js';
import { KNOWN_AFTER } from '../../core/kana/kanaDrill.js';
import { KANA_LESSONS } from '../../core/kana/kanaLessons.js';
import { CARD_KINDS, KINDS } from '../../core/kinds.js';
import { getLessons } from '../../data/content/lessons.js';
import { getTallies } from '../../data/learner/answerTally.js';
import { countItems } from '../../data/learner/known.js';
import { readCourseProgress } from '../lessons/lessonStatus.js';
import { readSkippedLessons } from '../placement/skipped.js';

/** @param {import('../../core/lessons/lesson.js').Lesson[]} lessons */
const itemsOf = (lessons) => lessons.flatMap(({ items }) => items);

/**
 * Kana have no cards, so their drills say what is learnt. They stand under N5, and under every level
 * while the learner is in the middle of them.
 * @param {import('../store/store.js').Databases} databases @param {import('../../core/lessons/tracks.js').Track} track
 * @param {import('../lessons/lessonStatus.js').CourseProgress} progress
 */
async function readKanaCounts({ learner }, track, progress) {
  const met = itemsOf(KANA_LESSONS.filter(({ id }) => progress.get(id)?.isFinished));
  const { length: size } = itemsOf(KANA_LESSONS);
  if (met.length === 0 || (met.length === size && track !== 'N5')) return [];
  const tallies = await getTallies(learner, met);
  const learnt = met.filter(
    (item) => (tallies[itemId(item)]?.rightInARow ?? 0) >= KNOWN_AFTER,
  ).length;
  return [
    { kind: /** @type {const} */ ('kana'), size, learnt, started: met.length - learnt, skipped: 0 },
  ];
}

/**
 * How far the learner is with each kind of item in a track. An item is in one count only.
 * @param {import('../store/store.js').Databases} databases @param {import('../../core/lessons/tracks.js').Track} track
 */
export async function readTrackProgress(databases, track) {
  const { content, learner } = databases;
  const [lessons, progress, skipped] = await Promise.all([
    getLessons(content, track),
    readCourseProgress(learner),
    readSkippedLessons(databases),
  ]);
  const kinds = CARD_KINDS.map(async (kind) => {
    const own = lessons.filter(({ type }) => type === KINDS[kind].lessonType);
    const [passed, taken] = await Promise.all(
      partition(own, ({ id }) => skipped.has(id) && !progress.get(id)?.isFinished).map((some) =>
        countItems(learner, itemsOf(some)),
      ),
    );
    const [size, learnt] = [passed.size + taken.size, passed.learnt + taken.learnt];
    const started = size - passed.unseen - taken.unseen - learnt;
    return { kind, size, learnt, started, skipped: passed.unseen };
  });
  const ofCards = (await Promise.all(kinds)).filter(({ size }) => size > 0);
  return { track, kinds: [...(await readKanaCounts(databases, track, progress)), ...ofCards] };
}
