import fc from 'fast-check';
import { parseMarkup, plainText } from '../text/markup.js';
import { blocksOf } from './blocks.js';
import { addFurigana, hideFurigana, spokenText } from './furigana.js';
import { lookupsOf, sentenceAround } from './lookups.js';
import { paragraphsText, plainParagraphs, rubyParagraphs } from './paragraphs.js';
import { LONGEST_SENTENCE, sentencesOf } from './sentences.js';

const segmentsOf = (markup) => parseMarkup(markup).flat();
const shown = (segments) =>
  segments.map(({ text, reading }) => (reading ? `${text}(${reading})` : text)).join('');

const anySegments = fc.array(
  fc.oneof(
    fc.constantFrom({ text: '東京', reading: 'とうきょう' }, { text: '6本', reading: 'ろっぽん' }),
    fc
      .constantFrom(
        '駅',
        'です',
        '。',
        '、',
        '「',
        '」',
        '[あ]',
        '{',
        '}',
        ' ',
        '𠮟',
        'あ'.repeat(150),
      )
      .map((text) => ({ text })),
  ),
  { minLength: 1, maxLength: 30 },
);

test.each([
  ['<ruby>漢字<rt>かんじ</rt></ruby>です', '漢字(かんじ)です'],
  ['<ruby>漢<rt>かん</rt>字<rt>じ</rt></ruby>', '漢(かん)字(じ)'],
  ['お<RUBY><rb>茶</rb><rp>(</rp><rt>ちゃ<rp>)</rp></RUBY>を', 'お茶(ちゃ)を'],
  ['<ruby>\n  雨\n  <rt> あめ </rt>\n</ruby>です', '雨(あめ)です'],
  ['<ruby>雨<rt></rt></ruby><ruby><rt>ゆき</rt></ruby><ruby>風', '雨風'],
  ['<p>一</p>\r\n<p>　二<br>三</p>', '一|二|三'],
  ['<script>a("<b>")</script><style>p{}</style><!-- x --><a href="x">雨</a>', '雨'],
  ['1 &lt; 2 &amp; 3 < 4 &#x96E8;', '1 < 2 & 3 < 4 雨'],
])('%j is read as %s', (html, expected) => {
  expect(rubyParagraphs(html).map(shown).join('|')).toBe(expected);
});

test('plain text keeps its tags, and loses what cannot be stored or drawn', () => {
  expect(paragraphsText(plainParagraphs('\uFEFF<b>か\u3099\0</b>\r\n\r\n　𠮟\uD800る'))).toBe(
    '<b>が</b>\n𠮟る',
  );
});

test.each([
  ['雨です。行きますか？はい！', ['雨です。', '行きますか？', 'はい！']],
  ['「行こう。」と言った。ところが雨だ', ['「行こう。」と言った。', 'ところが雨だ']],
  ['「はい。」「いいえ。」', ['「はい。」', '「いいえ。」']],
  ['３．５倍だ。3時に会う。', ['３．５倍だ。', '3時に会う。']],
])('the sentences of %s', (text, expected) => {
  expect(sentencesOf(text).map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});

test('blocks are short, and lose no text or furigana', () => {
  const property = fc.property(anySegments, (segments) => {
    const blocks = blocksOf(segments);
    expect(blocks.map((block) => shown(block.segments)).join('')).toBe(shown(segments));
    for (const block of blocks) {
      expect(plainText(block.segments).length).toBeLessThan(2 * LONGEST_SENTENCE);
      expect(plainText(block.segments).isWellFormed()).toBe(true);
    }
  });
  fc.assert(property, { seed: 12 });
});

test('only a word with a sure reading gets furigana', () => {
  const words = [
    { start: 0, end: 1, reading: null },
    { start: 1, end: 2, reading: 'を' },
    { start: 2, end: 6, reading: 'とりけす' },
  ];
  expect(shown(addFurigana('方を取り消す。', words))).toBe('方を取(と)り消(け)す。');
});

test('furigana over two words stay until both are learnt', () => {
  const segments = segmentsOf('東京駅[とうきょうえき] で 待[ま]つ');
  const [city, station, wait] = [
    [0, 2],
    [2, 3],
    [4, 6],
  ].map(([start, end]) => ({ start, end }));
  expect(shown(hideFurigana(segments, [station, wait]))).toBe('東京駅(とうきょうえき)で待つ');
  expect(shown(hideFurigana(segments, [city, station]))).toBe('東京駅で待(ま)つ');
});

test('the voice gets kana where the kanji might be read another way', () => {
  const given = segmentsOf('あの 方[かた] は 橋[はし] の 端[はじ] に いる');
  const unaided = segmentsOf('あの 方[ほう] は 橋[はし] の 端 に いる');
  expect(spokenText(given, unaided)).toBe('あのかたは橋のハジにいる');
});

test('a name can be tapped, and punctuation cannot', () => {
  const lookups = lookupsOf('「ユキ」は ABC。', [{ start: 4, end: 5, candidates: [{ id: 1 }] }]);
  expect(lookups.map(({ start, end, candidates }) => [start, end, candidates.length])).toEqual([
    [1, 3, 0],
    [4, 5, 1],
  ]);
});

test('a card gets the one sentence, with its word marked', () => {
  const segments = segmentsOf('雨[あめ] です。 傘[かさ] を 買[か]いました。 高[たか]い。');
  const kept = segmentsOf(sentenceAround(segments, { start: 6, end: 11 }));
  expect(shown(kept)).toBe('傘(かさ)を買(か)いました。');
  expect(plainText(kept.filter(({ marked }) => marked))).toBe('買いました');
});

test('no text is taken for markup in a card’s sentence', () => {
  const property = fc.property(anySegments, fc.nat(), (segments, place) => {
    const text = plainText(segments);
    const start = place % text.length;
    const kept = segmentsOf(sentenceAround(segments, { start, end: start + 1 }));
    expect(text.normalize('NFKC')).toContain(plainText(kept).normalize('NFKC'));
    expect(kept.some(({ marked }) => marked)).toBe(true);
    for (const segment of kept.filter(({ reading }) => reading))
      expect(shown([segment])).toBe('東京(とうきょう)');
  });
  fc.assert(property, { seed: 12 });
});
