import { BACKLOG } from '../../core/review/backlog.js';
import { readNextLesson } from '../lessons/nextLesson.js';
import { useStudent } from '../plan/planQueries.js';
import { useSpeech } from '../speech/SpeechProvider.js';
import { defineQuery } from '../store/defineQuery.js';
import { useQueueCounts } from '../store/storeHooks.js';
import { readHome } from './readHome.js';

// The last answer stays while a setting changes, so that the page is not drawn empty in between.
const useHomeFor = defineQuery(
  'home',
  readHome,
  ['lessons', 'cards', 'reviews', 'answers', 'articles', 'exams', 'plan'],
  { showsLast: true },
);

export function useHome() {
  const { due, newPerDay } = useQueueCounts();
  const { hasVoice } = useSpeech();
  return useHomeFor({ ...useStudent(), newPerDay, hasVoice, hasBacklog: due >= BACKLOG });
}

const useNextLessonFor = defineQuery(
  'nextLesson',
  (databases, /** @type {import('../plan/planReads.js').Student} */ { targetLevel, readsKana }) =>
    readNextLesson(databases, targetLevel, readsKana),
  ['lessons', 'cards'],
);

export const useNextLesson = () => useNextLessonFor(useStudent());
