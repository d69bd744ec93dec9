import { Candidate } from '../scripts/browser/Candidate.js';
import { rightPlace, wrongPlace } from '../testing/answerKey.js';
import { testAccess } from './support/access.js';
import { expect, installVoices, instant, JAPANESE_VOICE, test as base } from './support/test.js';

const NO_VOICE = /^Listening questions are left out/;
const ATTEMPTS = 'SELECT finished_at IS NOT NULL AS finished, score, passed FROM test_attempt';

/** Gives so many right answers, and then so many wrong ones. */
async function sit(candidate, { right = 0, wrong = 0 }) {
  for (let done = 0; done < right + wrong; done += 1) {
    await candidate.answer((done < right ? rightPlace : wrongPlace)(...(await candidate.read())));
  }
}

const test = base.extend({ candidate: ({ learner }, use) => use(new Candidate(learner)) });

/** Starts on the first question of an N5 test. */
const begunTest = test.extend({
  async candidate({ site, learner, candidate }, use) {
    await learner.start(site.url);
    await candidate.begin();
    await use(candidate);
  },
});

/** Starts on the second question of a timed test, with the clock stopped at exactly 30 seconds. */
const timedTest = test.extend({
  async candidate({ page, site, learner, candidate }, use) {
    await page.clock.install({ time: instant('2027-01-05T09:00') });
    await learner.start(site.url);
    await candidate.begin({ isTimed: true });
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
    await sit(candidate, { right: 1 });
    await use(candidate);
  },
});

const setHidden = (page, isHidden) =>
  page.evaluate((hidden) => {
    const value = hidden ? 'hidden' : 'visible';
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isHidden);

test('acceptance check 6: six right of ten is a pass, and “Add wrong” makes four cards', async ({
  page,
  site,
  learner,
  candidate,
  storedSql,
}) => {
  await page.clock.setFixedTime(instant('2027-01-05T09:00'));
  await learner.start(site.url);
  await candidate.begin();
  await sit(candidate, { right: 6, wrong: 4 });
  await learner.sees(/^Passed$/);
  await learner.seesFigure('Score', '6/10');
  await learner.seesFigure('Pass mark', '6/10');
  await expect(page.getByText(/^You chose/)).toHaveCount(4);

  await learner.press('Add wrong to flashcards');
  await learner.sees('4 cards added to your flashcards.');
  await learner.press('Add wrong to flashcards');
  await learner.sees('No cards added: 4 were already in your deck.');
  await learner.press(/^Open /);
  await learner.sees('In deck');
  await page.goBack();
  await learner.sees('Pass mark');
  await page.goBack();
  await learner.sees('60% · Pass');
  await learner.sees('5 Jan');
  expect(await storedSql('learner', 'SELECT count(*) AS cards FROM card')).toEqual([{ cards: 4 }]);
});

timedTest(
  'acceptance check 7: a question left for 30 seconds is wrong, and the test goes on',
  async ({ page, learner, candidate }) => {
    await page.clock.runFor(29_900);
    await expect(page.getByRole('timer')).toHaveText('1');
    await expect(candidate.place).toHaveText('2 / 10');
    await page.clock.runFor(100);
    await expect(candidate.place).toHaveText('3 / 10');
    await learner.sees('Time ran out on the last question.');

    await page.clock.runFor(1000);
    await page.clock.resume();
    await sit(candidate, { right: 8 });
    await learner.seesFigure('Score', '9/10');
    await learner.sees(/^Time ran out$/);
    await learner.press('Add wrong to flashcards');
    await learner.sees('1 card added');
  },
);

timedTest(
  'a tap at the moment of a time-out does not answer the next question',
  async ({ page, candidate }) => {
    await page.clock.runFor(30_100);
    await expect(candidate.place).toHaveText('3 / 10');
    await candidate.options.first().click();
    await page.clock.runFor(1000);
    await expect(candidate.place).toHaveText('3 / 10');
    await candidate.options.last().click();
    await expect(candidate.place).toHaveText('4 / 10');
  },
);

timedTest(
  'in the background, or behind the question on leaving, only the present question runs out',
  async ({ page, learner, candidate }) => {
    await setHidden(page, true);
    await page.clock.runFor(100_000);
    await setHidden(page, false);
    await expect(candidate.place).toHaveText('3 / 10');
    await expect(page.getByRole('timer')).toHaveText('30');

    await learner.press('Back');
    await page.clock.runFor(100_000);
    await learner.press('Cancel');
    await expect(candidate.place).toHaveText('4 / 10');
    await expect(page.getByRole('timer')).toHaveText('30');
  },
);

begunTest('a double tap on an option answers one question', async ({ candidate }) => {
  await candidate.options.first().dblclick({ delay: 40 });
  await expect(candidate.place).toHaveText('2 / 10');
  await candidate.answer(0);
  await expect(candidate.place).toHaveText('3 / 10');
});

for (const [kind, goBack] of [
  ['the arrow', ({ learner }) => learner.press('Back')],
  ['the browser’s Back', ({ page }) => page.evaluate(() => history.back())],
]) {
  begunTest(
    `${kind} asks before leaving, and a test that is left is deleted`,
    async ({ page, learner, candidate, storedSql }) => {
      await candidate.answer(0);
      for (let times = 0; times < 3; times += 1) {
        await goBack({ page, learner });
        await learner.sees('Leave this test?');
        await page.keyboard.press('1');
        await learner.press('Cancel');
        await expect(page.getByText('Leave this test?')).toBeHidden();
        await expect(candidate.place).toHaveText('2 / 10');
        await expect(page).toHaveURL(/\?test\/1$/);
      }
      await goBack({ page, learner });
      await learner.press('Leave the test');
      await learner.sees('Your N5 scores will be listed here.');
      await expect(page).toHaveURL(/\?tests/);
      expect(await storedSql('learner', ATTEMPTS)).toEqual([]);
    },
  );
}

begunTest(
  'a test that is killed stays stored, hidden and out of every figure',
  async ({ page, site, learner, candidate, storedSql }) => {
    await sit(candidate, { wrong: 2 });
    await page.reload();
    await learner.sees('This test was not finished');
    await learner.press('Set up a new test');
    await learner.sees('Your N5 scores will be listed here.');
    await page.goto(`${site.url}?result/1`);
    await learner.sees('There is no such result');
    expect(await storedSql('learner', ATTEMPTS)).toEqual([{ finished: 0, score: 0, passed: 0 }]);
    expect(await storedSql('learner', 'SELECT * FROM answer_tally')).toEqual([]);
  },
);

test('wrong answers can be tried again, and come back in revision, which moves no card', async ({
  site,
  learner,
  candidate,
  storedSql,
}) => {
  await learner.start(site.url);
  await expect(learner.button('Daily revision')).toBeHidden();
  await candidate.begin();
  await sit(candidate, { right: 8, wrong: 2 });
  await learner.press('Add wrong to flashcards');
  await learner.press('Try these again');
  await candidate.learnRound(2);
  await learner.press('Done');
  await learner.seesFigure('Score', '8/10');

  const before = await storedSql('learner', 'SELECT * FROM card');
  await learner.press('Daily revision');
  await learner.sees('2 to go');
  await candidate.learnRound(2);
  await learner.press('Done');
  expect(await storedSql('learner', 'SELECT * FROM card')).toEqual(before);
});

test('JFT Basic has four sections with a voice', async ({ page, site, learner, candidate }) => {
  await installVoices(page, [JAPANESE_VOICE]);
  await learner.start(site.url);
  await candidate.begin({ level: 'JFT', count: 20 });
  for (let done = 0; done < 20; done += 1) await candidate.answer(0);
  await learner.sees('This is quick practice');
  await expect(page.getByRole('progressbar')).toHaveCount(4);
  await expect(page.getByText(/^\d of 5$/)).toHaveCount(4);
  expect(await page.evaluate(() => window.spoken.length)).toBe(5);
});

test('with no voice, listening is left out and the learner is told once', async ({
  page,
  site,
  learner,
  candidate,
}) => {
  await installVoices(page, []);
  await learner.start(site.url);
  await candidate.begin({ level: 'JFT' });
  await learner.sees(NO_VOICE);
  for (let done = 0; done < 10; done += 1) await candidate.answer(0);
  await learner.sees('By section');
  await expect(page.getByRole('progressbar')).toHaveCount(3);

  await page.goto(site.url);
  await candidate.begin({ level: 'JFT' });
  expect(await page.getByText(NO_VOICE).count()).toBe(0);
});

test('a test that is still being drawn when its setup is left does not open', async ({
  page,
  site,
  learner,
  storedSql,
}) => {
  // With no voices, the browser's list of them is waited for.
  await installVoices(page, []);
  await page.clock.install();
  await learner.start(site.url);
  await learner.press('Mock test');
  await learner.choose('JFT');
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await learner.press('Start the test');
  await learner.press('Back');
  await page.clock.resume();
  await learner.sees(NO_VOICE);
  await learner.press('Settings');
  await learner.choose('Dark');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page).toHaveURL(/\?settings$/);
  expect(await storedSql('learner', ATTEMPTS)).toEqual([]);
});

testAccess('tests and practice are', async ({ page, site, learner, check }) => {
  const candidate = new Candidate(learner);
  await installVoices(page, [JAPANESE_VOICE]);
  await learner.start(site.url);
  await candidate.begin({ level: 'JFT', isTimed: true });
  for (let done = 0; done < 10; done += 1) {
    if (done % 2 === 0) await check('JFT Basic test');
    await candidate.answer(0);
  }
  await check('By section');
  await page.getByText('Right answer').first().scrollIntoViewIfNeeded();
  await check('Right answer');
  await learner.press('Back');
  await page.getByText('The dashed line').scrollIntoViewIfNeeded();
  await check('Past attempts');

  await page.goto(`${site.url}?practice/n5-first-verbs`);
  await check('Practise now');
  await learner.press('Practise now');
  await check('10 to go');
  await learner.press('I don’t know');
  await check('It will come again');
  await page.goto(`${site.url}?revision`);
  await check('Nothing to ask');
});
