import { defineQuery } from '../store/defineQuery.js';
import { findLessons } from './findLessons.js';
import { readLesson, readTrack } from './lessonReads.js';

export const useTrack = defineQuery('track', readTrack, ['lessons', 'cards']);

export const useFoundLessons = defineQuery('foundLessons', findLessons, ['lessons', 'cards'], {
  showsLast: true,
});

/** It names no topic, since the pager keeps its own place once it has opened. */
export const useLesson = defineQuery('lesson', readLesson);
