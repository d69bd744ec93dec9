const LIST = `Word,Reading,Meaning
旅行,りょこう,trip
切符,きっぷ,ticket
予約する,よやくする,to book
きれい(な),,pretty
空港,くうこう,airport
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
  await learner.press('Progress');
  await picture('progress', 'Levels');
  await learner.press('Back');

  await learner.press('Import words');
  await picture('import', 'Paste a list');
  await page.getByLabel('Your list').fill(LIST);
  await learner.press('Look up these words');
  await picture('import-preview', 'cards to add');
}
