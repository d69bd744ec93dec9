import { Learner } from '../scripts/browser/Learner.js';
import { test } from './support/profile.js';
import { expect } from './support/test.js';

async function openWater(learner) {
  await learner.search('水');
  await learner.tap(learner.results.filter({ hasText: 'みず' }).first());
  await learner.sees('Meanings');
}

test.describe('once started', () => {
  test.beforeEach(({ site, learner }) => learner.start(site.url));

  test('reload and Back keep the place', async ({ page, learner }) => {
    await openWater(learner);
    await page.goBack();
    await expect(learner.searchBox).toHaveValue('水');
    await page.goForward();
    await learner.sees('Meanings');

    await page.reload();
    await learner.sees('Meanings');
    await page.goBack();
    await expect(learner.searchBox).toHaveValue('水');
    await page.goBack();
    await learner.sees('No cards yet');
  });

  test('after a reload, the app’s own Back button also returns to the search', async ({
    page,
    learner,
  }) => {
    await openWater(learner);
    await page.reload();
    await learner.press('Back');
    await expect(learner.searchBox).toHaveValue('水');
    await expect(learner.results.first()).toContainText('水');
  });

  test('a finished lesson leads Home once, and not again on Back or a reload', async ({
    page,
    learner,
  }) => {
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

  test('an address that leads nowhere says so, with a way back', async ({
    page,
    site,
    learner,
  }) => {
    for (const [place, text] of [
      ['word/0', 'is not in the dictionary'],
      ['word/abc', 'is not in the dictionary'],
      ['lesson/none', 'There is no such lesson'],
      ['lesson/n3-12', 'This lesson has been replaced'],
    ]) {
      await page.goto(`${site.url}?${place}`);
      await learner.sees(text);
      await learner.press('Back');
      await expect(learner.tab('Home')).toBeVisible();
    }
    await page.goto(`${site.url}?utm_source=%`);
    await learner.sees('No cards yet');
  });

  test('an address opens its screen after another site has added to it', async ({
    page,
    site,
    learner,
  }) => {
    for (const [query, text] of [
      ['word/1358280&fbclid=x', 'Meanings'],
      ['word%2F1358280=&fbclid=x', 'Meanings'],
      ['fbclid=x', 'No cards yet'],
    ]) {
      await page.goto(`${site.url}?${query}`);
      await learner.sees(text);
    }
  });
});

test.describe('a second tab', () => {
  let second;
  test.beforeEach(async ({ context, site, learner }) => {
    await learner.start(site.url);
    second = new Learner(await context.newPage());
    await second.page.goto(site.url);
    await second.sees('The app is open elsewhere');
  });

  test('waits for the first, and loses nothing', async ({ page, learner }) => {
    await page.bringToFront();
    await learner.takeNextLesson();
    await page.close();
    await second.seesFigure('New cards', 10);
    await second.seesFigure('Day streak', 1);
  });

  // The events are sent by hand, since a browser may choose not to cache such a page.
  test('leaves the line for the lock while in the back/forward cache', async ({
    page,
    learner,
  }) => {
    const fire = (type) =>
      second.page.evaluate(
        (name) => dispatchEvent(new PageTransitionEvent(name, { persisted: true })),
        type,
      );
    await fire('pagehide');
    await page.reload();
    await learner.sees('No cards yet');

    await page.close();
    await fire('pageshow');
    await second.takeNextLesson();
  });
});

// Chromium installs nothing from the private windows that the other tests use.
test('it can be installed', async ({ openProfile, site }) => {
  const { context, page, learner } = await openProfile();
  await learner.start(site.url);
  const devTools = await context.newCDPSession(page);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
});
