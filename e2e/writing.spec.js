import { Candidate } from '../scripts/browser/Candidate.js';
import { draw, modelOf } from '../scripts/browser/Writer.js';
import { openNodeDatabase } from '../scripts/sqlite/nodeDatabase.js';
import { moved } from '../src/core/writing/geometry.js';
import { getLessons } from '../src/data/content/lessons.js';
import { testAccess } from './support/access.js';
import { expect, FULL_APP, installVoices, JAPANESE_VOICE, test } from './support/test.js';

/** Opens the lesson that teaches a kanji, turns to its page and presses Practise. */
async function practiseInLesson({ page, site, learner }, character, level) {
  const lessons = await getLessons(openNodeDatabase('build/content.db', { readOnly: true }), level);
  const { id, items } = lessons.find(
    ({ type, items }) => type === 'kanji' && items.some(({ key }) => key === character),
  );
  await learner.start(site.url);
  await page.goto(`${site.url}?lesson/${id}`);
  for (let at = 0; items[at].key !== character; at += 1) {
    await learner.sees(`${at + 1} / ${items.length}`);
    await page.keyboard.press('ArrowRight');
  }
  await expect(page.getByRole('img', { name: `How ${character} is written` })).toBeVisible();
  await learner.press('Practise');
  await learner.sees('Draw stroke 1');
  return modelOf(character);
}

test.describe('on the full dictionary', () => {
  test.use({ appFolder: FULL_APP });

  test('acceptance check 10: a stroke of 日 out of order is rejected, and animated after three failures', async ({
    page,
    site,
    learner,
  }) => {
    const strokes = await practiseInLesson({ page, site, learner }, '日', 'N5');
    const help = page.getByRole('img', { name: 'Writing square' }).getByTestId('animated-stroke');
    for (const wrong of [1, 2, 3]) {
      await expect(help).toHaveCount(0);
      await draw(page, strokes[wrong]);
      await learner.sees('Out of order');
    }
    await expect(help).toHaveCount(1);
    for (const stroke of strokes) await draw(page, stroke);
    await learner.sees('Done: 3 of 4 strokes right first time.');
    await learner.press(/^(Next character|Done)$/);
    await expect(page.getByText('Done: 3 of 4')).toBeHidden();
  });

  test('stroke 4 of 言 is rejected in the turn of stroke 3, and animated after three failures', async ({
    page,
    site,
    learner,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const strokes = await practiseInLesson({ page, site, learner }, '言', 'N5');
    await draw(page, strokes[0], 'finger');
    await draw(page, strokes[1], 'pen');
    await learner.sees('Correct. Now stroke 3');
    for (const tool of ['finger', 'pen', 'mouse']) await draw(page, strokes[3], tool);
    await learner.sees('Out of order: that stroke comes later. Start at the dot.');
    await expect(page.getByTestId('animated-stroke').last()).toBeAttached();
    await draw(page, [...strokes[2]].reverse(), 'finger');
    await learner.sees('Backwards');
    await draw(page, strokes[2], 'finger');
    await learner.sees('Correct. Now stroke 4');
  });

  test('れ is named when ね was wanted, and the order can be seen at any time', async ({
    page,
    site,
    learner,
  }) => {
    await learner.start(site.url);
    await page.goto(`${site.url}?write/ね`);
    await learner.sees('a fish caught in the loop');
    await learner.press('Show the order');
    await expect(page.getByTestId('animated-stroke')).toBeAttached();
    await expect(page.getByTestId('animated-stroke')).toHaveCount(0);
    for (const stroke of await modelOf('れ')) await draw(page, stroke);
    await learner.sees('That is れ.');
    await learner.press('Try again');
    for (const stroke of await modelOf('ね')) await draw(page, stroke);
    await learner.sees('Done: 2 of 2 strokes right first time.');
  });

  test('書 passes 6% low with a palm on the square, and leads back to its page', async ({
    page,
    site,
    learner,
  }) => {
    await learner.start(site.url);
    await page.goto(`${site.url}?kanji/書`);
    await learner.press('Practise');
    await learner.sees('Draw stroke 1');
    const strokes = (await modelOf('書')).map((stroke) => moved(stroke, [0, 0.06]));
    for (const stroke of strokes) await draw(page, stroke, 'finger', [0.95, 0.95]);
    await learner.sees('Done: 10 of 10 strokes right first time.');
    await learner.press('Done');
    await learner.sees('To remember it');
  });

  test('a pair of kana is written one square at a time', async ({ page, site, learner }) => {
    await learner.start(site.url);
    await learner.openTab('Learn');
    await learner.press(/^Hiragana chart/);
    await learner.press(/^えい ei/);
    await learner.sees('Draw stroke 1 of 4.');
    for (const stroke of await modelOf('え')) await draw(page, stroke);
    await learner.sees('The second kana follows');
    for (const stroke of await modelOf('い')) await draw(page, stroke);
    await learner.sees('Done: 4 of 4 strokes right first time.');
  });

  testAccess('kana, kanji and writing are', async ({ page, site, learner, check }) => {
    await learner.start(site.url);
    await learner.openTab('Learn');
    await learner.press(/^Hiragana chart/);
    await check('Basic');
    await learner.press(/^き ki/);
    await check('By hand they are apart');
    await learner.press('Back');
    await learner.choose('Lessons');
    await check('Kana first');
    await learner.press(/^Lesson 1: Hiragana/);
    await check('By hand');
    await page.goto(`${site.url}?word/1358280`);
    await learner.press(/^食\s*eat/);
    await check('On readings');
  });
});

test('on the starter, the chart speaks, a drill runs, and strokes say how to get them', async ({
  page,
  site,
  learner,
}) => {
  await installVoices(page, [JAPANESE_VOICE]);
  await learner.start(site.url);
  await learner.openTab('Learn');
  await learner.press(/^Hiragana chart/);
  await learner.press(/^は ha/);
  await learner.sees('Stroke order comes with the full dictionary');
  expect(await page.evaluate(() => window.spoken.map(({ text }) => text))).toEqual(['ハ']);
  await learner.press('Back');
  await learner.press('Start a drill');
  await learner.sees('How is it read?');
  await new Candidate(learner).learnRound(
    parseInt(await page.getByText(/^\d+ to go$/).innerText(), 10),
  );
  await learner.sees('Worth another look');
  await learner.press('Done');
  await learner.sees('Start a drill');
});

test('on the starter, a kanji has its written page, and its card says that it is a kanji', async ({
  page,
  site,
  learner,
}) => {
  await learner.start(site.url);
  await page.goto(`${site.url}?kanji/校`);
  await learner.sees('Gives the sound コウ.');
  await learner.sees('Stroke order comes with the full dictionary');
  await learner.press('Add to flashcards');
  await learner.press('Back');
  await learner.openTab('Review');
  await learner.sees(/^Kanji$/);
  await learner.press('Show');
  await learner.sees('school');
});
