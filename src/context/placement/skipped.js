import { getKeysBefore, getLessonIdsBefore } from '../../data/content/lessons.js';
import { getStarts } from '../../data/learner/placement.js';

/** @import { Databases } from '../store/store.js' */

/**
 * The ids of the lessons that placement passed over.
 * @param {Databases} databases
 * @param {import('../../core/placement/placementTest.js').Start[]} [starts] If they have been read.
 */
export async function readSkippedLessons({ content, learner }, starts) {
  starts ??= await getStarts(learner);
  const ids = await Promise.all(starts.map((start) => getLessonIdsBefore(content, start)));
  return new Set(ids.flat());
}

/**
 * The keys of the items that those lessons teach.
 * @param {Databases} databases @param {import('../../core/placement/ladder.js').PlacedKind} kind
 */
export async function readSkippedKeys({ content, learner }, kind) {
  const start = (await getStarts(learner)).find((one) => one.kind === kind);
  return new Set(start ? await getKeysBefore(content, start) : []);
}
