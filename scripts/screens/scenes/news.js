/** @type {import('../capture.js').Scene} */
export default async function news({ page, learner, picture }) {
  await learner.openTab('News');
  await picture('news', 'Practice texts are not news');
  await learner.press(/My first ramen shop/);
  await picture('article', 'New words only');
  await learner.tap(page.getByRole('img', { name: /^先週/ }).getByText('入', { exact: true }));
  await picture('word-sheet', /Add to flashcards|In deck/);
  await learner.press('Close');
  await learner.press('Answer 2 questions');
  await picture('article-questions', 'According to the text');
  await learner.press('Back');
  await learner.press('Back');

  await learner.choose('Your texts');
  await learner.press('Read your own text');
  await page
    .getByRole('textbox')
    .fill('ただいま、強風の影響で電車が遅れています。\nお急ぎのところ、ご迷惑をおかけします。');
  await picture('own-text', 'Save and read');
}
