import { Candidate } from '../scripts/browser/Candidate.js';
import { testAccess } from './support/access.js';
import { expect, setClock, test } from './support/test.js';

test('Home’s button leads through a first day to its end, and Progress has moved', async ({
  page,
  site,
  learner,
}) => {
  await setClock(page, '2027-03-01T09:00');
  await learner.start(site.url);
  await expect(page.getByText('Day streak')).toBeHidden();
  await learner.takeNextLesson();
  await expect(learner.button('Review 10 cards')).toBeVisible();
  await expect(learner.button('Start lesson')).toBeHidden();
  await learner.reviewAll();
  await expect(learner.button(/next lesson|Study new cards/)).toBeHidden();
  await learner.press('Back to Today');
  await learner.sees('Done for today');
  await learner.press('Progress');
  await learner.sees('10 started');
  await expect(page.getByRole('img', { name: '1 Mar, studied' })).toBeVisible();
});

test('the day’s text leads back to Today once its questions are answered', async ({
  page,
  site,
  learner,
}) => {
  await learner.start(site.url);
  await page.goto(`${site.url}?read/practice?id=n5-the-white-cat`);
  await learner.press(/^Answer \d questions/);
  await new Candidate(learner).learnRound(2);
  await learner.press('Done');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a candidate ten weeks before N3 is told what fits, and keeps their limit', async ({
  page,
  site,
  learner,
}) => {
  await setClock(page, '2027-04-25T09:00');
  await page.goto(site.url);
  await learner.choose('N3');
  await learner.press('Start learning');
  await learner.press('Set an exam date');
  await learner.choose('4 Jul');
  await learner.sees(/cannot fit, even at the highest limit/);
  await learner.press('Save the plan');
  await learner.sees('N3 exam in 70 days');
  await page.reload();
  await learner.sees(/the most useful come first/);
  await learner.sees(/\d grammar points/);
  await learner.press('Settings');
  await expect(page.getByRole('group', { name: 'New cards a day' })).toHaveText('10');
  await expect(page.getByRole('switch', { name: 'Show romaji' })).not.toBeChecked();
});

test('after a placement, Learn opens at its unit and skipped lessons stay open', async ({
  page,
  site,
  learner,
  storedSql,
}) => {
  await learner.start(site.url);
  await storedSql(
    'learner',
    `INSERT INTO placement (kind, track, lesson_id, known_items, taken_at) VALUES
      ('word', 'N5', 'n5-town', 500, 1), ('kanji', 'N4', NULL, 330, 1), ('grammar', 'N4', NULL, 250, 1)`,
  );
  await learner.sees('Around town');
  await learner.openTab('Learn');
  await expect(learner.button(/^Lesson \d+: Around town/)).toBeInViewport();
  await learner.press(/Earlier units$/);
  await learner.press(/First sentences$/);
  await learner.press(/^Lesson 1: .*Skipped$/);
  await learner.press('Start lesson');
  await expect(page.getByText('1 / 14')).toBeVisible();
});

test('a paper’s weakest type is on Progress, and practising it ticks the day’s last step', async ({
  site,
  learner,
  storedSql,
}) => {
  await learner.start(site.url);
  await storedSql('learner', "INSERT INTO exam VALUES (1, 'N5', 1, 1, 1)");
  await storedSql(
    'learner',
    `INSERT INTO exam_answer (exam_id, question_id, section, type, correct) VALUES
      (1, 'a', 'reading', 'grammar', 1), (1, 'b', 'reading', 'search', 0)`,
  );
  await learner.sees(/your weakest in the last paper/);
  await learner.press('Progress');
  await learner.sees('1 of 2');
  await learner.press(/^Work on:/);
  const onward = learner.button(/^(I don’t know|Continue|Done)$/);
  while ((await onward.innerText()) !== 'Done') await learner.tap(onward);
  await learner.press('Done');
  await learner.press('Back');
  await expect(learner.page.getByRole('img', { name: 'Done' })).toBeVisible();
});

testAccess(
  'placement, the plan and a lesson’s list are',
  async ({ page, site, learner, check }) => {
    await page.goto(site.url);
    await learner.press('Find my level');
    await check('Start where it gets new');
    await learner.press('Begin');
    await check('What does it mean?');
    await new Candidate(learner).sitPlacement(() =>
      learner.button('I don’t know').dispatchEvent('click'),
    );
    await check('Start at the beginning');
    await learner.press('Start here');
    await learner.press('Set an exam date');
    await learner.choose('Another day');
    await learner.press('Next month');
    await learner.choose(/^15 /);
    await check('Minutes a day');
    await learner.press(/^Save/);
    await check(/N5 exam in/);
    await learner.openTab('Learn');
    await learner.searchBox.fill('greetings');
    await learner.press(/^N5 lesson 1:/);
    await check('I know this whole lesson');
  },
);
