import { newsItem } from '../../../testing/feedServer.js';
import { LONGEST_TEXT, storedArticle } from './article.js';
import { FeedError, readFeed } from './feed.js';
import { checkOwnText } from './ownText.js';

const read = (...items) => readFeed(JSON.stringify(items));

test.each(['', '<html>', '{"items": []}', 'null', '[1, null, {}]'])('%j is no feed', (reply) => {
  expect(() => readFeed(reply)).toThrow(FeedError);
});

test('an empty list is a feed, also after a byte order mark', () => {
  expect(readFeed('\uFEFF[]\n')).toEqual([]);
});

test.each([
  ['no id', { id: ' ' }],
  ['a title that is no text', { title: { ja: '雨' } }],
  ['no body', { body: '', bodyRuby: '<script>1</script>' }],
  ['too long a body', { body: 'あ'.repeat(LONGEST_TEXT + 1) }],
  ['no date', { publishedAt: 'yesterday' }],
  ['a day that does not exist', { publishedAt: '2027-02-30' }],
])('an item with %s is skipped', (_, fields) => {
  expect(read(newsItem(1, fields), newsItem(2)).map(({ id }) => id)).toEqual(['item-2']);
});

test('an item is taken as servers really write it', () => {
  const fields = { id: 7, level: 'n3', body: undefined, publishedAt: '2027-01-05T09:00:00+09:00' };
  expect(read(newsItem(1, fields), newsItem(2, { level: 'easy', bodyRuby: null }))).toMatchObject([
    { id: '7', level: 'N3', body: newsItem(1).body, publishedAt: Date.UTC(2027, 0, 5) },
    { level: null, bodyRuby: null },
  ]);
});

test.each([
  'Tue, 05 Jan 2027 09:00:00 JST',
  '5 Jan 2027 09:00 JST',
  '2027-01-05 09:00:00 JST',
  'Tue, 05 Jan 2027 09:00:00 +0900 (JST)',
  'Tue, 05 Jan 2027 09:00:00 +09:00',
  'Friday, 05 Jan 2027 09:00:00 +0900',
  'Mon, 04 Jan 2027 19:00:00 EST',
  'Tue, 05 Jan 2027 00:00:00 UTC',
])('%s is midnight in UTC', (publishedAt) => {
  expect(read(newsItem(1, { publishedAt }))).toMatchObject([{ publishedAt: Date.UTC(2027, 0, 5) }]);
});

// Work that grew with the square of the length would take many minutes over a million.
test.each(['id', 'title', 'body', 'publishedAt'])(
  'a million wide spaces in its %s cost only that item',
  (field) => {
    const padded = newsItem(1, { [field]: `雨${'\u3000'.repeat(1_000_000)}雨` });
    expect(read(padded, newsItem(2)).map(({ id }) => id)).toEqual(['item-2']);
  },
);

test.each(['<b>', '<div>', '<ruby>', '<b></i>'])(
  'a body that is all unclosed %s keeps its text',
  (tag) => {
    const bodyRuby = `雨${tag.repeat(490_000 / tag.length)}<script>x</script>です`;
    expect(read(newsItem(1, { body: '', bodyRuby }))[0].body).toMatch(/^雨\n?です$/);
  },
);

test('a million accents on one letter are cut short', () => {
  const [{ title }] = read(newsItem(1, { title: `雨${'\u0301\u0316'.repeat(500_000)}` }));
  expect(title).toHaveLength(31);
});

test('a title of several lines becomes one', () => {
  const [{ title }] = read(newsItem(1, { title: '大雨 \n\n\u3000東京\u3000大阪' }));
  expect(title).toBe('大雨 東京\u3000大阪');
});

test('of two items with one id, the later stands', () => {
  expect(read(newsItem(1), newsItem(2, { id: 'item-1' }))).toMatchObject([
    { title: 'ニュース2番' },
  ]);
});

test('body stands in where bodyRuby holds no text, and is never markup', () => {
  const [stored] = read(newsItem(1, { body: '<b>雨</b>', bodyRuby: '<p></p>' }));
  const { blocks } = storedArticle({ source: 'feed', id: stored.id }, stored);
  expect(blocks[1].segments).toEqual([{ text: '<b>雨</b>' }]);
});

test('a paste is named by its first sentence, and measured in characters', () => {
  expect(checkOwnText('\r\n　雨です。寒い。\r\n次')).toEqual({
    title: '雨です。',
    body: '雨です。寒い。\n次',
  });
  expect(checkOwnText('𠮟'.repeat(LONGEST_TEXT)).title).toBe(`${'𠮟'.repeat(39)}…`);
  expect(checkOwnText('あ'.repeat(LONGEST_TEXT + 1)).fault).toMatch('50,000 characters');
  expect(checkOwnText('ame desu').fault).toMatch('no kana or kanji');
});
