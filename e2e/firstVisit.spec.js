import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { PACKED_APP_ENDING } from '../scripts/web/packedAppPlugin.js';
import { testAccess } from './support/access.js';
import { breakSite, isOfFullDictionary, isPart, MISHAPS } from './support/hosting.js';
import { expect, FULL_APP, goOffline, reloadOffline, STARTER_APP, test } from './support/test.js';

const RARE_WORD = '鸚鵡';
const ON_ITS_WAY = 'The full dictionary is on its way';
const FULL_SIZE = /^Search \d{3},\d{3} words/;

/** Keeps the full dictionary back until the answer is called. */
function holdDictionary(site) {
  const { promise, resolve } = Promise.withResolvers();
  site.intercept = (file, bytes, response) =>
    isOfFullDictionary(file) && promise.then(() => response.end(bytes));
  return resolve;
}

/** `fullIsOpen` resolves a second after the first read of the next dictionary, on any screen. */
const watchForFullDictionary = (page) =>
  page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    window.fullIsOpen = new Promise((resolve) => {
      let opened;
      Worker.prototype.postMessage = function (message) {
        const { command, args } = message;
        if (command === 'openContent') opened = args.file;
        if (command === 'query' && args.file === opened) setTimeout(resolve, 1000);
        postMessage.call(this, message);
      };
    });
  });

test.beforeEach(({ site }) => void (site.folder = FULL_APP));

test('the first lesson takes under 4 MB from a server that compresses nothing', async ({
  page,
  site,
  learner,
}) => {
  let served = 0;
  site.intercept = (file, bytes) => {
    if (file === 'serviceWorker.js' || isOfFullDictionary(file)) return true;
    served += bytes.length;
    return false;
  };
  await learner.start(site.url);
  await learner.press('Start lesson');
  await learner.sees(/^1 \/ /);
  const fonts = await page.evaluate(async () =>
    [...(await document.fonts.ready)].map(({ status }) => status),
  );
  expect(fonts).toContain('loaded');
  expect(served).toBeLessThan(4e6);
});

test('a first kana lesson has its strokes before the full dictionary has come', async ({
  page,
  site,
  learner,
}) => {
  holdDictionary(site);
  await page.goto(site.url);
  await learner.choose('Not yet');
  await learner.press('Start learning');
  await learner.press('Start lesson');
  await expect(page.getByRole('img', { name: 'How あ is written' })).toBeVisible();
  await expect(page.getByText(ON_ITS_WAY)).toBeHidden();
});

for (const mishap of ['cut', 'refused', 'fallbackPage']) {
  test(`the plain scripts stand in for packed ones that fail: ${mishap}`, async ({
    site,
    learner,
  }) => {
    site.folder = STARTER_APP;
    const host = breakSite(site, (file) => file.endsWith(PACKED_APP_ENDING), MISHAPS[mishap]);
    await learner.start(site.url);
    await learner.page.evaluate(() => navigator.serviceWorker.ready);
    expect(host.broken).toHaveLength(2);
  });
}

test('with both copies of the script cut, the page says so', async ({ page, site, learner }) => {
  breakSite(site, (file) => file.startsWith('assets/app-'), MISHAPS.cut);
  await page.goto(site.url);
  await learner.sees('The app did not load');
});

test('search covers the course and says so, and is taken again when the dictionary arrives', async ({
  site,
  learner,
}) => {
  const release = holdDictionary(site);
  await learner.start(site.url);
  await learner.search('taberu');
  await expect(learner.results.first()).toContainText('食べる');
  await learner.search(RARE_WORD);
  await learner.sees('No matches');
  await learner.sees(ON_ITS_WAY);
  release();
  await expect(learner.results.first()).toContainText('parrot', { timeout: 60_000 });
  await expect(learner.page.getByText(ON_ITS_WAY)).toBeHidden();
});

test('a build on the starter says that no more is coming', async ({ page, site, learner }) => {
  site.folder = STARTER_APP;
  await page.goto(`${site.url}?dictionary`);
  await learner.sees('This app was built without it');
  await expect(page.getByRole('progressbar')).toBeHidden();
});

test('the dictionary’s arrival leaves a lesson on its page', async ({ page, site, learner }) => {
  const release = holdDictionary(site);
  await learner.start(site.url);
  await learner.press('Start lesson');
  await learner.press('Next');
  const place = await page.getByText(/^2 \/ /).elementHandle();
  await watchForFullDictionary(page);
  release();
  await page.evaluate(() => window.fullIsOpen);
  expect(await place.innerText()).toMatch(/^2 \/ /);
  expect(await place.isVisible()).toBe(true);
  await learner.press('Back');
  await learner.openTab('Dictionary');
  await learner.sees(FULL_SIZE);
});

test('a grade while the dictionary is unpacked is kept, and the next card stays face up', async ({
  page,
  site,
  learner,
  storedSql,
}) => {
  const release = holdDictionary(site);
  await learner.start(site.url);
  await learner.takeNextLesson();
  // The first write after a launch is the one that needs a new file, for its journal.
  await page.reload();
  await learner.openTab('Review');
  const worker = page.workers().at(-1);
  await worker.evaluate(() => {
    const { arrayBuffer } = Response.prototype;
    const [reached, gate] = [Promise.withResolvers(), Promise.withResolvers()];
    Object.assign(self, { isUnpacking: reached.promise, goOn: gate.resolve });
    Response.prototype.arrayBuffer = function () {
      reached.resolve();
      return gate.promise.then(() => arrayBuffer.call(this));
    };
  });
  await watchForFullDictionary(page);
  release();
  await worker.evaluate(() => self.isUnpacking);
  await learner.grade('Good');
  await learner.press('Show');
  await worker.evaluate(() => self.goOn());
  await page.evaluate(() => window.fullIsOpen);

  await learner.press(/^Good,/);
  await expect(learner.cardsLeft).toHaveText('8 left');
  await learner.search(RARE_WORD);
  await expect(learner.results.first()).toContainText('parrot');
  const sql = 'SELECT count(*) AS logs, (SELECT * FROM pragma_quick_check) AS file FROM review_log';
  expect(await storedSql('learner', sql)).toEqual([{ logs: 2, file: 'ok' }]);
});

test('a download that is cut resumes, also after a reload', async ({ page, site, learner }) => {
  const ofDictionary = () => host.requests.filter(isOfFullDictionary);
  const isPastTheFifth = (file) => isOfFullDictionary(file) && ofDictionary().length > 5;
  const host = breakSite(site, isPastTheFifth, MISHAPS.cut);
  await page.goto(`${site.url}?dictionary`);
  await learner.sees('The connection to the site was lost');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d$/);
  await page.reload();
  await learner.sees(ON_ITS_WAY);
  host.mend();
  await learner.sees(FULL_SIZE);
  const repeated = ofDictionary().filter((file, at, all) => all.indexOf(file) < at);
  expect(new Set(repeated)).toEqual(new Set([ofDictionary()[5]]));
});

for (const [mishap, message] of [
  ['stalled', 'The download has stalled'],
  ['refused', 'The site is not serving the files'],
  ['fallbackPage', 'The wrong file arrived'],
]) {
  test(`“${message}” is said, and it tries again by itself`, async ({ page, site, learner }) => {
    site.folder = STARTER_APP;
    const host = breakSite(site, isPart, MISHAPS[mishap]);
    await page.goto(site.url);
    await learner.sees(message);
    host.mend();
    await learner.sees('Start learning');
  });
}

test('offline before the dictionary has come, the course opens and the download waits', async ({
  page,
  context,
  site,
  learner,
}) => {
  const host = breakSite(site, isOfFullDictionary, MISHAPS.cut);
  await learner.start(site.url);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await reloadOffline(page);
  await learner.takeNextLesson();
  await learner.openTab('Dictionary');
  await learner.sees('You are offline');
  host.mend();
  await context.setOffline(false);
  await learner.sees(FULL_SIZE);
});

test('the packed build, unpacked elsewhere, works offline', async ({
  page,
  site,
  learner,
}, testInfo) => {
  const archive = testInfo.outputPath('app.tar');
  site.folder = testInfo.outputPath('elsewhere');
  mkdirSync(site.folder);
  execFileSync('tar', ['-cf', archive, '-C', FULL_APP, '.']);
  execFileSync('tar', ['-xf', archive, '-C', site.folder]);

  await page.goto(`${site.url}?dictionary`);
  await learner.sees(FULL_SIZE);
  await goOffline(page, site);
  await page.reload();
  await learner.search(RARE_WORD);
  await expect(learner.results.first()).toContainText('parrot');
  // The word is in no part of the font, so this is the whole one.
  const [face] = await page.evaluate(
    async (text) =>
      (await document.fonts.load('16px NotoSansJP-Regular', text)).map(({ status }) => status),
    RARE_WORD,
  );
  expect(face).toBe('loaded');
});

testAccess('downloads are', async ({ page, site, learner, check }) => {
  breakSite(site, isPart, MISHAPS.fallbackPage);
  await page.goto(`${site.url}?dictionary`);
  await check('The wrong file arrived');
  breakSite(site, isOfFullDictionary, MISHAPS.refused);
  await learner.sees(ON_ITS_WAY);
  await check('The site is not serving the files');
});
