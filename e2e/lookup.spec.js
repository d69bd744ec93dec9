import { draw, modelOf } from '../scripts/browser/Writer.js';
import { testAccess } from './support/access.js';
import { expect, FULL_APP, goOffline, test } from './support/test.js';

const candidates = (page) => page.getByRole('group', { name: 'Candidates' }).getByRole('button');
const found = (page) => page.getByTestId('found').getByRole('button');
const part = (page, name) => page.getByRole('checkbox', { name, exact: true });

/** Last stroke first, each from its end, and smaller than the square. */
async function drawBadly(page, character, tool) {
  for (const stroke of (await modelOf(character)).toReversed()) {
    const small = stroke.map(([x, y]) => [0.1 + 0.7 * x, 0.15 + 0.8 * y]);
    await draw(page, small.toReversed(), tool);
  }
}

test.describe('on the full dictionary', () => {
  test.use({ appFolder: FULL_APP });

  test('a word is drawn kanji by kanji, offline, with the query and its answer in view', async ({
    page,
    site,
    learner,
  }) => {
    await learner.start(site.url);
    await goOffline(page, site);
    await learner.openTab('Dictionary');
    await learner.press('Draw a kanji');
    for (const [character, tool] of [
      ['督', 'finger'],
      ['促', 'mouse'],
    ]) {
      await drawBadly(page, character, tool);
      await expect(candidates(page).first()).toHaveText(character);
      await expect(candidates(page)).toHaveCount(10);
      for (const control of [
        learner.searchBox,
        candidates(page).first(),
        page.getByTestId('canvas'),
      ]) {
        await expect(control).toBeInViewport({ ratio: 1 });
      }
      await learner.tap(candidates(page).first());
      await expect(candidates(page)).toHaveCount(0);
    }
    await expect(learner.searchBox).toHaveValue('督促');
    await expect(learner.results.first()).toContainText('とくそく');
    await expect(learner.results.first()).toBeInViewport({ ratio: 0.9 });

    await learner.press('Delete the last character');
    await expect(learner.searchBox).toHaveValue('督');
    await learner.press('Clear the search');
    await expect(page.getByTestId('canvas')).toBeVisible();
    await learner.tap(learner.searchBox);
    await expect(page.getByTestId('canvas')).toHaveCount(0);
  });

  test('a tap is a dot, and Undo takes it back', async ({ page, site, learner }) => {
    await learner.start(site.url);
    await learner.openTab('Dictionary');
    await learner.press('Draw');
    for (const stroke of await modelOf('大')) await draw(page, stroke);
    await expect(candidates(page).first()).toHaveText('大');
    await draw(page, [[0.72, 0.22]], 'finger');
    await expect(candidates(page).first()).toHaveText('犬');
    await learner.press('Undo');
    await expect(candidates(page).first()).toHaveText('大');
    await learner.press('Clear');
    await expect(learner.button('Undo')).toBeDisabled();
  });

  test('parts find a kanji outside the course, at any depth, and add it to the query once', async ({
    page,
    site,
    learner,
  }) => {
    await learner.start(site.url);
    await learner.search('真');
    await learner.press('Draw a kanji');
    for (const expected of ['真榊', '真榊榊']) {
      await learner.press('Parts');
      await learner.tap(part(page, '木 tree'));
      await expect(part(page, '氵 water')).toBeEnabled();
      await page.getByRole('searchbox', { name: 'Find a part by name' }).fill('Alt');
      await learner.tap(part(page, '礻 altar'));
      await expect(part(page, '氵 water')).toBeDisabled();
      await learner.tap(found(page).filter({ hasText: '榊' }));
      await expect(learner.searchBox).toHaveValue(expected);
      await page.waitForURL((url) => decodeURIComponent(url.href).endsWith(`q=${expected}`));
    }
    await page.reload();
    await expect(learner.searchBox).toHaveValue('真榊榊');
  });

  test('a kanji’s part leads to the other kanji that hold it', async ({ page, site, learner }) => {
    await learner.start(site.url);
    await page.goto(`${site.url}?kanji/海`);
    await learner.press(/^氵\s*water/);
    await learner.sees('3 strokes, a form of 水');
    await learner.press(/^池 pond/);
    await expect(page.getByRole('img', { name: 'How 池 is written' })).toBeVisible();
    await page.goto(`${site.url}?part/constructor`);
    await learner.sees('This part is not in the dictionary');
  });

  testAccess('drawing, parts and recent lookups are', async ({ page, site, learner, check }) => {
    await learner.start(site.url);
    await learner.search('international');
    await learner.tap(learner.results.first());
    await learner.sees('Meanings');
    await learner.press('Back');
    await learner.searchBox.fill('');
    await check('Recent lookups');
    await learner.press('Draw a kanji');
    await check('Draw one kanji');
    await drawBadly(page, '駅');
    await check(/^駅$/);
    await learner.press('駅');
    await check('えき');
    await learner.press('Parts');
    await check('Choose the parts');
    await learner.tap(part(page, '氵 water'));
    await learner.tap(part(page, '木 tree'));
    await check(/^\d+ kanji$/);
    await page.getByRole('searchbox', { name: 'Find a part by name' }).fill('respons');
    await check('responsibility');
    await page.goto(`${site.url}?part/言`);
    await check('of the course');
  });
});

test('recent lookups outlast a reload, and can be cleared', async ({ page, site, learner }) => {
  await learner.start(site.url);
  await learner.search('umbrella');
  await learner.tap(learner.results.first());
  await learner.sees('Meanings');
  await learner.press('Back');
  await learner.press('Clear the search');
  await learner.sees('Recent lookups');
  await page.waitForURL(/dictionary$/);
  await page.reload();
  await learner.press(/^傘/);
  await learner.sees('Meanings');
  await learner.press('Back');
  await learner.press('Clear recent lookups');
  await expect(page.getByText('Recent lookups')).toHaveCount(0);
});

test('the starter says that drawing and parts need the full dictionary', async ({
  site,
  learner,
}) => {
  await learner.start(site.url);
  await learner.openTab('Dictionary');
  await learner.press('Pick by parts');
  await learner.sees('Finding a kanji by its parts comes with the full dictionary.');
  await learner.press('Back');
  await learner.press('Draw a kanji');
  await learner.sees('Drawing a kanji comes with the full dictionary.');
});
