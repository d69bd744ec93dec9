import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startFeedServer } from '../../testing/feedServer.js';
import { readFeed } from '../../src/core/news/feed.js';
import { openNodeDatabase } from '../sqlite/nodeDatabase.js';
import { makeFeed } from './makeFeed.js';

const db = openNodeDatabase('build/test/content.db', { readOnly: true });
const DATE = '<pubDate>Tue, 05 Jan 2027 09:00:00 +0900</pubDate>';
const rss = (items, head = '') =>
  `${head}<rss version="2.0"><channel><title>t</title>${items}</channel></rss>`;

let folder, server, reports;
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'kotoba-news-'));
  server = await startFeedServer();
  reports = [];
});
afterEach(() => {
  server.stop();
  rmSync(folder, { recursive: true });
});

const serve = (body) => (server.answer = (response) => response.end(body));

/** The feed, as the app reads it. */
async function make(...sources) {
  const out = join(folder, 'news.json');
  await makeFeed({ sources, out, db, report: (line) => reports.push(line) });
  return readFeed(readFileSync(out, 'utf8'));
}

function texts(files) {
  mkdirSync(join(folder, 'texts'));
  for (const [name, text] of Object.entries(files))
    writeFileSync(join(folder, 'texts', name), text);
  return join(folder, 'texts');
}

test('RSS becomes articles with furigana and a level, under ids that last', async () => {
  serve(
    rss(`<item><title>電車</title><guid>a</guid>${DATE}
      <description><![CDATA[<p>電車で行きます &lt;b&gt;</p><script>x()</script><p><ruby>方<rt>かた</rt></ruby></p>]]></description></item>
      <item><title>日付なし</title><description>雨</description></item>`),
  );
  const articles = await make(server.url);
  expect(articles).toMatchObject([
    {
      title: '電車',
      body: '電車で行きます <b>\n方',
      bodyRuby:
        '<ruby>電車<rt>でんしゃ</rt></ruby>で<ruby>行<rt>い</rt></ruby>きます &lt;b&gt;\n<ruby>方<rt>かた</rt></ruby>',
      publishedAt: Date.UTC(2027, 0, 5),
    },
  ]);
  expect(reports).toEqual(['Skipped "日付なし": it has no date.']);
  expect(await make(server.url)).toEqual(articles);
});

test('Atom and text files make one feed, the newest first', async () => {
  serve(`<feed xmlns="http://www.w3.org/2005/Atom"><title>t</title><entry><id>a</id><title>経済</title>
    <updated>2027-01-02T00:00:00Z</updated><summary>政府は規制の緩和を促す &lt;b&gt;</summary></entry></feed>`);
  const files = texts({
    '2027-01-03-rain.txt': '\uFEFF雨\r\n\r\n今日は雨です。\r\n',
    'notes.md': '雨',
  });
  expect(await make(server.url, files)).toMatchObject([
    { title: '雨', body: '今日は雨です。', level: 'N5', publishedAt: Date.UTC(2027, 0, 3, 12) },
    { title: '経済', body: '政府は規制の緩和を促す <b>', level: expect.stringMatching(/N[12]/) },
  ]);
});

test('items with one link and no guid are all kept, and a date may end in JST', async () => {
  const item = (title, text) => `<item><title>${title}</title><link>https://example.org/</link>
    <pubDate>Tue, 05 Jan 2027 09:00:00 JST</pubDate><description>${text}</description></item>`;
  const items = [item('天気', '雨です。'), item('天気', '雪です。'), item('電車', '雨です。')];
  serve(rss(items.join('') + items[0]));
  const articles = await make(server.url);
  expect(articles.map(({ publishedAt }) => publishedAt)).toEqual(
    Array(3).fill(Date.UTC(2027, 0, 5)),
  );

  serve(rss(items.slice(1).join('')));
  expect(articles).toEqual(expect.arrayContaining(await make(server.url)));
});

test('a feed is read in the encoding that it declares', async () => {
  const item = `<item><title>\x89\x4a</title><description>\x89\x4a</description>${DATE}</item>`;
  serve(Buffer.from(rss(item, '<?xml version="1.0" encoding="Shift_JIS"?>'), 'latin1'));
  expect(await make(server.url)).toMatchObject([{ title: '雨', body: '雨' }]);
});

test.each([
  ['status 500', (response) => response.writeHead(500).end()],
  ['Could not read', (response) => response.end('<html><body>moved</body></html>')],
  ['not UTF-8', (response) => response.end(Buffer.from(rss('\x89\x4a'), 'latin1'))],
])('a failed run leaves the last feed: %s', async (cause, answer) => {
  const files = texts({ 'rain.txt': '雨\n雨です。' });
  await make(files);
  const before = readFileSync(join(folder, 'news.json'), 'utf8');
  server.answer = answer;
  await expect(make(files, server.url)).rejects.toThrow(cause);
  expect(readFileSync(join(folder, 'news.json'), 'utf8')).toBe(before);
  expect(readdirSync(folder)).toEqual(['news.json', 'texts']);
});

test('sources with no article write no feed', async () => {
  serve(rss(''));
  await expect(make(server.url)).rejects.toThrow('no article');
  expect(readdirSync(folder)).toEqual([]);
});
