import { Examinee } from '../../browser/Examinee.js';

/** @type {import('../capture.js').Scene} */
export default async function exams({ page, learner, picture }) {
  const examinee = new Examinee(learner);
  // Headless Chromium cannot speak, and a recording would end in a message.
  await page.evaluate(() => {
    Object.assign(window, { SpeechSynthesisUtterance: class {} });
    Object.assign(speechSynthesis, { speak: (/** @type {any} */ speech) => speech.onstart() });
  });
  await examinee.openExams('N5');
  await picture('exams', 'Full papers');
  await learner.press(/^Paper 1/);
  await picture('exam-cover', 'Start the section');
  await learner.press('Start the section');
  await examinee.guess(13);
  await learner.press('Flag this question');
  await picture('exam-question', '14 / 21');
  await learner.press('All questions');
  await picture('exam-overview', 'not answered');
  await learner.press('Hand in this section');

  await learner.press('Start the section');
  await examinee.guess(19);
  await picture('exam-passage', 'More room for the text');
  await examinee.handIn();
  await learner.press('Start the section');
  await picture('exam-listening', 'is speaking');
  await examinee.guess(9);
  await examinee.handIn();
  await picture('exam-result', 'By section');

  await learner.press('Go through the questions');
  await examinee.goTo(44);
  await picture('exam-review', 'Translation');
  for (let screens = 0; screens < 2; screens += 1) await learner.press('Back');
  await learner.press('Sentence order');
  await learner.press('I don’t know');
  await picture('exam-practice', 'Not this time');
}
