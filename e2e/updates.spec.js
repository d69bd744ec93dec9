import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Learner } from '../scripts/browser/Learner.js';
import { closeApp } from '../scripts/browser/storedFiles.js';
import { breakSite, isOfFullDictionary, isPart, MISHAPS } from './support/hosting.js';
import { isKeptOffline, quotaOf, test, update } from './support/profile.js';
import { expect, FULL_APP, goOffline, STARTER_APP } from './support/test.js';

const FULL_SIZE = /^Search \d{3},\d{3} words/;

async function findsTaberu(learner) {
  await learner.search('taberu');
  await expect(learner.results.first()).toContainText('食べる');
}

const oldPage = (_, response) => response.end(readFileSync(join(STARTER_APP, 'index.html')));
for (const [name, matches, mishap] of [
  ['the old index.html', (file) => file === 'index.html', oldPage],
  [
    'a fallback page for a script',
    (file) => /^assets\/index.*js$/.test(file),
    MISHAPS.fallbackPage,
  ],
  ['a fallback page for the dictionary', isOfFullDictionary, MISHAPS.fallbackPage],
]) {
  test(`an update served with ${name} is refused, and taken once the host is whole`, async ({
    page,
    context,
    site,
    learner,
  }) => {
    await learner.start(site.url);
    await learner.takeNextLesson();
    await isKeptOffline(page);

    site.folder = FULL_APP;
    const host = breakSite(site, matches, mishap);
    expect(await update(page)).toBe('redundant');
    expect(host.broken).not.toEqual([]);
    await context.setOffline(true);
    await page.reload();
    await learner.seesFigure('New cards', 10);
    await findsTaberu(learner);

    host.mend();
    await context.setOffline(false);
    await page.goto(`${site.url}?dictionary`);
    await expect(async () => {
      await page.reload();
      await expect(page.getByText(FULL_SIZE)).toBeVisible({ timeout: 15_000 });
    }).toPass();
    await goOffline(page, site);
    await page.goto(site.url);
    await learner.seesFigure('New cards', 10);
    await findsTaberu(learner);
  });
}

test('a new version opens offline on its full dictionary, and the old one is dropped', async ({
  page,
  site,
  learner,
}) => {
  await learner.start(site.url);
  await learner.press('Start lesson');
  await learner.press('Next');
  await isKeptOffline(page);
  site.folder = FULL_APP;
  expect(await update(page)).toBe('activated');
  await learner.sees('A new version is ready for your next visit');
  await learner.press('Next');
  await learner.sees(/^3 \/ /);

  await goOffline(page, site);
  await page.reload();
  await learner.sees(/^3 \/ /);
  await page.goto(`${site.url}?dictionary`);
  await learner.sees(FULL_SIZE);
  const scripts = await page.evaluate(async () => {
    const name = (await caches.keys()).find((key) => key.includes('precache'));
    const requests = await (await caches.open(name)).keys();
    return requests.filter(({ url }) => /assets\/index.*\.js\?/.test(url)).length;
  });
  expect(scripts).toBe(1);
});

test.describe('when the connection drops on the first visit', () => {
  for (const [name, matches] of [
    ['the course', (file) => isPart(file) || file === 'serviceWorker.js'],
    ['SQLite’s worker', (file) => file.includes('sqliteWorker')],
  ]) {
    test(`during ${name}, “Try again” works, and later it opens offline`, async ({
      page,
      site,
      learner,
    }) => {
      const host = breakSite(site, matches, MISHAPS.cut);
      await page.goto(site.url);
      await learner.sees('The connection to the site was lost');
      // After two more tries, the next one of its own is seconds away.
      await expect.poll(() => host.broken.length).toBeGreaterThan(host.broken.length + 1);
      host.mend();
      await learner.press('Try again');
      await learner.press('Start learning');
      await goOffline(page, site);
      await page.reload();
      await learner.takeNextLesson();
    });
  }

  test('during the app’s script, it says so', async ({ page, site, learner }) => {
    breakSite(site, (file) => /^assets\/index.*js$/.test(file), MISHAPS.cut);
    await page.goto(site.url);
    await learner.sees('The app did not load');
  });

  test('while the app is saved for offline use, it warns, and says when that is done', async ({
    page,
    site,
    learner,
  }) => {
    const host = breakSite(site, (file) => file.includes('font-whole'), MISHAPS.cut);
    await page.goto(site.url);
    await learner.sees('The app is not saved for offline use yet');
    host.mend();
    await learner.sees('The app now opens offline too');
    await goOffline(page, site);
    await page.reload();
    await findsTaberu(learner);
  });
});

test.describe('with storage full', () => {
  test('at launch, it opens, searches, and saves again once there is room', async ({
    openProfile,
    site,
  }) => {
    const { page, learner } = await openProfile();
    await learner.start(site.url);
    await learner.takeNextLesson();
    await closeApp(page);
    const setQuota = await quotaOf(page, site);
    await setQuota(1);
    await page.goto(site.url);
    await learner.seesFigure('New cards', 10);
    await findsTaberu(learner);
    await learner.openTab('Learn');
    // A grade may fit in the pages that the file already has, but a whole level cannot.
    async function markLevel() {
      await learner.press('I know this level');
      await learner.press('Mark as known');
    }
    await markLevel();
    await expect(page.getByRole('alert')).toContainText('free space');
    await setQuota();
    await markLevel();
    await learner.sees(/cards marked as known/);
    await page.reload();
    await learner.openTab('Learn');
    await expect(learner.button(/cards known · Undo/)).toBeVisible();
  });

  test('on a first visit, it searches, and saves nothing until there is room', async ({
    openProfile,
    site,
  }) => {
    const { page, learner } = await openProfile();
    const setQuota = await quotaOf(page, site);
    await setQuota(1);
    site.folder = FULL_APP;
    await page.goto(site.url);
    await learner.sees('Storage is full');
    await findsTaberu(learner);
    await learner.search('鸚鵡');
    await learner.sees('This device has no room for it');

    await setQuota();
    await learner.press('Try again');
    await expect(learner.results.first()).toContainText('parrot', { timeout: 60_000 });
    await learner.openTab('Home');
    await learner.press('Start learning');
    await learner.takeNextLesson();
    await page.reload();
    await learner.seesFigure('New cards', 10);
  });
});

test.describe('the back/forward cache', () => {
  test('takes a page without its lock, and gives it back waiting for its turn', async ({
    openProfile,
    site,
  }) => {
    const { context, page, learner } = await openProfile({
      ignoreDefaultArgs: ['--disable-back-forward-cache'],
    });
    await learner.start(site.url);
    await page.evaluate(() =>
      addEventListener('pageshow', ({ persisted }) => (sessionStorage.wasRestored = persisted)),
    );
    await closeApp(page);
    const second = new Learner(await context.newPage());
    await second.page.goto(site.url);
    await second.takeNextLesson();

    await page.bringToFront();
    const reloaded = page.waitForEvent('load');
    await page.evaluate(() => history.back());
    await reloaded;
    await learner.sees('The app is open elsewhere');
    expect(await page.evaluate(() => sessionStorage.wasRestored)).toBe('true');
    await second.page.close();
    await learner.seesFigure('New cards', 10);
    await learner.takeLesson(2);
  });
});

test('a setting changed just before the browser is killed is kept', async ({
  openProfile,
  site,
}) => {
  const before = await openProfile();
  const devTools = await before.context.browser().newBrowserCDPSession();
  await before.learner.start(site.url);
  await before.learner.press('Settings');
  const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
  const closed = before.context.waitForEvent('close');
  await before.learner.choose('Dark');
  await expect(before.page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  // Playwright starts the browser as the leader of a group of its own, so this ends its helpers too.
  process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
  await closed;

  const { page } = await openProfile();
  await page.goto(`${site.url}?settings`);
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
