import fc from 'fast-check';
import Encoding from 'encoding-japanese';
import _ from 'lodash';
import Papa from 'papaparse';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { dump } from '../../../testing/learnerFile.js';
import { device } from '../../../testing/native/device.js';
import { fileDialogs } from '../../../testing/native/fileDialogs.js';
import { setClock, startApp, startWithCards } from '../../../testing/phoneApp.js';
import { checkName, MAX_ROWS, textOfFile } from '../../core/import/listText.js';
import { cardOfMatches, sortMatches } from '../../core/import/matches.js';
import { previewNotes } from '../../core/import/previewNotes.js';
import { readList } from '../../core/import/readList.js';
import { searchDictionary } from '../../data/content/search.js';
import { getLessons } from '../../data/content/lessons.js';
import { getFaces } from '../../data/content/faces.js';
import { getEveryCard } from '../../data/learner/deckList.js';
import { addToDeck } from '../deck/deckActions.js';
import {
  chooseList,
  exportDeck,
  importCards,
  importMatches,
  previewList,
  undoImport,
} from './importActions.js';
import { matchSheets } from './importReads.js';

const content = openNodeDatabase('build/test/content.db', { readOnly: true });
const matchesOf = async (text) => matchSheets(content, readList(text));
const cardsOf = async (text) => _.map(await matchesOf(text), 'card');
const wordsOf = async (text) =>
  (await cardsOf(text)).map(({ kind, headword, reading }) => `${kind} ${headword} ${reading}`);

const ROWS = [
  ['食べる', 'たべる', 'to eat, to live on'],
  ['学校', 'がっこう', 'school; "academy"'],
  ['テレビ', 'テレビ', 'television'],
  ['猫缶詰機', 'ねこかんづめき', 'cat food canner'],
];
const WORDS = [
  'word 食べる たべる',
  'word 学校 がっこう',
  'word テレビ テレビ',
  'own 猫缶詰機 ねこかんづめき',
];
const HEADER = ['Word', 'Reading', 'Meaning'];
const table = (rows, delimiter = ',') => Papa.unparse(rows, { delimiter, newline: '\n' });
const CLEAN = table([HEADER, ...ROWS]);

test.each(
  Object.entries({
    clean: CLEAN,
    tabs: table([HEADER, ...ROWS], '\t'),
    semicolons: table([HEADER, ...ROWS], ';'),
    'a byte-order mark': `\uFEFF${CLEAN}`,
    CRLF: CLEAN.replaceAll('\n', '\r\n'),
    'mixed line ends': CLEAN.replace('\n', '\r\n'),
    'empty rows': `\n${CLEAN.replaceAll('\n', '\n\n,,\n')}\n`,
    'a title': `My words, week 3\n\n${CLEAN}`,
    'a Japanese title and header': `単語リスト,,\n単語,読み,意味\n${table(ROWS)}`,
    'a fence around it': `\`\`\`csv\n${CLEAN}\n\`\`\``,
    'Markdown’s bars': [HEADER, [':--', '---', '---'], ...ROWS]
      .map((row) => `| ${row.join(' | ')} |`)
      .join('\n'),
    'no header': table(ROWS),
    'a header in another language': `Wort,Lesung,Bedeutung\n${table(ROWS)}`,
    'the header twice': table([HEADER, ...ROWS.slice(0, 2), HEADER, ...ROWS.slice(2)]),
    'numbers, a part of speech and a sentence': table(
      ROWS.map((row, at) => [at + 1, '名詞', `これは${row[0]}という言葉の例文です。`, ...row]),
    ),
    'English on the front': table([['Front', 'Back', ''], ...ROWS.map(([w, r, m]) => [m, w, r])]),
    'Excel’s sep line': `sep=;\n${table([HEADER, ...ROWS], ';')}`,
    'a stray quote between tabs': ROWS.map(([w, r]) => `${w}\t${r}\t"odd`).join('\n'),
    'Anki’s export': [
      '#separator:tab\n#html:true\n#guid column:1\n#notetype column:2\n#deck column:3\n#tags column:6',
      ...ROWS.map(
        ([w, r, m], at) =>
          `g${at}\t基本\t日本語::第${at}課\t<b>${w}</b>&nbsp;[sound:${at}.mp3]\t${r}<br>${m}\t漢字${at}`,
      ),
    ].join('\n'),
    'Anki’s column line': `#separator:Pipe\n#columns:Meaning|Kana|Kanji\n${table(
      ROWS.map((row) => [...row].reverse()),
      '|',
    )}`,
    'a short sentence before each word': table(
      ROWS.map(([w, r, m]) => [`${w}です。`, `${r}です。`, 'This is it.', w, r, m]),
    ),
    'lessons between the words': table([
      HEADER,
      ['Lesson 1'],
      ROWS[0],
      ['第2課'],
      ...ROWS.slice(1),
    ]),
    'two tables side by side': table([
      [...HEADER, '', ...HEADER],
      ..._.chunk(ROWS, 2).map(([a, b]) => [...a, '', ...b]),
    ]),
    'a web table’s broken cells': `#\tごい\tVocabulary\tType\tMeaning\n${ROWS.map(([w, r], at) => `${at + 1}\t${w}\tromaji\n${r}\tNoun\ta thing`).join('\n')}`,
    'Migaku’s pitch marks': ROWS.map(([w, r]) => `${w}[${r};h]`).join('\n'),
    'bracket furigana': '食[た]べる\n学[がっ] 校[こう]\nテレビ\n猫缶詰機[ねこかんづめき]',
    ruby: '<ruby>食<rp>(</rp><rt>た</rt><rp>)</rp></ruby>べる\n学校\nﾃﾚﾋﾞ\n<ruby>猫缶詰機<rt>ねこかんづめき</rt></ruby>',
  }),
)('a list with %s gives the same words', async (_name, text) => {
  expect(await wordsOf(text)).toEqual(WORDS);
});

test.each(
  Object.entries({
    'Anki’s export of cards': (w, r, m) => `${w}\t${w}<hr id=answer>${r}<br>${m}`,
    'the reading before the meaning': (w, r, m) => `${w}\t${r} - ${m}`,
    'the reading after the meaning': (w, r, m) => `${w}\t${m} (${r})`,
    'the reading under the meaning': (w, r, m) => `${w}\t${m}<br>${r}`,
    'the reading in brackets': (w, r, m) => `${w}（${r}）\t${m}`,
    'the kanji in brackets': (w, r, m) => `${r} (${w})\t${m}`,
    'wide spaces': (w, r, m) => `${w}\u3000${r}\u3000${m}`,
    'wide commas': (w, r, m) => `${w}、${r}、${m}`,
    'bullets and colons': (w, r, m) => `・${w}（${r}）：${m}`,
    'a dictionary’s brackets': (w, r, m) => `${w}【${r}】${m}`,
    'numbers and Markdown': (w, r, m) => `12. **${w}** (${r}) — ${m}`,
    'English first': (w, r, m) => `${m} = ${w} (${r})`,
    'a line for each side': (w, r, m) => `${w}\n${r}\n${m}\n`,
    'the meaning’s line first': (w, r, m) => `${m}\n${w}\n${r}`,
  }),
)('a list with %s gives the same cards', async (_name, write) => {
  const rows = [['方', 'かた', 'that'], ['方', 'ほう', 'that'], ROWS[2], ROWS[3]];
  const text = rows.map((row) => write(...row)).join('\n');
  expect(await cardsOf(text)).toEqual(await cardsOf(table(rows)));
});

test.each([
  ['テレビ,television\n学校,school', ['テレビ', '学校']],
  ['テレビ\nホテル', ['テレビ', 'ホテル']],
  ['テレビ - TV\nシャツ (shatsu) shirt', ['テレビ', 'シャツ']],
  ['百 = 100\n四日 - 4th of the month', ['百', '四日']],
  ['犬\ndog\n猫\n鳥\nbird\n魚\nfish', ['犬', '猫', '鳥', '魚']],
  ['犬、猫、鳥', ['犬', '猫', '鳥']],
  ['犬, 猫, 鳥', ['犬', '猫', '鳥']],
  ['犬,dog,猫,cat\n鳥,bird,魚,fish', ['犬', '猫', '鳥', '魚']],
  ['No., Word, Meaning, Word, Meaning, Week\n1,犬,dog,猫,cat,3\n2,鳥,bird,,,3', ['犬', '猫', '鳥']],
  ['犬,dog,犬の絵,a dog’s picture\n猫,cat,黒い猫,a black cat', ['犬', '猫']],
  [
    'Japanese,English,犬,dog\nEnglish,Japanese,cat,猫\nJapanese,English,鳥,bird',
    ['犬', '猫', '鳥'],
  ],
  ['きます,come\nきます,wear', ['来る', '着る']],
])('%j has the words %j', async (text, headwords) => {
  expect(await cardsOf(text)).toMatchObject(
    headwords.map((headword) => ({ kind: 'word', headword })),
  );
});

test('columns are found in any order, with or without a header, between any separator', async () => {
  const orders = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
  await fc.assert(
    fc.asyncProperty(
      orders,
      fc.boolean(),
      fc.constantFrom(',', ';', '\t'),
      async (order, headed, mark) => {
        const rows = [...(headed ? [HEADER] : []), ...ROWS].map((row) =>
          order.map((at) => row[at]),
        );
        const cards = await cardsOf(table(rows, mark));
        expect(_.map(cards, 'headword')).toEqual(_.map(ROWS, 0));
        expect(cards[3]).toMatchObject({ reading: 'ねこかんづめき', meaning: 'cat food canner' });
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

test.each([
  ['～円', '円'],
  ['きれい(な)', 'きれい'],
  ['きれいな', 'きれい'],
  ['足; 脚', '足'],
  ['足; 脚,あし,foot; leg', '足'],
  ['勉強（する）', '勉強'],
  ['勉強する,べんきょうする', '勉強'],
  ['食べます,たべます', '食べる'],
  ['食べる たべる', '食べる'],
  ['1. 食べる - to eat', '食べる'],
  ['お 茶[ちゃ]', 'お茶'],
  ['お茶[ちゃ]', 'お茶'],
  ['受付け,うけつけ', '受付'],
  ['あげます Ⅱ,あげます,give', 'あげる'],
  ['はし,bridge', '橋'],
  ['あめ,rain', '雨'],
  ['漢字,かんじ,kanji', '漢字'],
  ['Kanji,Kana,English\n,これ,this', 'これ'],
])('%j is %s', async (text, headword) => {
  expect(await cardsOf(text)).toMatchObject([{ kind: 'word', headword }]);
});

test.each([
  '方,かた',
  '方(かた)',
  '方[かた]',
  '方,かた②',
  '方,kata,that',
  '方 (かた, kata) - that',
])('%s is told from 方 (ほう) by its reading', async (text) => {
  expect(await wordsOf(`${text}\n${text.replace('かた', 'ほう').replace('kata', 'hō')}`)).toEqual([
    'word 方 かた',
    'word 方 ほう',
  ]);
});

test.each(['食べる,のめる,a slip', '犬 が 好き', 'はい、猫です'])(
  '%s is no word, and is kept as written',
  async (text) => {
    expect(await cardsOf(text)).toMatchObject([{ kind: 'own', headword: text.split(',')[0] }]);
  },
);

test('a row without its word, or without Japanese, is not dropped', async () => {
  const cards = await cardsOf(`${CLEAN}\n,,only a meaning\nxyzzy,,magic`);
  expect(_.map(cards.slice(4), 'headword')).toEqual(['only a meaning', 'xyzzy']);
});

test.each(
  [
    ['', /no words/],
    ['taberu,to eat', /no column of Japanese/],
    ['#html:true\n犬,dog\n猫,"cat\n鳥,bird', /Line 3 has a quotation mark/],
    ['犬\n'.repeat(MAX_ROWS + 2), /limit is 200,000 rows/],
    ['犬\n'.repeat(8e6), /limit is 200,000 rows/],
    ['\r'.repeat(300_000), /no words/],
    [`犬,${'a'.repeat(500_000)}`, /Row 1 has a cell of over 100,000/],
  ].map(([text, message]) => [message, text]),
)('a list is refused with %s', async (message, text) => {
  await expect(cardsOf(text)).rejects.toThrow(message);
});

test.each([
  ['words.xlsx', Buffer.from('PK\x03\x04'), /spreadsheet.*CSV/],
  ['huge.csv', null, /too large/],
])('the file %s gets advice', (name, bytes, message) => {
  expect(() => [checkName(name), textOfFile(bytes)]).toThrow(message);
});

test.each([
  ['Excel’s Shift_JIS', Encoding.convert(Encoding.stringToCode(CLEAN), 'SJIS', 'UNICODE')],
  ['UTF-16 with its mark', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le').swap16()],
  ['UTF-8 with a stray NUL', Buffer.from(`${CLEAN}\0`)],
  ['UTF-8 with its mark', Buffer.from(`\uFEFF${CLEAN}`)],
])('a file in %s gives the same words', async (_name, bytes) => {
  expect(await wordsOf(textOfFile(Uint8Array.from(bytes)))).toEqual(WORDS);
});

describe('the learner’s words', () => {
  test.each([
    ['首,fired', 'fired'],
    ['病院\trumah sakit', 'rumah sakit'],
    ['病院,bệnh viện', 'bệnh viện'],
    ['病院,โรงพยาบาล', 'โรงพยาบาล'],
    ['病院,医院\n学校,学校\n水,水', '医院'],
    ['病院,a <b> c', 'a <b> c'],
    ['病院,びょういん - clinic', 'clinic'],
  ])('%j keeps the meaning “%s” beside its entry', async (text, sense) => {
    expect((await cardsOf(text))[0]).toMatchObject({ kind: 'word', sense });
  });

  test('a spelling, an example and a note are kept, and any other column is named', async () => {
    const text =
      'Word,Reading,Example,Example (English),My notes,Tags\n沢山,たくさん,沢山あります。,There are many.,From Ken,week1';
    const matches = await matchesOf(text);
    expect(matches[0].card).toMatchObject({
      headword: '沢山',
      sentence: '沢山あります。',
      translation: 'There are many.',
      note: 'From Ken',
    });
    expect(previewNotes(readList(text), [matches]).join()).toContain('Left out: “Tags”');
  });

  test('a word that stands twice keeps both meanings', async () => {
    const { chosen } = sortMatches(await matchesOf('首,neck\n首,fired'), true);
    expect(chosen.map(cardOfMatches)).toMatchObject([{ sense: 'neck; fired' }]);
  });

  test('a text that no card can hold is named as cut', async () => {
    const text = `犬,dog\n猫,${'long '.repeat(1200)}`;
    expect(previewNotes(readList(text), [await matchesOf(text)]).join()).toMatch(
      /Cut to fit.*“猫”/,
    );
  });

  test.each([
    ['みず', 'word', '水', false],
    ['かく', 'word', '書く', true],
    ['あめ,kẹo', 'own', 'あめ', true],
    ['あめ,rain', 'word', '雨', false],
    ['みず,nước', 'word', '水', false],
  ])('%s is the %s %s, and in doubt: %s', async (text, kind, headword, isDoubtful) => {
    expect(await matchesOf(text)).toMatchObject([{ card: { kind, headword }, isDoubtful }]);
  });

  test.each([
    ['犬\tdog;猫\tcat;', ['犬', '猫']],
    ['ATM,cash machine\n4 時,four\n7 時,seven', ['ATM', '4 時', '7 時']],
    ['1 犬\n2 猫\n3 鳥', ['犬', '猫', '鳥']],
    ['好き[すき（な）],liked', ['好き']],
    [
      '#separator:tab\n#notetype column:1\nA\t犬\tdog\nB\tumbrella\t傘\nA\t猫\tcat',
      ['犬', '猫', '傘'],
    ],
    ['#columns:Word,Meaning,Kotoba item\n犬,dog,new\n猫,cat,kana:あ', ['犬', '猫']],
  ])('%j makes the cards %j', async (text, fronts) => {
    expect((await cardsOf(text)).map((card) => card.spelling ?? card.headword)).toEqual(fronts);
  });
});

describe.each(['android', 'ios'])('on %s', (os) => {
  test.each(['new', 'known'])(
    'the preview accounts for each row, and adding as %s can be undone',
    async (as) => {
      const app = await startWithCards('2027-03-01 09:00', os);
      const before = await dump(app.databases.learner);
      const text = `${CLEAN}\nたべる,,to eat\n${app.card.headword},${app.card.reading},`;
      const { groups, chosen } = sortMatches(await app.dispatch(previewList(readList(text))), true);
      expect(_.mapValues(groups, 'length')).toEqual({
        doubtful: 0,
        leftOut: 0,
        matched: 3,
        own: 1,
        inDeck: 1,
        repeated: 1,
      });
      expect(await dump(app.databases.learner)).toEqual(before);

      const { receipt } = await app.dispatch(importMatches(chosen, as));
      expect(_.mapValues(receipt, 'length')).toEqual({ added: 4, marked: as === 'known' ? 1 : 0 });
      expect(app.card.headword === '食べる').toBe(as === 'new');

      await app.dispatch(undoImport(receipt));
      expect(await dump(app.databases.learner)).toEqual(before);
    },
  );

  test('an exported deck imports again to the same cards, and no cell is a formula', async () => {
    const app = await startWithCards('2027-03-01 09:00', os);
    const phrases = (await getLessons(content, 'JFT')).find(({ type }) => type === 'phrases');
    const notes = ['=1+1', "'=kept", '-minus\n"two", lines', '@x <b>&amp;</b>'];
    const [word] = await cardsOf('足');
    await app.dispatch(
      addToDeck([
        ...(await getFaces(content, phrases.items.slice(0, 4))).map((face, at) => ({
          ...face,
          note: notes[at],
        })),
        { ...word, sense: 'pace' },
        { kind: 'own', key: '#犬', headword: '#犬', reading: '', meaning: '+1' },
        { kind: 'own', key: '学校', headword: '学校', reading: '', meaning: 'my school' },
      ]),
    );
    const kept = async ({ databases }) =>
      (await getEveryCard(databases.learner)).map((card) =>
        _.pick(card, 'kind', 'key', 'headword', 'reading', 'meaning', 'sense', 'note'),
      );
    const deck = await kept(app);
    await app.dispatch(exportDeck());
    const [{ name, bytes }] = fileDialogs.saved;
    expect(name).toBe('kotoba-deck-2027-03-01.csv');
    expect(bytes.toString()).toMatch(/^\uFEFF#separator:Comma\r\n#html:false\r\n#columns:Front,/);
    expect(
      Papa.parse(bytes.toString())
        .data.flat()
        .filter((cell) => /^[=+\-@]/.test(cell)),
    ).toEqual([]);

    device.reset(os);
    const other = await startApp();
    fileDialogs.choose(name, bytes);
    const cards = _.map(await other.dispatch(previewList((await chooseList()).sheets)), 'card');
    await other.dispatch(importCards(cards, 'new'));
    expect(await kept(other)).toEqual(deck);
  });
});

test('corrections stay with their rows when a column is changed', async () => {
  device.reset('android');
  const app = await startApp();
  const [sheet] = readList('あめ,kẹo,week 1\n犬,chó,week 1\n猫,mèo,week 2\n水,nước,week 2');
  const [{ id }] = await searchDictionary(content, '飴');
  const corrections = new WeakMap(_.zip(sheet.rows.slice(0, 3), [id, 'leftOut', null]));
  const columns = sheet.columns.map((one) => (one.index === 2 ? { ...one, role: 'note' } : one));
  expect(
    await app.dispatch(previewList([{ ...sheet, columns }], undefined, corrections)),
  ).toMatchObject([
    { card: { key: String(id), sense: 'kẹo', note: 'week 1' }, isDoubtful: false },
    { isLeftOut: true },
    { card: { kind: 'own', headword: '猫', note: 'week 2' } },
    { card: { kind: 'word', headword: '水' } },
  ]);
});

test('a long list shows progress, and takes a statement for fifty rows or more', async () => {
  device.reset('android');
  setClock('2027-03-01 09:00');
  const app = await startApp();
  const text = _.times(2200, (at) => `猫${at}号,,cat`).join('\n');
  const progress = [];
  const cards = _.map(
    await app.dispatch(previewList(readList(text), (fraction) => void progress.push(fraction))),
    'card',
  );
  const batch = jest.spyOn(app.databases.learner, 'batch');
  const saved = [];
  await app.dispatch(importCards(cards, 'new', (fraction) => void saved.push(fraction)));
  expect(progress).toHaveLength(5);
  expect(saved).toEqual(expect.arrayContaining([0.25, 0.5]));
  expect(batch.mock.calls.map(([statements]) => statements.length)).toEqual([28]);
  expect(await getEveryCard(app.databases.learner)).toHaveLength(2200);
});
