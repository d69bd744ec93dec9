/** @type {import('../capture.js').Scene} */
export default async function grammar({ page, learner, picture, url }) {
  await learner.reviewAll();
  await page.goto(`${url}?grammar/te-wa-ikenai`);
  await picture('grammar', 'Examples');
  await learner.press('Add to flashcards');
  await learner.press('Back');
  await learner.openTab('Review');
  await picture('grammar-card', /^Recall what fills/);

  await learner.search('飲む');
  await learner.tap(learner.results.first());
  await learner.button('Drill the forms of your words').scrollIntoViewIfNeeded();
  await picture('conjugation', 'Polite past negative');
  await learner.press('Drill the forms of your words');
  await picture('conjugation-drill', 'Check');
}
