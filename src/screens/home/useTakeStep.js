import { goalSet } from '../../context/review/reviewSlice.js';
import {
  useAppDispatch,
  useAppSelector,
  useQueueCounts,
  useSettings,
} from '../../context/store/storeHooks.js';

/**
 * Opens the screen on which a step is done.
 * @param {import('../../navigations/routes.js').TabProps<'Home'>['navigation']} navigation
 * @param {import('../../context/home/readHome.js').Home} home
 */
export function useTakeStep(navigation, { lesson, plan, section, skillToDo: skill }) {
  const dispatch = useAppDispatch();
  const { due } = useQueueCounts();
  const { targetLevel } = useSettings();
  const passed = useAppSelector(({ review }) => review.tally.correct);

  /** A plan has measured the sitting already, so Review need not offer a part of it. @param {number} size */
  function review(size) {
    if (plan) dispatch(goalSet(size < due ? passed + size : Infinity));
    navigation.navigate('Review');
  }
  function practise() {
    if (skill?.name === 'read')
      navigation.navigate('Article', { source: 'practice', id: skill.id });
    else if (skill?.name === 'listen') navigation.navigate('Listen', { lesson: skill.lessonId });
    else if (skill?.name === 'practice')
      navigation.navigate('ExamPractice', { level: targetLevel, type: skill.type });
    else navigation.navigate('Revision');
  }
  return (/** @type {import('../../core/plan/today.js').Step} */ { name, size = 0 }) => {
    if (name === 'lesson' && lesson) navigation.navigate('Lesson', { id: lesson.id });
    else if (name === 'section' && section)
      navigation.navigate('Exam', { level: targetLevel, paper: section.paper });
    else if (name === 'skill') practise();
    else review(size);
  };
}
