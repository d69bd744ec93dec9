import sortBy from 'lodash/sortBy.js';
import { LEVELS } from '../levels.js';

/**
 * @import { Track } from '../lessons/tracks.js'
 * @import { Ladders } from './ladder.js'
 * @import { Start } from './placementTest.js'
 */

/** The learner's level is the middle one of the three. @param {Start[]} starts */
export const levelOf = (starts) =>
  sortBy(starts, ({ track }) => LEVELS.indexOf(track))[Math.floor(starts.length / 2)].track;

/** A target that the learner has passed moves up to their level. @param {Track} target @param {Start[]} starts */
export const targetAfter = (target, starts) =>
  target !== 'JFT' && LEVELS.indexOf(levelOf(starts)) > LEVELS.indexOf(target)
    ? levelOf(starts)
    : target;

/** Two figures at most, since five minutes can tell no more. @param {number} count */
const roughly = (count) =>
  count < 100 ? 10 * Math.round(count / 10) : Number(count.toPrecision(2));

/** What the learner is told of one kind. @param {Ladders} ladders @param {Start} start */
export function findingOf(ladders, { kind, track, lessonId, knownItems }) {
  const ladder = ladders[kind];
  const first =
    ladder.find(({ id }) => id === lessonId) ?? ladder.find((one) => one.track === track);
  const size = ladder.reduce((total, { items }) => total + items.length, 0);
  return {
    kind,
    size,
    known: Math.min(size, roughly(knownItems)),
    first: lessonId === null ? undefined : first,
    skippedLessons: lessonId === null || !first ? ladder.length : ladder.indexOf(first),
  };
}
