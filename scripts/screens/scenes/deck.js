const LIST = `Word,Reading,Meaning
旅行,りょこう,trip
切符,きっぷ,ticket
予約する,よやくする,to book
きれい(な),,pretty
空港,くうこう,airport
あめ,,for the journey
青葉荘,あおばそう,the inn in Sendai
切符,きっぷ,ticket`;

/** @type {import('../capture.js').Scene} */
export default async function deck({ page, learner, picture }) {
  await learner.openTab('Review');
  await learner.press('Deck');
  await learner.press('Filter');
  await learner.choose('Misses');
  await picture('deck-filter', 'Sort by');
  await learner.press('Show the cards');
  await picture('deck', /^\d+ cards$/);
  await learner.tap(
    page
      .getByTestId('cards')
      .getByRole('button', { name: /Missed/ })
      .first(),
  );
  await picture('card', 'History');
  await learner.press('Back');

  await learner.press('Import words');
  await picture('import', 'Paste a list');
  await page.getByLabel('Your list').fill(LIST);
  await learner.press('Look up these words');
  await picture('import-preview', 'cards to add');
  await learner.press('Columns');
  await picture('import-columns', 'Use these columns');
  await learner.press('Back');
  await learner.press(/^あめ/);
  await picture('import-match', '雨');
  await learner.press(/^飴/);
  await learner.press('Add as new');
  await learner.press('Keep them as a list');
  await page.getByLabel('Name a new list').fill('Trip to Sendai');
  await picture('list-picker', 'Make the list');
  await learner.press('Make the list');
  await learner.press('Done');
  await learner.press('Lists');
  await picture('lists', 'Trip to Sendai');
  await learner.press(/^Trip to Sendai/);
  await picture('list', 'Practise');
}
