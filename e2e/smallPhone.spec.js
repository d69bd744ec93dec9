// A 360×640 phone with a notch and a home bar, where every point of height counts.
import { Candidate } from '../scripts/browser/Candidate.js';
import { expect, installVoices, JAPANESE_VOICE, test } from './support/test.js';

const WHOLE = { ratio: 1 };
const FOOTER_PADDING = 12;

test.beforeEach(async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await installVoices(page, [JAPANESE_VOICE]);
});

test('Welcome shows every level without scrolling', async ({ page, site, learner }) => {
  await page.goto(site.url);
  await learner.sees('Start learning');
  expect((await page.getByRole('heading', { name: 'Welcome' }).boundingBox()).y).toBeGreaterThan(
    47,
  );
  for (const option of await page.getByRole('radio').all())
    await expect(option).toBeInViewport(WHOLE);
});

for (const lesson of ['n5-greetings', 'phrases-hotels']) {
  test(`practice on ${lesson} shows all four options, before and after the answer`, async ({
    page,
    site,
    learner,
  }) => {
    const { options } = new Candidate(learner);
    await learner.start(site.url);
    await page.goto(`${site.url}?practice/${lesson}`);
    await learner.press('Practise now');
    for (let asked = 0; asked < 10; asked += 1) {
      await expect(options.last()).toBeInViewport(WHOLE);
      await page.keyboard.press('1');
      await expect(learner.button('Continue')).toBeVisible();
      await expect(options.last()).toBeInViewport(WHOLE);
      await page.keyboard.press(' ');
      await expect(learner.button('Continue')).toBeHidden();
    }
  });
}

for (const type of ['order', 'short']) {
  test(`practice of the type ${type} shows its explanation without scrolling`, async ({
    page,
    site,
    learner,
  }) => {
    await learner.start(site.url);
    await page.goto(`${site.url}?exam-practice/N5/${type}`);
    await learner.press('I don’t know');
    await expect(page.getByTestId('explanation')).toBeInViewport({ ratio: 0.99 });
    await learner.press('Continue');
    await expect(page.getByTestId('prompt')).toBeInViewport();
  });
}

test('the starred blank of a sentence order is never broken over two lines', async ({
  page,
  site,
  learner,
}) => {
  await learner.start(site.url);
  await page.goto(`${site.url}?exam-practice/N5/order`);
  for (let asked = 0; asked < 5; asked += 1) {
    const blank = page.getByTestId('prompt').getByText('★', { exact: true }).locator('..');
    await expect(blank).toHaveText(/^＿★＿\s?$/);
    await learner.press('I don’t know');
    await learner.press('Continue');
  }
});

test('a notice stands below the title and above the buttons, and outlasts its screen', async ({
  page,
  site,
  learner,
}) => {
  const bottomOf = ({ y, height }) => y + height;
  const notice = page.getByRole('alert').filter({ hasText: 'Install a Japanese voice' });
  await installVoices(page, []);
  await learner.start(site.url);
  await page.clock.install();
  await learner.press('Start lesson');
  await learner.press(/^Speak/);
  await expect(notice).toBeVisible();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 500));
  const box = await notice.boundingBox();
  expect(box.y).toBeGreaterThan(bottomOf(await learner.button('Back').boundingBox()));
  expect(bottomOf(box)).toBeLessThan((await learner.button('Next').boundingBox()).y);

  await learner.press('Back');
  await expect(learner.tab('Home')).toBeVisible();
  expect(bottomOf(await notice.boundingBox())).toBeLessThan(
    (await learner.button(/ lesson$/).boundingBox()).y,
  );
});

test('a keyboard that only covers the page, as Safari’s does, hides no pinned button', async ({
  page,
  site,
  learner,
}) => {
  /** Chromium has no such keyboard, so this reports the view as Safari would. */
  const setView = (view) =>
    page.evaluate((values) => {
      for (const [name, value] of Object.entries(values))
        Object.defineProperty(visualViewport, name, { value, configurable: true });
      visualViewport.dispatchEvent(new Event('resize'));
    }, view);
  const foot = async () => {
    const { y, height } = await learner.button('Save and read').boundingBox();
    return y + height;
  };
  await learner.start(site.url);
  await page.goto(`${site.url}?own-text`);
  await learner.sees('Up to 50,000 characters');
  const uncovered = await foot();

  await setView({ height: 360, pageTop: 0, scale: 1 });
  await expect.poll(foot).toBe(360 - FOOTER_PADDING);
  await setView({ pageTop: 100 });
  expect(await foot()).toBeGreaterThan(400);
  expect(await foot()).toBeLessThan(460);
  // Pinched, with the keyboard gone.
  await setView({ height: 320, scale: 2 });
  await expect.poll(foot).toBe(uncovered);
});
