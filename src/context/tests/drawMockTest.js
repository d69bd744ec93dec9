import keyBy from 'lodash/keyBy.js';
import { balanceAnswers, planTest } from '../../core/tests/mockTest.js';
import { noticeQuestion } from '../../core/tests/notices.js';
import { getNotices, getPools } from '../../data/content/testMaterial.js';
import { phraseQuestions, wordQuestions } from './courseQuestions.js';

/** @import { Wanted } from './courseQuestions.js' */

/**
 * @param {import('../../data/database.js').Database} content
 * @param {Parameters<typeof planTest>[0]} setup
 * @param {import('../../core/tests/question.js').Random} random
 */
export async function drawMockTest(content, setup, random) {
  const plan = planTest(setup, await getPools(content, setup.track), random);
  /** @param {string[]} pools */
  const from = (...pools) =>
    /** @type {Wanted[]} */ (plan.filter(({ pool }) => pools.includes(pool)));
  const onItems = keyBy(
    [
      ...(await wordQuestions(content, from('word', 'reading', 'picture'), random, {
        keepsToLevel: true,
      })),
      ...(await phraseQuestions(content, from('said', 'heard'), random)),
    ],
    'item.key',
  );
  const notices = await getNotices(
    content,
    from('notice').map(({ key }) => key),
  );
  const questions = plan.map(({ type, key }) =>
    type === 'notice' ? noticeQuestion(notices[key], random) : onItems[key],
  );
  return balanceAnswers(questions, random);
}
