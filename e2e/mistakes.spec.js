// What people really do: tap twice, leave early, turn the phone.
import { expect, FULL_APP, installVoices, JAPANESE_VOICE, setClock, test } from './support/test.js';

/** Longer than a double tap, so that the step before is no part of it. */
const PAUSE_MS = 600;

async function startAtTaberu(learner, site) {
  await learner.start(site.url);
  await learner.page.goto(`${site.url}?word/1358280`);
}

test.describe('a double tap', () => {
  test.use({ hasTouch: true });

  for (const gap of [150, 350]) {
    test(`${gap} ms apart is one action, whatever comes under the finger`, async ({
      page,
      site,
      learner,
    }) => {
      const touch = await page.context().newCDPSession(page);
      /** The taps carry their own times, so a busy machine cannot stretch the gap. */
      async function doubleTap(name) {
        await page.waitForTimeout(PAUSE_MS);
        await learner.button(name).scrollIntoViewIfNeeded();
        const box = await learner.button(name).boundingBox();
        const start = Date.now();
        for (const [delay, drift] of [
          [0, 0],
          [gap, 6],
        ]) {
          await page.waitForTimeout(delay);
          const timestamp = (start + delay) / 1000;
          const touchPoints = [{ x: box.x + box.width / 2 + drift, y: box.y + box.height / 2 }];
          await touch.send('Input.dispatchTouchEvent', {
            type: 'touchStart',
            touchPoints,
            timestamp,
          });
          await touch.send('Input.dispatchTouchEvent', {
            type: 'touchEnd',
            touchPoints: [],
            timestamp,
          });
        }
        await page.waitForTimeout(PAUSE_MS);
      }

      await startAtTaberu(learner, site);
      await doubleTap('Add to flashcards');
      await expect(learner.button('In deck')).toBeVisible();

      await page.goto(`${site.url}?lesson/n5-greetings`);
      await doubleTap('Next');
      await learner.sees('2 / 14');
      await learner.readToTheEnd();
      await doubleTap('Previous');
      await learner.sees('13 / 14');
      await doubleTap('Next');
      await expect(learner.button('Finish')).toBeVisible();
      await doubleTap('Finish');
      await learner.sees('14 words added');
      await expect(page.getByRole('tab', { selected: true, name: /^(?!Home)/ })).toHaveCount(0);

      await page.goto(`${site.url}?settings`);
      await doubleTap('Reset progress');
      await learner.sees('Reset progress?');
      const shown = () => page.getByRole('main', { includeHidden: true }).last().innerHTML();
      const before = await shown();
      await doubleTap('Cancel');
      await expect(page.getByRole('dialog')).toBeHidden();
      expect(await shown()).toBe(before);
    });
  }
});

test('quick taps on a stepper all count, and Welcome’s answers outlast a detour', async ({
  page,
  site,
  learner,
}) => {
  await page.goto(site.url);
  await learner.choose('N2');
  await learner.button('Increase new cards a day').click({ clickCount: 5 });
  await expect(page.getByRole('group', { name: 'New cards a day' })).toHaveText('15');
  await learner.openTab('Learn');
  await expect(page.getByRole('radio', { name: 'N2' }).last()).toBeChecked();
  await learner.press(/^Lesson 1:/);
  await learner.press('Start lesson');
  await learner.readToTheEnd();
  await learner.press('Finish');
  await learner.sees('added to your flashcards');
  await page.goto(site.url);
  await learner.sees('Target N2');
  await learner.press('Settings');
  await expect(page.getByRole('group', { name: 'New cards a day' })).toHaveText('15');
});

test.describe('among the lessons', () => {
  test.beforeEach(({ site, learner }) => learner.start(site.url));

  test('a glance at a lesson does not move Home, and a new target moves Home and Learn', async ({
    page,
    learner,
  }) => {
    await learner.press('Start lesson');
    await learner.press('Next');
    await learner.sees('2 / 14');
    await learner.press('Back');
    await learner.openTab('Learn');
    await learner.choose('N3');
    await learner.sees(/of \d{3} lessons/);
    await learner.press(/^Lesson 1:/);
    await learner.press('Back');
    await learner.openTab('Home');
    await expect(page.getByRole('heading', { name: 'Greetings' })).toBeVisible();

    await learner.press('Settings');
    await learner.choose('JFT');
    await learner.choose('N1');
    await learner.press('Back');
    await expect(learner.button('Start lesson')).toBeVisible();
    await learner.openTab('Learn');
    await expect(page.getByRole('radio', { name: 'N1' })).toBeChecked();
  });

  test('a list that was still scrolling when it was left is whole on return', async ({
    page,
    learner,
  }) => {
    await learner.openTab('Learn');
    await learner.choose('N1');
    await learner.sees(/of \d{3} lessons/);
    for (const unit of [6, 5, 4, 3, 2]) {
      await learner.button(new RegExp(`^Unit ${unit} `)).dispatchEvent('click');
    }
    // A unit's heading may stand at one of the two heights, but not at both.
    const rowInView = () =>
      [320, 390]
        .map((y) => document.elementFromPoint(180, y)?.closest('button')?.ariaLabel)
        .find((label) => label?.startsWith('Lesson'));
    await page.mouse.move(180, 320);
    await expect(async () => {
      await page.mouse.wheel(0, 300);
      expect(await page.evaluate(rowInView)).toMatch(/^Lesson [6-9]\d:/);
    }).toPass({ intervals: [100] });
    await learner.button(await page.evaluate(rowInView)).evaluate(async (row) => {
      row.scrollIntoView({ block: 'center' });
      await new Promise(requestAnimationFrame);
      row.click();
    });
    await learner.sees('I know this whole lesson');
    await page.waitForTimeout(PAUSE_MS);
    await learner.press('Back');
    await expect.poll(() => page.evaluate(rowInView)).toMatch(/^Lesson [6-9]\d:/);
  });
});

test.describe('with cards', () => {
  test.beforeEach(async ({ page, site, learner }) => {
    await setClock(page, '2027-03-01T23:50');
    await learner.start(site.url);
    await learner.takeNextLesson();
    await learner.openTab('Review');
  });

  test('a sitting keeps its count past midnight', async ({ page, learner }) => {
    for (let done = 0; done < 8; done += 1) await learner.grade('Good');
    await expect(learner.cardsLeft).toHaveText('2 left');
    await setClock(page, '2027-03-02T00:02');
    await learner.grade('Good');
    await expect(learner.cardsLeft).toHaveText('1 left');
    await learner.grade('Good');
    await learner.press('Go on to today’s cards');
    await expect(learner.cardsLeft).toHaveText('12 left');
  });

  test('a card left face up is face down five days later, behind those due', async ({
    page,
    learner,
  }) => {
    await learner.grade('Good');
    await learner.press('Show');
    await setClock(page, '2027-03-06T09:00');
    await expect(learner.button('Show')).toBeVisible();
    await expect(page.getByText('New card', { exact: true })).toBeHidden();
  });

  test('on its side, a phone shows a card that can be read', async ({ page, learner }) => {
    await page.setViewportSize({ width: 800, height: 360 });
    await learner.press('Show');
    await expect(page.getByText('hello; good afternoon')).toBeInViewport({ ratio: 1 });
    await expect(learner.button(/^Good,/)).toBeInViewport({ ratio: 1 });
  });

  test('Home’s main button is in view between a notch and a home bar', async ({
    page,
    learner,
  }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
    await learner.reviewAll();
    await learner.openTab('Home');
    await page.reload();
    await expect(learner.button('Take an extra lesson')).toBeInViewport({ ratio: 1 });
  });
});

test('on a day with nothing due, Home says what keeps the streak', async ({
  page,
  site,
  learner,
}) => {
  await setClock(page, '2027-03-01T09:00');
  await startAtTaberu(learner, site);
  await learner.press('Add to flashcards');
  await learner.press('Back');
  await learner.reviewAll('Easy');
  await learner.openTab('Home');
  await expect(page.getByText('to keep your streak')).toBeHidden();
  await setClock(page, '2027-03-02T09:00');
  await learner.sees('to keep your streak');
});

test('speech stops when its screen is left', async ({ page, site, learner }) => {
  await installVoices(page, [JAPANESE_VOICE]);
  await startAtTaberu(learner, site);
  await learner.press('Speak the sentence');
  await page.waitForFunction(() => window.spoken.length);
  await page.evaluate(() => (speechSynthesis.cancel = () => (window.wasStopped = true)));
  await learner.press('Back');
  await page.waitForFunction(() => window.wasStopped);
});

test.describe('on the full dictionary', () => {
  test.use({ appFolder: FULL_APP });

  test('a link’s touch target leaves the translation above it alone', async ({
    page,
    site,
    learner,
  }) => {
    await startAtTaberu(learner, site);
    const link = page.getByRole('link', { name: /^Tatoeba/ }).first();
    const above = await link.locator('xpath=preceding-sibling::*[1]').boundingBox();
    expect((await link.boundingBox()).y).toBeGreaterThanOrEqual(above.y + above.height);
  });

  test('a card made from a later sense teaches that sense', async ({ site, learner }) => {
    await learner.start(site.url);
    await learner.search('to live on');
    await learner.tap(learner.results.filter({ hasText: '食べる' }).first());
    await learner.press('Add to flashcards');
    await learner.press('Back');
    await learner.openTab('Review');
    await learner.press('Show');
    await learner.sees(/^to live on/);
  });

  test('the voice gets kanji only for their usual reading', async ({ page, site, learner }) => {
    await installVoices(page, [JAPANESE_VOICE]);
    await learner.start(site.url);
    const SPOKEN = {
      1237410: '橋',
      1581610: '端',
      1311530: '紙',
      1477950: '髪',
      1364440: '神',
      1313000: '歯',
      1576260: 'いちにち',
      1365850: 'からい',
    };
    const heard = {};
    for (const id of Object.keys(SPOKEN)) {
      await page.goto(`${site.url}?word/${id}`);
      await learner.press('Speak the word');
      heard[id] = await (await page.waitForFunction(() => window.spoken[0]?.text)).jsonValue();
    }
    expect(heard).toEqual(SPOKEN);
  });
});
