import { countOfItems } from '../../core/lessons/lesson.js';
import { doManyWait } from '../../core/plan/today.js';
import { countOf } from '../../core/text/wording.js';

/**
 * @import { Home } from '../../context/home/readHome.js'
 * @import { Skill } from '../../core/plan/skills.js'
 * @import { Step } from '../../core/plan/today.js'
 * @import { QueueCounts } from '../../core/review/queue.js'
 *
 * What a step says in its row, and on Home's button when it is next.
 * @typedef {{ title: string, detail?: string, button?: string }} StepFace
 */

export const REVISION_HINT = 'A short quiz on what you got wrong.';

/** @type {Record<Skill['name'], { title: string, button: string }>} */
const SKILLS = {
  practice: { title: 'Exam practice', button: 'Practise now' },
  revision: { title: 'Daily revision', button: 'Start the quiz' },
  read: { title: 'Reading', button: 'Read the text' },
  listen: { title: 'Listening', button: 'Listen and repeat' },
};

/** @param {Skill} skill */
function skillDetail(skill) {
  if (skill.name === 'revision') return REVISION_HINT;
  if (skill.name === 'practice') return `${skill.title}, your weakest in the last paper.`;
  return skill.name === 'read' ? `A short text: ${skill.title}` : `Hear and repeat: ${skill.title}`;
}

/** @param {Step} step @param {Home} home @param {QueueCounts} counts @returns {StepFace} */
function lessonFace({ state }, home, counts) {
  const { lesson, lessonsDone, waiting } = home;
  if (lesson && (state === 'todo' || lesson.isStarted)) {
    return {
      title: lesson.title,
      detail: `${lessonsDone > 0 ? 'One more: ' : ''}${lesson.track} · Lesson ${lesson.number} · ${countOfItems(lesson.size, lesson.type)}`,
      button: lesson.isStarted ? 'Continue lesson' : 'Start lesson',
    };
  }
  if (state === 'done')
    return { title: 'Lesson', detail: `${countOf(lessonsDone, 'lesson')} finished.` };
  let reason = 'Reviews fill the day.';
  if (counts.newPerDay === 0) reason = 'Your daily limit of new cards is 0.';
  else if (doManyWait(home, counts))
    reason = `${countOf(waiting, 'card')} wait to be started first.`;
  else if (waiting + home.begun >= counts.newPerDay) reason = 'You have enough new cards for now.';
  return { title: 'No lesson today', detail: reason };
}

/** @param {Step} step @param {Home} home @param {QueueCounts} counts @returns {StepFace} */
export function faceOf(step, home, counts) {
  const isDone = step.state === 'done';
  const button = step.size ? `Review ${countOf(step.size, 'card')}` : undefined;
  switch (step.name) {
    case 'review': {
      const rest =
        counts.due > 0 ? ` The other ${counts.due.toLocaleString('en-US')} can wait.` : '';
      const detail = `${countOf(home.reviewed, 'flashcard')} reviewed.${rest}`;
      return {
        title: 'Review',
        detail: isDone ? detail : 'Flashcards, just before you would forget them.',
        button,
      };
    }
    case 'lesson':
      return lessonFace(step, home, counts);
    case 'new':
      return {
        title: 'New flashcards',
        detail: isDone ? `${home.begun} started.` : 'A first try at what you have just met.',
        button,
      };
    case 'section':
      return {
        title: `Practice paper ${home.section?.paper}`,
        detail: `${home.section?.name}, ${home.section?.minutes} minutes.`,
        button: 'Sit the paper',
      };
    case 'skill':
      return home.skillToDo
        ? { ...SKILLS[home.skillToDo.name], detail: skillDetail(home.skillToDo) }
        : { title: SKILLS[home.skillDone ?? 'practice'].title };
  }
}
