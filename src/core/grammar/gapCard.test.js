import fc from 'fast-check';
import { typedAs } from '../text/typedAnswer.js';
import { judgeGap } from './gapCard.js';
import { segmentsOf } from './point.js';
import { packAnswers, unpackAnswers } from './storedAnswers.js';

function judge(markup, typed, listed) {
  const segments = segmentsOf(markup);
  const gap = { example: { segments }, cue: '', near: [], wrong: [], ...listed };
  return judgeGap(gap, typedAs(typed, segments));
}

test.each([
  ['学生[がくせい]{じゃありません}。', 'じゃありません', 'ではありませんよ', 'right'],
  ['学生[がくせい]{じゃありません}。', 'じゃありません', 'de wa gozaimasen', 'near'],
  ['何[なん]{というのです}か。', 'というのです', '何というんですか', 'right'],
  ['雨[あめ]{でしょう}。', 'でしょう', 'だろうね', 'right'],
  ['雨[あめ]が{ふっています}。', 'ふっています', 'ふってます', 'right'],
  ['行[い]か{なければならない}。', 'なければならない', 'なきゃいけない', 'near'],
  ['意味[いみ]が{わからなかった}。', 'わからなかった', 'わかんなかった', 'right'],
  ['去年[きょねん]{より}、寒[さむ]い。', 'より', 'よりは', 'right'],
  ['雨[あめ]{により}、中止[ちゅうし]だ。', 'により', 'によりは', 'unknown'],
  ['聞[き]いて{いるうちに}、寝[ね]た。', 'いるうちに', 'いるうち', 'right'],
  ['もう{いく}。', 'いく', 'いくな', 'unknown'],
  ['学生[がくせい]{だ}から、', 'だ', 'だよ', 'unknown'],
  ['私[わたし]{の}です。', 'の', 'ん', 'unknown'],
  ['寒[さむ]い{ですから}、帰[かえ]る。', 'ですから', 'だから', 'unknown'],
  ['話[はな]し方[かた]{から}、分[わ]かる。', 'から', 'ので', 'unknown'],
  ['本[ほん]を{よんだ}。', 'よんだ', 'よのだ', 'unknown'],

  // No rule fires inside a word or a fixed pattern.
  ['これは{何[なん]}ですか。', 'なん', 'なの', 'unknown'],
  ['これは{どれ}ですか。', 'なん', 'なの', 'unknown'],
  ['もう{なおしようがない}。', 'なおしようがない', 'なおしょうがない', 'unknown'],
  ['泣[な]いても{しかたがない}。', 'しかたがない', 'しょうがない', 'right'],
  ['気[き]がし{ないではない}。', 'ないではない', 'ないじゃない', 'unknown'],
  ['不便[ふべん]な{ばかりか}、高[たか]い。', 'ばかりか', 'ばっかりか', 'unknown'],
  ['泣[な]か{んばかりに}頼[たの]む。', 'んばかりに', 'んばっかりに', 'unknown'],
  ['遊[あそ]んで{ばかり}いる。', 'ばかり', 'ばっかり', 'right'],
  ['走[はし]る{ことができた}。', 'ことができた', 'ことできた', 'unknown'],
  ['季節[きせつ]{をとわずに}、咲[さ]く。', 'をとわずに', 'をとわないで', 'unknown'],

  // A variant keeps to the sentence's register.
  ['あ、雨[あめ]{だ}。', 'だ', 'である', 'unknown'],
  ['教育[きょういく]は国家[こっか]の基礎[きそ]{だ}。', 'だ', 'である', 'right'],
  ['座[すわ]ってもいい{でしょうか}。', 'でしょうか', 'であろうか', 'unknown'],
  ['食[た]べ{ませんでした}。', 'ませんでした', 'ませんでしたぞ', 'unknown'],
  ['田中[たなか]と{もうします}。', 'もうします', 'もうしますよね', 'unknown'],
  ['これは{いかがでしょう}。', 'いかがでしょう', 'いかがだろう', 'unknown'],
  ['考[かんが]え{なければならぬ}。', 'なければならぬ', 'なきゃならぬ', 'unknown'],
  ['ご連絡[れんらく]した{ところです}。', 'ところです', 'とこです', 'unknown'],

  ['晴[は]れる{かなあ}。', 'かなあ', 'かなぁ', 'right'],
  ['晴[は]れる{かなあ}。', 'かなあ', 'かなー', 'right'],
  ['寒[さむ]い{ですね}。', 'ですね', 'ですねえ', 'right'],
  ['雨[あめ]{かもしれない}。', 'かもしれない', 'かもな', 'right'],
  ['何[なん]{だっけ}。', 'だっけ', 'だっけか', 'right'],
  ['雨[あめ]{だろう}。', 'だろう', 'だろうよ', 'right'],
  ['さあ、{いこう}。', 'いこう', 'いこうよ', 'right'],
  ['来[く]る{ようにと}言[い]われた。', 'ようにと', 'ようにって', 'right'],
  ['冷[さ]め{ないうちに}、どうぞ。', 'ないうちに', 'ないうち', 'right'],
  ['休[やす]む{わけにはいかない}。', 'わけにはいかない', 'わけにはゆかない', 'right'],
  [
    '駅[えき]{をちゅうしんとして}、広[ひろ]がる。',
    'をちゅうしんとして',
    'をちゅうしんとし',
    'right',
  ],
  ['学生[がくせい]{として}、学[まな]ぶ。', 'として', 'とし', 'unknown'],
  ['一丸[いちがん]{となって}、戦[たたか]う。', 'となって', 'となり', 'right'],
  ['本人[ほんにん]{でないことには}、困[こま]る。', 'でないことには', 'ではないことには', 'right'],
  ['水[みず]を{おねがいします}。', 'おねがいします', 'おねがい', 'near'],
  ['{まってください}。', 'まってください', 'まってね', 'near'],
  ['{おっしゃってください}。', 'おっしゃってください', 'おっしゃってくれますか', 'unknown'],
  ['歌[うた]を{うたったり}する。', 'うたったり', 'うたったりとか', 'near'],
  ['寝[ね]た{ほうがいい}です。', 'ほうがいい', 'ほうがよろしい', 'near'],
  ['{いこうとおもいます}。', 'いこうとおもいます', 'いこうとおもっています', 'near'],
  ['何[なに]も{いわずに}帰[かえ]った。', 'いわずに', 'いわないで', 'near'],
  ['{いかないで}ください。', 'いかないで', 'いかずに', 'unknown'],
  ['これが愛[あい]{でなくてなんだ}。', 'でなくてなんだ', 'でなくてなのだ', 'unknown'],
  ['合格[ごうかく]できます{よう}。', 'よう', 'ようね', 'unknown'],
  ['今日[きょう]は{さむいです}ね。', 'さむいです', 'さむいですよ', 'right'],
  ['{かけていなければ}、困[こま]る。', 'かけていなければ', 'かけてなければ', 'right'],
])('in %s, which takes %s, %s is %s', (markup, answer, typed, verdict) => {
  expect(judge(markup, typed, { fair: [answer] })).toBe(verdict);
});

test('an explanation may be typed in any of its forms', () => {
  const listed = { fair: ['いく'], near: ['いくのです'] };
  const verdicts = ['いくんですか', 'いくの', 'いくのか', 'いくだの'].map((typed) =>
    judge('明日[あした]{いく}？', typed, listed),
  );
  expect(verdicts).toEqual(['near', 'near', 'near', 'unknown']);
});

test('what the lesson lists keeps its verdict, and passes it on', () => {
  const listed = { fair: ['たべてしまった'], near: ['たべちゃった'], wrong: ['たべてしまったよ'] };
  const verdicts = ['たべちゃった', 'たべちゃったね', 'たべてしまったよ'].map((typed) =>
    judge('{たべてしまった}。', typed, listed),
  );
  expect(verdicts).toEqual(['near', 'near', 'wrong']);
});

test("the cue's stem is not taken for an ending", () => {
  const listed = { cue: '暗[くら]い', fair: ['くらいと'] };
  expect(judge('{くらいと}、見[み]えない。', 'ぐらいと', listed)).toBe('unknown');
});

test('stored answers come back as they were', () => {
  const answer = fc.string({
    unit: fc.constantFrom('いく', 'だ', 'な', 'のです'),
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(answer, { minLength: 1, maxLength: 30, size: 'max' }),
      ([first, ...near]) => {
        const back = unpackAnswers(packAnswers({ fair: [first], near }));
        expect(back.fair).toEqual([first]);
        expect(new Set(back.near)).toEqual(new Set(near));
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
