import { Candidate } from '../../browser/Candidate.js';

/** @type {import('../capture.js').Scene} */
export default async function plan({ page, learner, picture }) {
  await learner.press('Progress');
  await picture('progress', 'Days studied');
  await learner.press('Back');

  await learner.press('Set an exam date');
  await learner.choose('4 Jul');
  await picture('exam-date', 'Minutes a day');
  await learner.press(/^Save/);
  await picture('home-plan', /N5 exam in/);

  await learner.reviewAll();
  await learner.openTab('Home');
  await learner.takeNextLesson();
  await learner.reviewAll();
  await learner.openTab('Home');
  await learner.press('Not today');
  await picture('home-done', 'Done for today');

  await learner.openTab('Learn');
  await learner.searchBox.fill('weather');
  await picture('learn-search', 'Sky, weather and flowers');
  await learner.press(/^N5 lesson \d+: Weather/);
  await picture('lesson-items', 'Start lesson');
  await learner.press('Back');

  await learner.press('Find my level');
  await picture('placement', 'Start where it gets new');
  await learner.press('Begin');
  await picture('placement-question', 'What does it mean?');
  await new Candidate(learner).sitPlacement(() => page.keyboard.press('1'));
  await picture('placement-result', 'Start here');
}
