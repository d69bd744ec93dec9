import { wordItem } from '../../../src/core/item.js';
import { getLessons } from '../../../src/data/content/lessons.js';
import { installDueCards } from '../../browser/installDueCards.js';
import { openNodeDatabase } from '../../sqlite/nodeDatabase.js';
import { STARTER } from '../../web/buildStarterWeb.js';

const [SCHOOL, BRIDGE, LEND, BORROW] = [1206730, 1237410, 1411160, 1323560].map(wordItem);

/** @type {import('../capture.js').Scene} */
export default async function ways({ page, learner, picture, url }) {
  await page.addInitScript(() => {
    window.SpeechSynthesisUtterance = /** @type {any} */ (class {});
    speechSynthesis.speak = (utterance) => utterance.onstart?.(/** @type {any} */ ({}));
  });
  await installDueCards(
    learner,
    [
      { ...SCHOOL, way: 'recall' },
      { ...BRIDGE, way: 'listen' },
      { kind: 'kanji', key: '日', way: 'write' },
      { ...LEND, lapses: 5 },
      BORROW,
    ],
    { asksRecall: true, asksListen: true, asksWrite: true, scheduler: 'fsrs' },
  );
  await page.getByRole('textbox').fill('gakko');
  await picture('review-recall', 'Check');
  await learner.press('Check');
  await picture('review-recall-back', 'You typed');
  await learner.press(/^Good,/);
  await picture('review-listen', 'Other words sound the same');
  await learner.grade('Good');
  await picture('review-write', 'Write the kanji first');
  await learner.grade('Good');
  await learner.press('Show');
  await learner.press(/Get help$/);
  await picture('review-stubborn', 'Rest for a week');

  await page.goto(`${url}?settings`);
  await page.getByText('after a year').scrollIntoViewIfNeeded();
  await picture('settings-scheduler', 'after a year');
  await page.goto(`${url}?lesson/n5-first-verbs`);
  await learner.press('Listen and repeat');
  await learner.press('Play');
  await picture('listen', 'Pause');

  const content = openNodeDatabase(`${STARTER.contentFolder}/content.db`, { readOnly: true });
  const level = (await getLessons(content, 'N5')).flatMap(({ items }) => items);
  await content.close();
  await installDueCards(learner, level.slice(0, 800), {});
  await picture('review-catch-up', 'are waiting');

  await page.addInitScript(() => Object.assign(speechSynthesis, { getVoices: () => [] }));
  await page.goto(`${url}?voice`);
  await picture('voice', 'no Japanese voice');
}
