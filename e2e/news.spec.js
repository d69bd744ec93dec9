import { newsItem } from '../testing/feedServer.js';
import { testAccess } from './support/access.js';
import { feedTest } from './support/feedApp.js';
import {
  expect,
  FULL_APP,
  goOffline,
  reloadOffline,
  installVoices,
  JAPANESE_VOICE,
  test,
} from './support/test.js';

const FAILED = /^Couldn’t update news/;

const rows = (page) => page.getByRole('button', { name: /^ニュース/ });
const sheet = (page) => page.getByRole('dialog');
const paragraph = (page, name) => page.getByRole('img', { name });
const tapText = (learner, name, text) =>
  learner.tap(paragraph(learner.page, name).getByText(text, { exact: true }).first());
const policyOf = (page) => page.locator('meta[http-equiv]').getAttribute('content');

async function openNews(learner, site) {
  await learner.start(site.url);
  await learner.openTab('News');
}

async function paste(learner, text) {
  await learner.choose('Your texts');
  await learner.press('Paste a text');
  await learner.page.getByRole('textbox').fill(text);
  await learner.press('Save and read');
}

feedTest(
  'acceptance check 9: cached news opens offline with a banner, and a refresh fails without clearing it',
  async ({ page, site, feed, learner }) => {
    feed.answer = [newsItem(1), newsItem(2)];
    await openNews(learner, site);
    await expect(rows(page)).toHaveCount(2);

    await goOffline(page, site);
    await reloadOffline(page);
    await learner.sees('You are offline. Saved articles still open.');
    await expect(rows(page)).toHaveCount(2);
    await learner.press('Update news');
    await learner.sees(FAILED);
    await expect(rows(page)).toHaveCount(2);
    await learner.tap(rows(page).first());
    await expect(paragraph(page, /^電車が遅れています/)).toContainText('でんしゃ');
  },
);

feedTest(
  'a failed update names its cause, and leaves the cache whole',
  async ({ page, site, feed, learner }) => {
    feed.answer = [newsItem(1), newsItem(2)];
    await page.clock.install();
    await openNews(learner, site);
    await expect(rows(page)).toHaveCount(2);

    const later = JSON.stringify([newsItem(3)]);
    const failures = [
      ['took too long', () => page.clock.fastForward(10_000)],
      ['error 500', (response) => response.writeHead(500).end(later)],
      ['took too long', (response) => response.write(later, () => page.clock.fastForward(10_000))],
      ['not news', (response) => response.end(later.slice(0, -9))],
      ['more than 5 MB', (response) => response.write(later + ' '.repeat(5_100_000))],
      ['not news', (response) => response.end('{"error": "moved"}')],
      ['could not be reached', (response) => response.destroy()],
    ];
    for (const [cause, answer] of failures) {
      feed.answer = answer;
      await learner.press('Update news');
      await expect(page.getByRole('alert')).toContainText(cause);
      await learner.sees(FAILED);
      await expect(page.getByText('offline')).toHaveCount(0);
      await expect(rows(page)).toHaveText([/^ニュース2番/, /^ニュース1番/]);
      await page.clock.fastForward(6000);
      await expect(page.getByRole('alert')).toHaveCount(0);
    }
  },
);

feedTest(
  'of 60 items and a bad one the newest 50 stay, and a read one stays read',
  async ({ page, site, feed, learner, storedSql }) => {
    feed.answer = [newsItem(60)];
    await openNews(learner, site);
    await learner.press(/^ニュース60番/);
    await learner.sees('New words only');
    await learner.press('Back');

    feed.answer = [{ id: 'bad' }, ...Array.from({ length: 60 }, (_, at) => newsItem(at + 1))];
    await learner.press('Update news');
    await learner.sees('ニュース59番');
    await expect(rows(page).first()).toHaveText(/^ニュース60番N4.*Read$/);
    expect(
      await storedSql(
        'learner',
        'SELECT count(*) AS kept, min(id) AS oldest, sum(read) AS read FROM article',
      ),
    ).toEqual([{ kept: 50, oldest: 'item-11', read: 1 }]);
  },
);

feedTest(
  'markup in an item stays text, and any id survives a reload',
  async ({ page, site, feed, learner }) => {
    const title = 'ニュース<b>速報</b><script>window.ran = 1</script>';
    const bodyRuby =
      '<script>window.ran = 1</script><img src="x.png" onerror="window.ran = 1"><b>雨</b>です。';
    feed.answer = [newsItem(1, { id: "a/b?c=1&d=%20#'", title, bodyRuby })];
    await openNews(learner, site);
    await learner.sees(title);
    await learner.tap(rows(page));
    await page.waitForURL(/read/);
    await page.reload();
    await expect(paragraph(page, title)).toBeVisible();
    await expect(page.getByRole('img', { name: '雨です。', exact: true })).toBeVisible();
    expect(await page.evaluate(() => window.ran)).toBeUndefined();
    expect(await policyOf(page)).toContain(`connect-src 'self' ${new URL(feed.url).origin};`);
  },
);

test('with no feed, News says so, calls no host, and has the practice texts', async ({
  page,
  site,
  learner,
}) => {
  await openNews(learner, site);
  await expect(learner.button(/The white cat/)).toContainText('Read next');
  await page.getByRole('button', { name: /The white cat/ }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('This copy of the app gets no news')).toBeVisible({ timeout: 200 });
  }).toPass();
  expect(await policyOf(page)).toContain("connect-src 'self';");
  await learner.press(/The white cat/);
  await learner.press('Show English');
  await learner.sees('a white cat comes to our garden');
  await learner.press('Answer 2 questions');
  for (let left = 2; left > 0; left -= 1) {
    await learner.sees(`${left} to go`);
    await learner.press(/In front of the bakery|It eats in three places/);
    await learner.press('Continue');
  }
  await learner.sees(/2 of 2/);
  await learner.press('Choose another text');
  await expect(learner.button(/The white cat/)).toHaveText(/Read$/);
});

test('a tapped word becomes a card with its sentence, and loses its furigana once studied', async ({
  page,
  site,
  learner,
}) => {
  await openNews(learner, site);
  await paste(learner, '雨です。 [1] 友達を {待ちました}。');
  await tapText(learner, /^雨です/, 'ち');
  await expect(sheet(page)).toContainText('待つ');
  await expect(sheet(page)).toContainText('polite past');
  await learner.press('Previous word');
  await learner.press('Previous word');
  await expect(sheet(page).getByText(/friend/)).toHaveCount(1);
  await learner.press('Add to flashcards');
  await learner.sees('In deck');
  await learner.press('Close');
  await learner.press('Back');

  await learner.openTab('Review');
  await learner.press('Show');
  const met = /^［1］\s友達を\s｛待ちました｝。$/;
  await tapText(learner, met, '友達');
  await learner.sees('In deck');
  // The card's shortcuts wait while the sheet is open.
  await page.keyboard.press('1');
  await learner.press('Close');
  await learner.press(/^Good,/);

  await learner.openTab('News');
  await learner.press(/^雨です/);
  await learner.sees(/About \d\d% known/);
  const text = paragraph(page, /^雨です/);
  await expect(text).toContainText('ともだち');
  await learner.choose('New words only');
  await expect(text).not.toContainText('ともだち');
  await expect(text).toContainText('ま待');
  await learner.choose('None');
  await expect(text).not.toContainText('ま待');
});

test.describe('on the full dictionary', () => {
  test.use({ appFolder: FULL_APP });

  test('a card keeps the chosen meaning, its spelling and its sentence, also from the word’s screen', async ({
    page,
    site,
    learner,
  }) => {
    await openNews(learner, site);
    await paste(learner, '日記をつけました。');
    await tapText(learner, /^日記/, 'つ');
    await learner.press(/^Show \d+ more meanings/);
    await learner.press(/^to keep a diary/);
    await learner.press('Open the word');
    await learner.press('Add to flashcards');
    await learner.sees('In deck');
    await page.goto(`${site.url}?review`);
    await learner.press('Show');
    await learner.sees('to keep a diary; to make an entry');
    await learner.sees(/^In the dictionary: 付ける/);
    await expect(paragraph(page, /^日記をつけました/)).toBeVisible();
  });
});

test('Speak goes by the sentence, follows its place, and resumes after Stop', async ({
  page,
  site,
  learner,
}) => {
  await installVoices(page, [JAPANESE_VOICE]);
  await openNews(learner, site);
  const lines = Array.from({ length: 30 }, (_, at) => `これは${at + 1}番です。`);
  await paste(learner, lines.join('\n'));
  const isSaying = (text) =>
    expect
      .poll(() => page.evaluate(() => window.spoken.at(-1)?.text), { intervals: [20] })
      .toBe(text);
  await learner.press('Speak');
  for (const line of lines.slice(0, 20)) {
    await isSaying(line);
    await page.evaluate(() => window.spoken.at(-1).onend());
  }
  await isSaying(lines[20]);
  await expect(paragraph(page, lines[20])).toBeInViewport();
  await learner.press('Stop');
  await page.evaluate(() => window.spoken.splice(0).at(-1).onend());
  await learner.press('Resume');
  await isSaying(lines[20]);
});

test('the longest paste opens in pieces and is kept; a longer one is refused, not lost', async ({
  page,
  site,
  learner,
}) => {
  await openNews(learner, site);
  const longest = '電車が遅れています。'.repeat(5000);
  await paste(learner, `${longest}あ`);
  await learner.sees('longer than 50,000 characters');
  await learner.press('Back');
  await learner.sees('Discard this text?');
  await learner.press('Cancel');
  await page.getByRole('textbox').fill(longest);
  await learner.press('Save and read');
  await expect(paragraph(page, /^電車/).first()).toContainText('でんしゃ');
  expect(await paragraph(page, /^電車/).count()).toBeLessThan(10);

  await page.reload();
  await learner.press('Delete this text');
  await learner.press('Delete text');
  await learner.sees('Nothing of yours yet');
});

testAccess('News, an article and its sheet are', async ({ page, site, learner, check }) => {
  await openNews(learner, site);
  await check('Practice texts are not news');
  await learner.press(/The white cat/);
  await learner.press('Show English');
  await check('a white cat comes to our garden');
  await paragraph(page, /^毎朝/).press('Enter');
  await page.waitForTimeout(300);
  await check('Add to flashcards');
  await learner.press('Close');
  await learner.press('Back');
  await learner.choose('Your texts');
  await check('Nothing of yours yet');
  await learner.press('Paste a text');
  await learner.press('Save and read');
  await check('Paste or type some Japanese first');
});
