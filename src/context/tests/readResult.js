import keyBy from 'lodash/keyBy.js';
import { itemId } from '../../core/item.js';
import { isRight, scoresByPart } from '../../core/tests/mockTest.js';
import { getSubjects } from '../../data/content/subjects.js';
import { getFinishedAttempt } from '../../data/learner/testAttempts.js';

/**
 * @typedef {import('../../core/tests/mockTest.js').Answer
 *   & { subject: import('../../core/subject.js').Subject | null }} Mistake
 */

/** @param {import('../store/store.js').Databases} databases @param {number} attemptId */
export async function readResult({ content, learner }, attemptId) {
  const found = await getFinishedAttempt(learner, attemptId);
  if (!found) return null;
  const { attempt, answers } = found;
  const wrong = answers.filter((answer) => !isRight(answer));
  const items = wrong.flatMap(({ question }) => question.item ?? []);
  const subjects = keyBy(await getSubjects(content, items), itemId);
  /** @type {Mistake[]} */
  const mistakes = wrong.map((answer) => {
    const { item } = answer.question;
    return { ...answer, subject: (item && subjects[itemId(item)]) ?? null };
  });
  return { attempt, parts: scoresByPart(attempt.track, answers), mistakes };
}
