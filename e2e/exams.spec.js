import { Examinee } from '../scripts/browser/Examinee.js';
import { testAccess } from './support/access.js';
import { expect, installVoices, instant, JAPANESE_VOICE, test } from './support/test.js';

/** Ends each piece of speech, and the silence after it, until the recording is over. */
async function hearToTheEnd(page) {
  const isSpeaking = page.getByText(/is speaking$|^Read the options/);
  await expect(isSpeaking).toBeVisible();
  while (await isSpeaking.isVisible()) {
    await page.evaluate(() => window.spoken.at(-1)?.onend());
    await page.clock.runFor(1500);
  }
}

test('a section survives a reload, and is handed in when its time is up', async ({
  page,
  site,
  learner,
}) => {
  const examinee = new Examinee(learner);
  await page.clock.install({ time: instant('2027-01-05T09:00') });
  await learner.start(site.url);
  await examinee.openExams('N3');
  await learner.press(/^Paper 2/);
  await learner.press('Start the section');
  await examinee.guess(2);
  await learner.press('Flag this question');
  await expect(learner.button('Remove the flag')).toBeVisible();

  await page.reload();
  await learner.press('Continue the section');
  await learner.sees('3 / 35');
  await expect(learner.button('Remove the flag')).toBeVisible();
  await examinee.goTo(2);
  await expect(examinee.options.nth(1)).toBeChecked();

  await page.clock.fastForward('30:00');
  await learner.sees('Time is up. Your answers were handed in.');
  await learner.sees('Done in 30:00');
});

test('a recording is heard once with its text hidden, and the result opens it', async ({
  page,
  site,
  learner,
}) => {
  const examinee = new Examinee(learner);
  await page.clock.install({ time: instant('2027-01-05T09:00') });
  await installVoices(page, [JAPANESE_VOICE]);
  await learner.start(site.url);
  await page.goto(`${site.url}?exam/N2/1`);
  await learner.press('Start the section');
  await examinee.handIn();
  await learner.press('Start the section');
  await hearToTheEnd(page);
  const pitches = await page.evaluate(() => window.spoken.map(({ pitch }) => pitch));
  expect(new Set(pitches).size).toBeGreaterThan(1);
  await expect(page.getByTestId('passage')).toBeHidden();
  await page.reload();
  await learner.press('Continue the section');
  await learner.sees('The recording is over');
  await examinee.guess(1);
  await expect(learner.button('Previous question')).toBeDisabled();
  await examinee.handIn();

  await learner.sees('The real exam’s pass mark is 90 of 180');
  await expect(page.getByText(/passed/i)).toHaveCount(0);
  await learner.press(/^Add \d+ missed to flashcards$/);
  await learner.sees(/cards added to your flashcards/);
  await learner.press('Go through the questions');
  await examinee.goTo(76);
  await learner.press('Translation');
  await page
    .getByTestId('passage')
    .getByRole('img')
    .first()
    .click({ position: { x: 8, y: 12 } });
  await expect(page.getByRole('dialog')).toBeVisible();
});

testAccess('exams are', async ({ page, site, learner, check }) => {
  const examinee = new Examinee(learner);
  await installVoices(page, [JAPANESE_VOICE]);
  await learner.start(site.url);
  await examinee.openExams('N1');
  await check('Full papers');
  await learner.press(/^Paper 1/);
  await check('Start the section');
  await learner.press('Start the section');
  await examinee.goTo(70);
  await check('More room for the text');
  await learner.press('All questions');
  await check('not answered');
  await learner.press('Hand in this section');
  await learner.press('Start the section');
  await check('is speaking');
  await examinee.handIn();
  await check('By section');
  await learner.press(/^Practise:/);
  await check('I don’t know');
  await learner.press('Back');
  await learner.press('Go through the questions');
  await check('Not answered');
});
