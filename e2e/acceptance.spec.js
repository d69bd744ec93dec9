import { cpSync } from 'node:fs';
import {
  expect,
  FULL_APP,
  goOffline,
  installVoices,
  instant,
  setClock,
  test,
} from './support/test.js';

const DARK_BACKGROUND = 'rgb(20, 23, 28)';

test.use({ appFolder: FULL_APP });

test('acceptance check 1: offline, "taberu" shows 食べる first with an N5 badge', async ({
  page,
  site,
  learner,
}, testInfo) => {
  site.folder = testInfo.outputPath('elsewhere');
  cpSync(FULL_APP, site.folder, { recursive: true });
  await page.goto(site.url);
  await expect(page.getByRole('progressbar', { name: 'Setting up the dictionary' })).toBeVisible();
  await learner.sees('Start learning');
  await goOffline(page, site);
  await page.reload();

  await learner.search('taberu');
  await expect(learner.results.first()).toContainText(/^食べる.*N5/);
  await learner.tap(learner.results.first());
  await expect(page.getByRole('img', { name: '食べる', exact: true })).toBeVisible();
  await learner.sees(/^Tatoeba #/);
});

test('acceptance check 2: "eat" lists common entries before rare ones', async ({
  page,
  site,
  learner,
}) => {
  await page.setViewportSize({ width: 360, height: 6000 });
  await learner.start(site.url);
  await learner.search('eat');
  await expect(learner.results).toHaveCount(50);
  const rows = await learner.results.allInnerTexts();
  expect(rows[0]).toMatch(/^食べる/);

  // The rule holds within a band: here, the words that mean exactly "to eat".
  const isCommon = rows
    .filter((row) => /(\n|; )to eat(;|\n|$)/.test(row))
    .map((row) => row.includes('\ncommon\n'));
  expect(isCommon.filter(Boolean).length).toBeGreaterThan(2);
  expect(isCommon.indexOf(false)).toBeGreaterThan(isCommon.lastIndexOf(true));
});

test('acceptance check 3: after the first N5 lesson, Home and Review offer 10 new cards', async ({
  page,
  site,
  learner,
}) => {
  await setClock(page, '2027-03-01T09:00');
  await learner.start(site.url);
  await learner.sees('Greetings');
  await learner.takeNextLesson();
  await learner.seesFigure('New cards', 10);
  expect(await learner.reviewAll()).toBe(10);
  await learner.sees('More come tomorrow');
});

async function startWithOneCard({ page, site, learner }) {
  await setClock(page, '2027-03-01T21:00');
  await learner.start(site.url);
  await page.goto(`${site.url}?word/1358280`);
  await learner.press('Add to flashcards');
  await learner.sees('In deck');
  await learner.press('Back');
}

test('acceptance check 4: Good gives 1 day, and Good the next day gives 3', async ({
  page,
  site,
  learner,
  storedSql,
}) => {
  const schedule = () => storedSql('learner', 'SELECT interval_days, due_at FROM card');
  await startWithOneCard({ page, site, learner });
  await learner.reviewAll('Good');
  expect(await schedule()).toEqual([{ interval_days: 1, due_at: instant('2027-03-02T21:00') }]);

  await learner.seesFigure('Cards due', 0);
  await setClock(page, '2027-03-02T08:00');
  await learner.seesFigure('Cards due', 1);
  await learner.reviewAll('Good');
  await learner.sees('Your next review is in 3 days.');
  expect(await schedule()).toEqual([{ interval_days: 3, due_at: instant('2027-03-05T08:00') }]);
});

test('acceptance check 5: at ease 1.3, Again keeps the ease and is due in 10 minutes', async ({
  page,
  site,
  learner,
  storedSql,
}) => {
  await startWithOneCard({ page, site, learner });
  await storedSql(
    'learner',
    "UPDATE card SET ease = 130, state = 'review', interval_days = 8, introduced_at = 1",
  );
  await learner.reviewAll('Again');
  await learner.sees('returns in 10 minutes');
  expect(await storedSql('learner', 'SELECT ease, due_at FROM card')).toEqual([
    { ease: 130, due_at: instant('2027-03-01T21:10') },
  ]);
});

test('acceptance check 8: with no Japanese voice, the speaker shows the message', async ({
  page,
  site,
  learner,
}) => {
  await installVoices(page, [
    { lang: 'en-US', localService: true },
    { lang: 'ja-JP', localService: false },
  ]);
  await learner.start(site.url);
  await learner.search('taberu');
  await learner.tap(learner.results.first());
  await learner.press('Speak the word');
  await expect(page.getByRole('alert')).toHaveText('Install a Japanese voice in system settings');
  expect(await page.evaluate(() => window.spoken)).toEqual([]);
  await learner.press('Add to flashcards');
  await learner.sees('In deck');
});

test('acceptance check 11: the dark theme covers every screen, and survives a restart', async ({
  page,
  site,
  learner,
}) => {
  /** Whatever is larger than a button and painted in a light colour. */
  const lightAreas = () =>
    page.evaluate(() =>
      [...document.querySelectorAll('*')]
        .filter((element) => element.checkVisibility() && element.offsetHeight > 100)
        .map((element) => getComputedStyle(element).backgroundColor)
        .filter((color) => /^rgb\((\d{3})/.test(color)),
    );
  await setClock(page, '2027-03-01T09:00');
  await learner.start(site.url);
  await learner.takeNextLesson();
  await learner.press('Settings');
  expect(await lightAreas()).not.toEqual([]);
  await learner.choose('Dark');
  await expect.poll(lightAreas).toEqual([]);
  await learner.press('Reset progress');
  await learner.sees('Reset progress?');
  expect(await lightAreas()).toEqual([]);

  for (const [place, text] of [
    ['', 'Day streak'],
    ['?dictionary?q=eat', '食べる'],
    ['?word/1358280', 'Meanings'],
    ['?learn', 'lessons finished'],
    ['?lesson/n5-greetings', 'Example'],
    ['?review', 'Show'],
    ['?settings', 'Theme'],
    ['?about', 'JMdict of'],
  ]) {
    await page.goto(site.url + place);
    await learner.sees(text);
    await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_BACKGROUND);
    expect(await lightAreas()).toEqual([]);
  }
});
