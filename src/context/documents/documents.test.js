import { SMALL_BOOK } from '../../../testing/epub.js';
import { device } from '../../../testing/native/device.js';
import { fileDialogs } from '../../../testing/native/fileDialogs.js';
import { startApp } from '../../../testing/phoneApp.js';
import { suggestNext } from '../../core/news/suggestion.js';
import { unbreakableRuns } from '../../core/text/lineBreaks.js';
import { plainText } from '../../core/text/markup.js';
import { markKnown } from '../deck/knownActions.js';
import { deleteArticle, keepOwnText, keepPlace, noteRead } from '../news/newsActions.js';
import { readListings, reopenArticle } from '../news/newsReads.js';
import { readPracticeShares, readTypicalShare } from '../news/shareReads.js';
import { countTextWords } from '../news/unknownWords.js';
import { readFurigana } from '../reading/readingReads.js';
import { chooseDocument, keepDocument } from './documentActions.js';

describe.each(['android', 'ios'])('on %s', (os) => {
  let app;
  beforeEach(async () => {
    device.reset(os);
    app = await startApp();
  });
  const shelf = () => readListings(app.databases, 'own');
  const reopen = (key) => reopenArticle(app.databases, key);
  const places = () => app.databases.learner.query('SELECT * FROM reading_place');
  async function open(name, contents) {
    fileDialogs.choose(name, contents);
    return app.dispatch(keepDocument(await chooseDocument(() => {})));
  }

  test('a book keeps its place, also when chosen again, and leaves nothing once deleted', async () => {
    const key = await open('a.epub', SMALL_BOOK);
    expect(await reopen(key)).toMatchObject({ section: 0, position: 0 });
    await app.dispatch(keepPlace({ ...key, section: 1 }, 20));
    expect(await open('b.epub', SMALL_BOOK)).toEqual(key);
    expect(await reopen(key)).toMatchObject({ section: 1, position: 20 });
    expect(await reopen({ ...key, section: 0 })).toMatchObject({ section: 0, position: 0 });
    expect(await reopen({ ...key, section: 99 })).toMatchObject({ section: 1 });
    expect(await shelf()).toMatchObject([{ title: '雨の日', percentRead: 51, read: false }]);

    await app.dispatch(deleteArticle(key));
    await app.dispatch(keepPlace(key, 5));
    expect([await shelf(), await places(), await reopen(key)]).toEqual([[], [], null]);
    expect(await app.databases.learner.query('SELECT * FROM document_section')).toEqual([]);
  });

  test('a file of the same name with other text is another document', async () => {
    await open('a.txt', '雨です。');
    await open('a.txt', '雪です。');
    expect(await shelf()).toHaveLength(2);
  });

  test('practice texts and pasted ones keep their places too', async () => {
    const [practice] = await readListings(app.databases, 'practice');
    const own = await app.dispatch(keepOwnText({ title: '雨', body: '雨です。雪です。' }));
    for (const key of [practice, own]) {
      await app.dispatch(keepPlace(key, 4));
      expect(await reopen(key)).toMatchObject({ position: 4 });
    }
    await app.dispatch(deleteArticle(own));
    expect(await places()).toMatchObject([{ source: 'practice' }]);
  });

  test('the author’s ruby stays over known words, splits none, and the dictionary adds the rest', async () => {
    const key = await open('a.txt', '｜部屋《ルーム》で学《がつ》校《こう》の友達を待ちました。');
    await app.dispatch(
      markKnown((await app.dispatch(countTextWords(key))).map(({ card }) => card)),
    );
    const [{ segments }] = (await reopen(key)).blocks;
    const { all, unlearnt, words } = await readFurigana(app.databases, segments);
    const readings = (drawn) => drawn.flatMap(({ reading }) => reading ?? []).join();
    expect(readings(all)).toBe('ルーム,がつ,こう,ともだち,ま');
    expect(readings(unlearnt)).toBe('ルーム,がつ,こう');
    expect(unbreakableRuns(all, words).map(plainText).join(' ')).toBe(
      '部屋 で 学校 の 友達 を 待ちました。',
    );
  });

  test('ruby that is printed without small kana splits no word', async () => {
    const key = await open('a.txt', '実《じつ》際《さい》に決《けつ》心《しん》した。');
    const words = await app.dispatch(countTextWords(key));
    expect(words.map(({ card }) => card.headword)).toEqual(['実際に', '決心']);
  });

  test('words are listed by frequency, and knowing them raises the share of their text', async () => {
    const trains = await open('a.txt', '友達と電車と電車と電車');
    const rain = await open('b.txt', '雨と友達');
    const words = await app.dispatch(countTextWords(trains));
    expect(words.map(({ card, count }) => `${card.headword}${count}`)).toEqual(['電車3', '友達1']);
    await app.dispatch(markKnown([words[0].card]));
    expect(await readTypicalShare(app.databases, trains)).toBe(75);
    expect(await readTypicalShare(app.databases, rain)).toBe(0);
  });

  test('the shelf suggests the unread text that is best known, and a story’s parts in order', async () => {
    async function suggested() {
      const listings = await readListings(app.databases, 'practice');
      return suggestNext(listings, await readPracticeShares(app.databases, 'N5')).id;
    }
    const part = (number) => ({ source: 'practice', id: `n5-the-old-key-${number}` });
    expect(await suggested()).toBe('n5-the-white-cat');
    const words = await app.dispatch(countTextWords(part(2)));
    await app.dispatch(markKnown(words.map(({ card }) => card)));
    expect(await suggested()).not.toBe(part(2).id);
    await app.dispatch(noteRead(part(1)));
    expect(await suggested()).toBe(part(2).id);
  });
});
