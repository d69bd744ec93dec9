/** @type {import('../capture.js').Scene} */
export default async function search({ learner, picture }) {
  await learner.search('電車が10分遅れています');
  await picture('search-sentence', 'Word by word');
  await learner.search('where is the toilet');
  await picture('search-phrase', 'Phrase');
  await learner.search('?曜日');
  await picture('search-wildcard', 'Monday');
}
