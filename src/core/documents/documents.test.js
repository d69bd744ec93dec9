import Encoding from 'encoding-japanese';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { epubFiles, SMALL_BOOK, zipOf } from '../../../testing/epub.js';
import { plainText } from '../text/markup.js';
import { LONGEST_SECTION, sectionsOf } from './chapters.js';
import { blocksOfSection } from './document.js';
import { bareText, markRuby, segmentsOf } from './markedText.js';
import { readDocument } from './readDocument.js';
import { DocumentError, MOST_CHARACTERS } from './refusals.js';

function read(contents, name = 'file.txt', size = undefined) {
  const bytes = Uint8Array.from(Buffer.from(contents));
  const slice = async (at, length) => bytes.slice(at, at + length);
  return readDocument({ name, size: size ?? bytes.length, read: slice });
}
const shown = (line) =>
  segmentsOf(line)
    .map(({ text, reading }) => (reading ? `[${text}:${reading}]` : text))
    .join('');
const linesIn = ({ sections }) => sections.flatMap(({ body }) => body.split('\n').map(shown));
const titlesIn = ({ sections }) => sections.map(({ title }) => title);
const encoded = (text, to) => Encoding.convert(Encoding.stringToCode(text), to, 'UNICODE');
const book = (options, more) => read(zipOf({ ...epubFiles(options), ...more }), 'a.epub');

describe('Aozora’s notation', () => {
  test.each([
    ['部屋の｜明かり《ライト》を消す', '部屋の[明かり:ライト]を消す'],
    ['一人の下人《げにん》が所々《ところどころ》', '一人の[下人:げにん]が[所々:ところどころ]'],
    ['あのパイプ《煙管》と Paris《パリ》', 'あの[パイプ:煙管]と [Paris:パリ]'],
    ['その※［＃「目＋匡」、第3水準1-88-81］《まぶた》', 'その[眶:まぶた]'],
    ['※［＃「口＋七」、U+20B9F、12-3］った', '𠮟った'],
    ['その雨［＃「雨」は底本では「［雨］《あめ》」］', 'その雨'],
    ['※［＃「木＋何か」、135-7］の実', '〓の実'],
    ['の※［＃始め二重山括弧、1-1-52］本※［＃終わり二重山括弧、1-1-53］', 'の《本》'],
    [
      'の※［＃「てへん＋丑」、第4水準2-12-93］［＃「※［＃「てへん＋丑」、第4水準2-12-93］」に傍点］',
      'の扭',
    ],
    ['［＃ここから２字下げ］　ふと［＃「ふと」に傍点］見た［＃改ページ］', 'ふと見た'],
    ["いろ／＼、しみ／″＼、〔cafe'〕〔注〕［一］", 'いろ〳〵、しみ〴〵、café〔注〕［一］'],
  ])('%s', async (line, expected) => {
    expect(linesIn(await read(`［＃改丁］\n${line}`))).toEqual([expected]);
  });

  const WORK = [
    '雨の日\n山田花子\n',
    `${'-'.repeat(55)}\n【テキスト中に現れる記号について】\n\n《》：ルビ\n（例）下人《げにん》\n${'-'.repeat(55)}\n`,
    '［＃２字下げ］上［＃「上」は大見出し］\n［＃中見出し］朝《あさ》［＃中見出し終わり］\n　雨が降った。',
    '［＃ここから中見出し］\n夜\n［＃ここで中見出し終わり］\n　雨がやんだ。\n\n\n底本：「全集」',
  ]
    .join('\n')
    .replaceAll('\n', '\r\n');

  test.each([
    ['Shift_JIS', encoded(WORK, 'SJIS')],
    ['EUC-JP', encoded(WORK, 'EUCJP')],
    ['ISO-2022-JP', encoded(WORK, 'JIS')],
    ['UTF-8 with its mark', `\uFEFF${WORK}`],
    ['UTF-8 with spaces at line ends', WORK.replaceAll('\r', ' \r')],
    ['UTF-8 with a stray escape', `${WORK}\x1B`],
    ['UTF-16', Buffer.from(`\uFEFF${WORK}`, 'utf16le')],
    ['UTF-16 without its mark', Buffer.from(WORK, 'utf16le')],
    ['a zip', zipOf({ 'ame.txt': Uint8Array.from(encoded(WORK, 'SJIS')), 'fig.png': 'x' })],
  ])('a work in %s has its title, author and chapters', async (_, contents) => {
    const work = await read(contents);
    expect(work).toMatchObject({ title: '雨の日', author: '山田花子', format: 'aozora' });
    expect(titlesIn(work)).toEqual(['上 朝', '夜', '底本']);
    expect(linesIn(work).join('|')).toBe(
      '雨の日|山田花子|上|[朝:あさ]|雨が降った。|夜|雨がやんだ。|底本：「全集」',
    );
  });
});

describe('plain text', () => {
  test.each([
    ['|本気《マジ》の魔法《まほう》だ', '[本気:マジ]の[魔法:まほう]だ'],
    ['彼は《炎の剣》と秘技《二刀流》を使う', '彼は《炎の剣》と秘技《二刀流》を使う'],
    ['魔法｜《ファイア》と《《ここ》》と｜君《・》', '魔法《ファイア》とここと君'],
    ['<b>あ</b> &amp; [1] {x} a|b', '<b>あ</b> &amp; [1] {x} a|b'],
  ])('%s', async (line, expected) => {
    expect(linesIn(await read(line))).toEqual([expected]);
  });

  test('is named by its file, and has chapters where lines name them', async () => {
    const text = await read(
      '序です。\n第一章　朝\n雨だ。\n第二章は短い。\n２\n雪だ。',
      '私の本.txt',
    );
    expect([text.title, ...titlesIn(text)]).toEqual(['私の本', null, '第一章 朝', '２']);
  });

  test('that was broken at a fixed width has its paragraphs again', async () => {
    const paragraph = '雨の日に駅で友達を待ちながら、図書館で借りた本を読みました。'.repeat(9);
    const wrapped = paragraph.match(/.{1,37}/g).join('\n');
    expect(linesIn(await read(`${wrapped}\n${wrapped}`))).toEqual([paragraph, paragraph]);
  });
});

describe('subtitles', () => {
  const cue = (number, text) =>
    `${number}\n00:00:0${number},000 --> 00:00:0${number},900\n${text}\n`;

  test.each([
    ['{\\an8}<i>上です</i>\n<font color="#fff">下です</font>', '上です 下です'],
    ['<そして 夜が来た>\n＜朝も＞ <I see> 1<2', '<そして 夜が来た> ＜朝も＞ <I see> 1<2'],
    ['&lrm;\u202Aはい &amp; いいえ\u202C', 'はい & いいえ'],
    ['あと\n\n3', 'あと 3'],
  ])('an SRT cue of %j', async (text, expected) => {
    const file = [cue(1, text), cue(2, ''), cue(3, 'はい') + cue(4, '100')].join('\n');
    expect(linesIn(await read(file.replaceAll('\n', '\r\n')))).toEqual([expected, 'はい', '100']);
  });

  test('VTT loses its notes, styles and names, and keeps its ruby', async () => {
    const file = `WEBVTT - 題\nKind: captions\n\nSTYLE\n::cue { color: red }\n\nNOTE これは注\n
intro\n00:01.000 --> 00:02.000 line:0 align:start\n<v.loud 太郎><c.japanese><ruby>雨<rt>あめ</rt></ruby>だ</c></v>\n
NOTE\nもう一つ\n\n二番\n00:03.000 --> 00:04.000\n&lt;心の声&gt;<00:03.500>です`;
    expect(linesIn(await read(file))).toEqual(['[雨:あめ]だ', '<心の声>です']);
  });

  test('rolling captions say each line once', async () => {
    const cues = [' \n雨<00:01.100><c>です</c>', '雨です\n ', '雨です\n傘<00:03.100><c>です</c>'];
    const file = cues.map((text, at) => `00:0${at}.000 --> 00:0${at + 1}.000\n${text}`);
    expect(linesIn(await read(['WEBVTT', ...file].join('\n\n')))).toEqual(['雨です', '傘です']);
  });

  test('ASS is put in order, without drawings, comments or layers', async () => {
    const line = (second, text, kind = 'Dialogue', effect = '') =>
      `${kind}: 0,0:00:0${second}.00,0:00:0${second}.90,Default,太郎,0,0,0,${effect},${text}`;
    const file = [
      '[Script Info]\nTitle: 題\n[V4+ Styles]\nStyle: Default,ＭＳ ゴシック\n[Events]',
      line(5, '{\\pos(1,2)}はい'),
      line(5, '{\\bord3}はい'),
      line(1, '{\\i1}雨だ,\\N雪だ{訳注}\\h<心の声>'),
      line(2, '{\\p1}m 0 0 l 1 1{\\c&H00&}l 2 2{\\p0}看板'),
      line(3, '{\\an7\\p4}m 0 0 l 9 9'),
      line(4, 'メモ', 'Comment'),
      line(7, 'はい'),
      line(8, '{\\k9}そ{\\k9}ら', 'Comment', 'karaoke'),
      line(8, 'そ', 'Dialogue', 'fx'),
    ];
    expect(linesIn(await read(file.join('\n'), 'a.srt'))).toEqual([
      '雨だ, 雪だ <心の声>',
      '看板',
      'はい',
      'はい',
      'そら',
    ]);
  });

  test('a season in a zip has a chapter an episode', async () => {
    const files = { 'ep10.srt': cue(1, 'あ'), 'ep2.srt': cue(1, 'い'), '__MACOSX/._ep2.srt': 'x' };
    expect(titlesIn(await read(zipOf(files), 'a.zip'))).toEqual(['ep2', 'ep10']);
  });
});

describe('EPUB', () => {
  test.each([
    [
      '<p>雨が\n  <b>降る</b>&#x3002;New\n York&nbsp;だ<br/>雪だ</p>',
      '雨が降る。New York\u00A0だ|雪だ',
    ],
    [
      '<ruby>\n<rb>漢</rb><rp>(</rp><rt>かん</rt><rp>)</rp>\n字<rt>じ</rt>\n</ruby>だ',
      '[漢:かん][字:じ]だ',
    ],
    ['<ruby><rb>漢</rb><rb>字</rb><rt>かん</rt>\n<rt>じ</rt></ruby>だ', '[漢字:かんじ]だ'],
    ['<ruby>こ<rt>・</rt>こ<rt>﹅</rt></ruby>だ<img src="a.png" alt="挿絵です"/>', 'ここだ'],
    [
      '<ruby><img class="gaiji" alt="𠮟"/><rt>しか</rt></ruby>った<img class="gaiji"/>',
      '[𠮟:しか]った〓',
    ],
    ['<a id="x"/><span/>あ<style>p {}</style><!-- 注 --><pre>い\nう</pre>', 'あ|い|う'],
  ])('a page of %j', async (body, expected) => {
    expect(linesIn(await book({ pages: { 'a.xhtml': body } })).join('|')).toBe(expected);
  });

  test.each([2, 3])('version %i has the chapters of its contents', async (version) => {
    const pages = {
      'cover.xhtml': '<svg><image href="a.jpg"/></svg>',
      '一 扉.xhtml': '<img src="b.jpg"/>',
      'b.xhtml': '<p>あ</p>',
      'c.xhtml': '<p>い</p><p id="二">う</p>',
      'd.xhtml': '<h1>奥付</h1><p>え</p>',
    };
    const contents = [
      ['cover.xhtml', '表紙'],
      [encodeURI('一 扉.xhtml'), '第一話'],
      ['c.xhtml#二', '第二話'],
    ];
    const { sections, ...about } = await book({ pages, contents, version });
    expect(about).toEqual({ title: '雨の日', author: '山田花子', format: 'epub' });
    expect(sections.map(({ title, body }) => [title, bareText(body)])).toEqual([
      ['第一話', 'あ\nい'],
      ['第二話', 'う'],
      ['奥付', '奥付\nえ'],
    ]);
  });

  const pages = { 'a.xhtml': '<p>あ</p>' };
  const locking = (path) => ({
    'META-INF/encryption.xml': `<encryption><enc:CipherReference URI="${path}"/></encryption>`,
  });
  const scrambled = { 'item/text/a.xhtml': Uint8Array.from([7, 200, 255, 3]) };

  test('with only its fonts locked opens', async () => {
    expect(linesIn(await book({ pages }, locking('item/font.otf')))).toEqual(['あ']);
  });

  test.each([
    [/DRM/, () => book({ pages }, locking('item/text/a.xhtml'))],
    [/DRM/, () => book({ pages }, { ...scrambled, 'rights.xml': '<kdrm/>' })],
    [/damaged/, () => book({ pages }, scrambled)],
    [/damaged/, () => book({ pages }, { 'item/book.opf': '<package>' })],
    [/damaged/, () => read(SMALL_BOOK.slice(0, -40), 'a.epub')],
    [/damaged/, () => read('<html>Not found</html>', 'a.epub')],
    [/10,000 tags open/, () => book({ pages: { 'a.xhtml': `${'<div>'.repeat(200_000)}あ` } })],
    [/10,000 tags open/, () => book({ pages }, { 'item/book.opf': '<a>'.repeat(200_000) })],
    [/pictures/, () => book({ pages: { 'a.xhtml': '<img src="1.jpg"/>' } })],
    [/too large/, () => read(SMALL_BOOK, 'a.epub', 151e6)],
    [/too large/, () => read('あ'.repeat(MOST_CHARACTERS + 1))],
    [/kind of file/, () => read('%PDF-1.7', 'a.pdf')],
    [/kind of file/, () => read(zipSync({ 'a.png': new Uint8Array(1) }), 'a.zip')],
    [/no text/, () => read(' \n')],
    [/no Japanese/, () => read('Hello')],
    [/not text/, () => read([0xff, 0xd8, 0xff, 0xe0])],
  ])('refusal %#: %s', async (message, open) => {
    await expect(open()).rejects.toThrow(message);
  });

  test('a changed byte gives the same text or a refusal', async () => {
    const whole = linesIn(await read(SMALL_BOOK, 'a.epub'));
    const change = fc.tuple(fc.nat(SMALL_BOOK.length - 1), fc.integer({ min: 1, max: 255 }));
    const property = fc.asyncProperty(change, async ([at, bits]) => {
      const bytes = SMALL_BOOK.map((byte, place) => (place === at ? byte ^ bits : byte));
      const outcome = await read(bytes, 'a.epub').catch((error) => error);
      if (!(outcome instanceof DocumentError)) expect(linesIn(outcome)).toEqual(whole);
    });
    await fc.assert(property, { seed: 25, numRuns: 150 });
  });
});

test('a chapter of any length is stored and drawn in pieces that lose no text or ruby', () => {
  const piece = fc.constantFrom(
    'あ',
    '。',
    '𠮟',
    markRuby({ text: '東京', reading: 'とうきょう' }),
  );
  const line = fc
    .tuple(fc.array(piece, { minLength: 1 }), fc.constantFrom(1, 40, 4001))
    .map(([pieces, times]) => pieces.join('').repeat(times));
  const property = fc.property(fc.array(line, { minLength: 1, maxLength: 3 }), (lines) => {
    const sections = sectionsOf({ title: '一', lines });
    const drawn = sections.flatMap(({ body }) => blocksOfSection(body)).flatMap((b) => b.segments);
    const given = lines.flatMap(segmentsOf);
    const rubyIn = (segments) => segments.filter(({ reading }) => reading).length;
    expect([plainText(drawn), rubyIn(drawn)]).toEqual([plainText(given), rubyIn(given)]);
    expect(sections.filter(({ characters }) => characters > 2 * LONGEST_SECTION)).toEqual([]);
  });
  fc.assert(property, { seed: 4, numRuns: 20 });
});
