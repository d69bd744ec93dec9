import {
  expect,
  FULL_APP,
  installVoices,
  instant,
  JAPANESE_VOICE,
  setClock,
  test,
} from './support/test.js';

test('first launch stores the chosen level and limit', async ({ page, site, learner }) => {
  await page.goto(site.url);
  await learner.choose('N4');
  await learner.press('Decrease new cards a day');
  await learner.press('Start learning');
  await learner.sees('Target N4');
  await page.reload();
  // N4 opens with two lessons of five grammar points.
  await learner.takeNextLesson();
  await learner.takeNextLesson();
  await learner.seesFigure('New cards', 9);
  await learner.openTab('Learn');
  await learner.sees(/^2 of \d+ lessons finished/);
});

test('a held stepper runs to the end of its range, and stays there', async ({
  page,
  site,
  learner,
}) => {
  const limit = page.getByRole('group', { name: 'New cards a day' });
  await page.goto(site.url);
  await learner.button('Decrease new cards a day').hover();
  await page.mouse.down();
  await expect(limit).toHaveText('0');
  await page.mouse.up();
  await learner.press('Increase new cards a day');
  await learner.press('Increase new cards a day');
  await expect(limit).toHaveText('2');
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('a lesson turns by swipe, key and button, and resumes where it was left', async ({
    page,
    site,
    learner,
  }) => {
    const touch = await page.context().newCDPSession(page);
    async function swipe(fromX, toX) {
      const at = (share) => [{ x: fromX + (toX - fromX) * share, y: 300 }];
      await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
      for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
        await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(share) });
      }
      await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }
    await learner.start(site.url);
    await learner.press('Start lesson');
    await learner.sees('1 / 14');
    await swipe(300, 60);
    await learner.sees('2 / 14');
    await page.keyboard.press('ArrowRight');
    await page.keyboard.press('ArrowRight');
    await learner.sees('4 / 14');
    await swipe(60, 300);
    await learner.sees('3 / 14');

    await learner.press('Back');
    await learner.openTab('Learn');
    await expect(learner.button(/^Lesson \d+: Greetings/)).toHaveAccessibleName(/21%$/);
    await learner.openTab('Home');
    await learner.press('Continue lesson');
    await learner.sees('3 / 14');
  });
});

test.describe('with ten new cards', () => {
  test.beforeEach(async ({ page, site, learner }) => {
    await page.clock.install({ time: instant('2027-03-01T23:00') });
    await learner.start(site.url);
    await learner.takeNextLesson();
    await learner.press('Review 10 cards');
  });

  test('Space shows, 1 to 4 grade, and undo brings the card back', async ({ page, learner }) => {
    await page.keyboard.press('3');
    await page.keyboard.press(' ');
    await expect(learner.button(/^(Again|Hard|Good|Easy),/)).toHaveText([
      'Again10 min',
      'Hard1 d',
      'Good1 d',
      'Easy2 d',
    ]);
    await page.keyboard.press('4');
    await expect(learner.cardsLeft).toHaveText('9 left');
    await learner.press('Undo the last grade');
    await expect(learner.cardsLeft).toHaveText('10 left');
    await page.keyboard.press(' ');
    await learner.sees('konnichiwa');

    await learner.openTab('Dictionary');
    await learner.searchBox.pressSequentially('1 2');
    await expect(learner.searchBox).toHaveValue('1 2');
  });

  test('a double tap shows once and grades once', async ({ learner }) => {
    await learner.button('Show').dblclick({ delay: 60 });
    await expect(learner.cardsLeft).toHaveText('10 left');
    await learner.button(/^Good,/).dblclick({ delay: 60 });
    await expect(learner.cardsLeft).toHaveText('9 left');
    await expect(learner.button('Show')).toBeVisible();
  });

  test('a missed card and midnight both arrive while the app stays open', async ({
    page,
    learner,
  }) => {
    await learner.grade('Again');
    await learner.reviewAll();
    await learner.seesFigure('Remembered', '90%');
    await expect(page.getByRole('img', { name: 'Accuracy by day: 1 Mar 90%' })).toBeVisible();
    await page.clock.fastForward('10:00');
    expect(await learner.reviewAll()).toBe(1);

    await learner.openTab('Home');
    await page.clock.fastForward('55:00');
    await learner.seesFigure('Cards due', 10);
    await learner.seesFigure('New cards', 4);
  });

  test('removing a card with history asks first', async ({ page, site, learner }) => {
    await learner.press('Show');
    await learner.press('Open the word');
    await page.waitForURL(/\?word\//);
    const wordAddress = page.url();
    await learner.press('Back');
    await learner.press(/^Good,/);
    await expect(learner.cardsLeft).toHaveText('9 left');
    await page.goto(wordAddress);
    await learner.press('In deck');
    await learner.press('Cancel');
    await expect(page.getByRole('dialog')).toBeHidden();
    await learner.press('In deck');
    await learner.sees('its 1 review will be deleted');
    await learner.press('Remove card');
    await learner.sees('Add to flashcards');
    await page.goto(site.url);
    await learner.seesFigure('New cards', 9);
  });

  test('a reset empties the deck and keeps the streak', async ({ learner }) => {
    await learner.openTab('Home');
    await learner.press('Settings');
    await learner.press('Reset progress');
    await learner.press('Reset');
    await learner.sees('Your progress has been reset.');
    await learner.press('Back');
    await learner.sees('No cards yet');
    await learner.sees('Greetings');
    await learner.seesFigure('Day streak', 1);
    await learner.openTab('Review');
    await learner.press('Study new cards');
    await learner.sees('1 / 14');
  });
});

test('a new learner’s week', async ({ page, site, learner }) => {
  await setClock(page, '2027-03-01T19:00');
  await learner.start(site.url);
  const reviewed = [];
  let lessons = 0;
  for (let day = 1; day <= 7; day += 1) {
    await setClock(page, `2027-03-0${day}T${day % 2 ? '19' : '07'}:00`);
    if (day % 2 || day === 2) await learner.takeLesson(++lessons);
    reviewed.push(await learner.reviewAll());
  }
  // The lessons add 14 words, 4 and 5 grammar points, 18 words and 5 points.
  expect(reviewed).toEqual([10, 18, 13, 5, 20, 26, 18]);
  await learner.openTab('Home');
  await learner.seesFigure('Day streak', 7);
  await setClock(page, '2027-03-09T07:00');
  await learner.seesFigure('Day streak', 0);
});

test('settings change the romaji and the speed of speech, which outlasts an error', async ({
  page,
  site,
  learner,
}) => {
  await installVoices(page, [JAPANESE_VOICE]);
  await learner.start(site.url);
  await learner.press('Settings');
  await page.getByRole('switch', { name: 'Show romaji' }).click();
  await learner.press('Decrease speech rate');
  await learner.sees('0.9×');
  await page.goto(`${site.url}?word/1358280`);
  await learner.press('Speak the word');
  await expect(page.getByText('taberu')).toBeHidden();

  await page.evaluate(() => window.spoken[0].onerror({ error: 'synthesis-failed' }));
  await learner.press('Speak the sentence');
  await expect
    .poll(() => page.evaluate(() => window.spoken.map(({ text, rate }) => [text, rate])))
    .toEqual([
      ['食べる', 0.9],
      [expect.stringContaining('食べ'), 0.9],
    ]);
  await expect(page.getByRole('alert')).toBeHidden();
});

test.describe('on the full dictionary', () => {
  test.use({ appFolder: FULL_APP });

  test('a front that two words share carries a hint', async ({ site, learner }) => {
    await learner.start(site.url);
    await learner.search('からい');
    await learner.tap(learner.results.first());
    await learner.press('Add to flashcards');
    await learner.press('Back');
    await learner.openTab('Review');
    await learner.sees(/^Not つらい/);
  });

  test('an N1 lesson can be finished', async ({ site, learner }) => {
    await learner.start(site.url);
    await learner.openTab('Learn');
    await learner.choose('N1');
    await learner.sees(/of \d{3} lessons/);
    await learner.takeLesson(2);
    await learner.seesFigure('New cards', 10);
    await learner.openTab('Learn');
    await expect(learner.button(/^Lesson 2:/)).toHaveAccessibleName(/100%$/);
  });
});
