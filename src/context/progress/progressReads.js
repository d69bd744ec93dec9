import partition from 'lodash/partition.js';
import { CARD_KINDS, KINDS } from '../../core/kinds.js';
import { getLessons } from '../../data/content/lessons.js';
import { countItems } from '../../data/learner/known.js';
import { readCourseProgress } from '../lessons/lessonStatus.js';
import { readSkippedLessons } from '../placement/skipped.js';

/** @param {import('../../core/lessons/lesson.js').Lesson[]} lessons */
const itemsOf = (lessons) => lessons.flatMap(({ items }) => items);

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
  return { track, kinds: (await Promise.all(kinds)).filter(({ size }) => size > 0) };
}
