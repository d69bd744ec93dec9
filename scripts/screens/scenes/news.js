import { CONTENT_DIR } from '../../content/course/readCourse.js';
import { readReadings } from '../../content/readings/readReadings.js';
import { parseMarkup, plainText } from '../../../src/core/text/markup.js';

/** A story in parts among the practice texts, as Aozora Bunko would give it. */
function story() {
  const parts = readReadings(CONTENT_DIR).filter(({ id }) => id.includes('the-night-bus'));
  const chapters = parts.flatMap(({ paragraphs }, at) => [
    `［＃中見出し］第${'一二三'[at]}章［＃中見出し終わり］`,
    ...paragraphs.map(({ markup }) => plainText(parseMarkup(markup).flat())),
  ]);
  return Buffer.from(['夜行バス', '', ...chapters].join('\n'));
}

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
  const chooser = page.waitForEvent('filechooser');
  await learner.press('Choose a file');
  await (await chooser).setFiles({ name: 'story.txt', mimeType: 'text/plain', buffer: story() });
  await picture('book', /%\sknown/);
  await learner.press('Unknown words');
  await learner.tap(page.getByRole('checkbox').nth(1));
  await picture('unknown-words', 'I know these');
  await learner.press('Back');
  await learner.press('Chapters');
  await picture('chapters', 'You are here');
  await learner.press('Back');
  await learner.press('Back');
  await picture('your-texts', /%\sknown/);
  await learner.press('Paste a text');
  await page
    .getByRole('textbox')
    .fill('ただいま、強風の影響で電車が遅れています。\nお急ぎのところ、ご迷惑をおかけします。');
  await picture('own-text', 'Save and read');
}
