import { Learner } from '../scripts/browser/Learner.js';
import { launchOptions } from '../scripts/browser/launchOptions.js';
import { expect, FULL_APP, goOffline, setClock, test } from './support/test.js';

test('reload and Back keep the place', async ({ page, site, learner }) => {
  await learner.start(site.url);
  await learner.search('水');
  await learner.tap(learner.results.first());
  await learner.sees('Meanings');
  await page.goBack();
  await expect(learner.searchBox).toHaveValue('水');
  await page.goForward();
  await learner.sees('Meanings');

  await page.reload();
  await learner.sees('Meanings');
  await page.goBack();
  await expect(learner.searchBox).toHaveValue('水');
  await page.goBack();
  await learner.sees('Day streak');
});

test('after a reload, the app’s own Back button also returns to the search', async ({
  page,
  site,
  learner,
}) => {
  await learner.start(site.url);
  await learner.search('水');
  await learner.tap(learner.results.first());
  await learner.sees('Meanings');
  await page.reload();
  await learner.press('Back');
  await expect(learner.searchBox).toHaveValue('水');
  await expect(learner.results.first()).toContainText('水');
});

test('a finished lesson leads Home once, and not again on Back or a reload', async ({
  page,
  site,
  learner,
}) => {
  await learner.start(site.url);
  await learner.takeNextLesson();
  await learner.openTab('Learn');
  await learner.openTab('Review');
  await learner.press('Show');
  await learner.press('Open the word');
  await page.goBack();
  await expect(learner.cardsLeft).toHaveText('10 left');
  await page.goBack();
  await learner.sees('lessons finished');
  await page.reload();
  await learner.sees('lessons finished');
});

test('an address that leads nowhere says so, with a way back', async ({ page, site, learner }) => {
  await learner.start(site.url);
  for (const place of ['word/0', 'word/abc', 'lesson/none']) {
    await page.goto(`${site.url}?${place}`);
    await learner.sees('is not in the dictionary');
    await learner.press('Back');
    await expect(learner.tab('Home')).toBeVisible();
  }
  await page.goto(`${site.url}?utm_source=%`);
  await learner.sees('Day streak');
});

test('a second tab waits for the first, and loses nothing', async ({
  page,
  context,
  site,
  learner,
}) => {
  await learner.start(site.url);
  const second = new Learner(await context.newPage());
  await second.page.goto(site.url);
  await second.sees('The app is open elsewhere');

  await page.bringToFront();
  await learner.takeNextLesson();
  await page.close();
  await second.seesFigure('New cards', 10);
  await second.seesFigure('Day streak', 1);
});

test('a new version replaces the old one, offline too, and keeps cards and lessons', async ({
  page,
  site,
  learner,
  storedSql,
}) => {
  const stored = async () => [
    await storedSql('learner', 'SELECT * FROM card'),
    await storedSql('learner', 'SELECT * FROM lesson_progress'),
  ];
  await setClock(page, '2027-03-01T09:00');
  await learner.start(site.url);
  await learner.takeNextLesson();
  await learner.press('Start lesson');
  await learner.press('Next');
  await learner.sees(/^2 \/ /);
  await learner.press('Back');
  await learner.openTab('Review');
  await learner.grade('Good');
  const before = await stored();
  await learner.sees('Continue lesson');

  site.folder = FULL_APP;
  await page.goto(`${site.url}?dictionary`);
  await expect(async () => {
    await page.reload();
    await expect(page.getByText(/^Search \d{3},\d{3} words/)).toBeVisible({ timeout: 15_000 });
  }).toPass();
  await goOffline(page, site);

  expect(await stored()).toEqual(before);
  await learner.seesFigure('New cards', 9);
  await learner.press('Continue lesson');
  await learner.sees(/^2 \/ /);
  const kept = await page.evaluate(async () => [
    (await caches.keys()).length,
    (await (await caches.open('kotoba-content')).keys()).length,
  ]);
  expect(kept).toEqual([2, 1]);
});

test('it can be installed', async ({ playwright, site }, testInfo) => {
  // Chromium installs nothing from the private windows that the other tests use.
  const context = await playwright.chromium.launchPersistentContext(
    testInfo.outputPath('profile'),
    launchOptions,
  );
  const page = await context.newPage();
  await new Learner(page).start(site.url);
  const devTools = await context.newCDPSession(page);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await context.close();
});
