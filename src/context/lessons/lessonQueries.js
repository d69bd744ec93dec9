import { defineQuery } from '../store/defineQuery.js';
import { useSettings } from '../store/storeHooks.js';
import { readLesson, readNextLesson, readTrack } from './lessonReads.js';

export const useTrack = defineQuery('track', readTrack, ['lessons', 'cards']);

/** It names no topic, since the pager keeps its own place once it has opened. */
export const useLesson = defineQuery('lesson', readLesson);

const useNextLessonFor = defineQuery('nextLesson', readNextLesson, ['lessons', 'cards']);

/** Null once every lesson is finished. */
export const useNextLesson = () => useNextLessonFor(useSettings().targetLevel);
