import { defineQuery } from '../store/defineQuery.js';
import { useSettings } from '../store/storeHooks.js';
import { readLesson, readNextLesson, readTrack } from './lessonReads.js';

/** @import { Settings } from '../../core/settings.js' */

export const useTrack = defineQuery('track', readTrack, ['lessons', 'cards']);

/** It names no topic, since the pager keeps its own place once it has opened. */
export const useLesson = defineQuery('lesson', readLesson);

const useNextLessonFor = defineQuery(
  'nextLesson',
  (databases, /** @type {Pick<Settings, 'targetLevel' | 'readsKana'>} */ plan) =>
    readNextLesson(databases, plan.targetLevel, plan.readsKana),
  ['lessons', 'cards'],
);

/** Null once every lesson is finished. */
export function useNextLesson() {
  const { targetLevel, readsKana } = useSettings();
  return useNextLessonFor({ targetLevel, readsKana });
}
