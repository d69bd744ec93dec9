import { Candidate } from '../../browser/Candidate.js';

/** @type {import('../capture.js').Scene} */
export default async function tests({ page, learner, picture }) {
  const candidate = new Candidate(learner);
  /** @param {number} count */
  async function guess(count) {
    for (let done = 0; done < count; done += 1) await candidate.answer(done % 4);
  }

  await learner.press('Daily revision');
  await picture('revision', 'to go');
  await learner.press('Back');

  await candidate.begin({ isTimed: true });
  await guess(3);
  await picture('test', 'N5 test');
  await guess(7);
  await picture('test-result', 'Pass mark');
  await page.getByText('Right answer').nth(1).scrollIntoViewIfNeeded();
  await picture('test-mistakes', 'Right answer');
  await learner.press('Back');
  for (let attempts = 1; attempts < 4; attempts += 1) {
    await learner.press('Start the test');
    await guess(10);
    await learner.sees('Pass mark');
    await learner.press('Back');
  }
  await picture('test-setup', 'Past attempts');
  await learner.press('Back');

  await candidate.begin({ level: 'JFT' });
  await guess(4);
  await picture('test-jft', 'JFT Basic test');
  await guess(5);
  await picture('test-notice', 'Read, then answer');
  await guess(1);
  await learner.sees('By section');
  await learner.press('Back');
  await learner.press('Back');

  await learner.press('Continue lesson');
  await learner.readToTheEnd();
  await learner.press('Finish');
  await picture('practice-offer', 'Practise now');
  await learner.press('Practise now');
  await learner.press('I don’t know');
  await picture('practice', 'It will come again');
  await learner.press('Back');

  await learner.press('Daily revision');
  await candidate.learnRound(parseInt(await page.getByText(/^\d+ to go$/).innerText(), 10));
  await picture('practice-summary', 'Round finished');
}
