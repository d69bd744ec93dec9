import { newsItem } from '../../../testing/feedServer.js';
import { device } from '../../../testing/native/device.js';
import { startApp } from '../../../testing/phoneApp.js';
import { LEVELS } from '../../core/levels.js';
import { readFeed } from '../../core/news/feed.js';
import { GOOD } from '../../core/review/schedule.js';
import { wordFace } from '../../core/subject.js';
import { getEntries } from '../../data/content/entries.js';
import { addToDeck } from '../deck/deckActions.js';
import { readFurigana, readLookups } from '../reading/readingReads.js';
import { deleteArticle, keepNews, keepOwnText, noteRead } from './newsActions.js';
import { readArticle, readListings } from './newsReads.js';
import { readKnownShare } from './shareReads.js';

const items = (from, to, fields) =>
  readFeed(
    JSON.stringify(Array.from({ length: to - from + 1 }, (_, at) => newsItem(from + at, fields))),
  );

describe.each(['android', 'ios'])('on %s', (os) => {
  let app;
  const listed = (source) => readListings(app.databases, source);
  beforeEach(async () => {
    device.reset(os);
    app = await startApp();
  });

  test('updates merge by id, keep the newest 50 and their marks, and spare pasted texts', async () => {
    await app.dispatch(keepNews(items(1, 40)));
    const own = await app.dispatch(keepOwnText({ title: "雨'", body: "雨'); --" }));
    await app.dispatch(noteRead({ source: 'feed', id: 'item-40' }));
    await app.dispatch(keepNews(items(40, 60, { level: null, bodyRuby: null })));
    await app.dispatch(keepNews([]));

    const news = await listed('feed');
    expect([news.length, news[0].id, news[49].id]).toEqual([50, 'item-60', 'item-11']);
    expect(news.filter(({ read }) => read)).toMatchObject([{ id: 'item-40', level: null }]);
    expect((await readArticle(app.databases, own)).blocks[0].segments).toEqual([
      { text: "雨'); --" },
    ]);
    await app.dispatch(deleteArticle(own));
    expect(await listed('own')).toEqual([]);
    expect(await readArticle(app.databases, own)).toBeNull();
  });

  test('every level has practice texts, each with a translation and questions', async () => {
    const listings = await listed('practice');
    expect(listings.length).toBeGreaterThanOrEqual(30);
    expect([...new Set(listings.map(({ level }) => level))]).toEqual(LEVELS);
    for (const { id } of listings) {
      const { blocks, questions } = await readArticle(app.databases, { source: 'practice', id });
      expect(blocks.filter((block) => block.endsParagraph && !block.translation)).toEqual([]);
      expect([2, 3]).toContain(questions.length);
    }
    await app.dispatch(noteRead(listings[1]));
    expect((await listed('practice')).filter(({ read }) => read)).toMatchObject([
      { id: listings[1].id },
    ]);
  });

  test('a word counts as studied once its card is passed, and particles do not count', async () => {
    const body = '電車と電車と電車と友達';
    const key = await app.dispatch(keepOwnText({ title: body, body }));
    const [train] = await readLookups(app.databases, [{ text: body }]);
    const entries = await getEntries(app.databases.content, [train.candidates[0].id]);
    await app.dispatch(addToDeck(entries.map(wordFace)));
    expect(await readKnownShare(app.databases, key)).toBe(0);

    await app.grade(GOOD);
    expect(await readKnownShare(app.databases, key)).toBe(75);
    const { unlearnt } = await readFurigana(app.databases, [{ text: body }]);
    expect(unlearnt.filter(({ reading }) => reading)).toEqual([
      { text: '友達', reading: 'ともだち' },
    ]);

    const long = ['電車です。'.repeat(2500), '友達です。'.repeat(7500)].join('\n');
    const longKey = await app.dispatch(keepOwnText({ title: '電車', body: long }));
    expect(await readKnownShare(app.databases, longKey)).toBe(25);
  });
});
