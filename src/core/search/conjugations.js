/**
 * A word of class `base` swaps `from` for `to` at its end, and is then of class `becomes`.
 * Classes are JMdict's (v5k, adj-i), or a form that takes endings of its own (te, masu).
 * @typedef {object} Rule
 * @property {string} name Empty for a step that is no form in itself, such as 書く to 書か.
 * @property {string} base
 * @property {string} from
 * @property {string} to
 * @property {string} becomes
 */

/** The class of a form that takes no further ending. */
const FINAL = 'final';

/** 書か, which ない follows. It is never typed alone. */
export const NAI_STEM = 'nai stem';

/** 書き, which ます follows. */
export const MASU_STEM = 'masu stem';

/**
 * How one class of verbs conjugates. A space separates alternatives.
 * @typedef {Record<'ending' | 'nai' | 'masu' | 'te' | 'ba' | 'volitional' | 'imperative'
 *   | 'potential' | 'passive' | 'causative', string>} Verb
 */

/**
 * @param {string} row The five kana that the ending moves through: かきくけこ for 書く.
 * @param {string} te
 * @returns {Verb}
 */
const godan = ([a, i, u, e, o], te) => ({
  ending: u,
  nai: a,
  masu: i,
  te,
  ba: e,
  volitional: `${o}う`,
  imperative: e,
  potential: `${e}る`,
  passive: `${a}れる`,
  causative: `${a}せる ${a}す`,
});

/** @type {Verb} */
const ICHIDAN = {
  ending: 'る',
  nai: '',
  masu: '',
  te: 'て',
  ba: 'れ',
  volitional: 'よう',
  imperative: 'ろ よ',
  potential: 'れる',
  passive: 'られる',
  causative: 'させる さす',
};

/** @param {string} ko @param {string} ki @param {string} ku @returns {Verb} */
const kuru = (ko, ki, ku) => ({
  ending: `${ku}る`,
  nai: ko,
  masu: ki,
  te: `${ki}て`,
  ba: `${ku}れ`,
  volitional: `${ko}よう`,
  imperative: `${ko}い`,
  potential: `${ko}れる`,
  passive: `${ko}られる`,
  causative: `${ko}させる ${ko}さす`,
});

/** @type {Verb} */
const SURU = {
  ending: 'する',
  nai: 'し',
  masu: 'し',
  te: 'して',
  ba: 'すれ',
  volitional: 'しよう',
  imperative: 'しろ せよ',
  potential: 'できる 出来る',
  passive: 'される',
  causative: 'させる さす',
};

/** @type {[string, Verb][]} */
const VERBS = [
  ['v1', ICHIDAN],
  ['v1-s', { ...ICHIDAN, imperative: '' }], // くれる, くれ
  ['v5u', godan('わいうえお', 'って')],
  ['v5u-s', godan('わいうえお', 'うて')], // 問う, 問うて
  ['v5k', godan('かきくけこ', 'いて')],
  ['v5k-s', godan('かきくけこ', 'って')], // 行く, 行って
  ['v5g', godan('がぎぐげご', 'いで')],
  ['v5s', godan('さしすせそ', 'して')],
  ['v5t', godan('たちつてと', 'って')],
  ['v5n', godan('なにぬねの', 'んで')],
  ['v5b', godan('ばびぶべぼ', 'んで')],
  ['v5m', godan('まみむめも', 'んで')],
  ['v5r', godan('らりるれろ', 'って')],
  ['v5r-i', godan('らりるれろ', 'って')], // ある, whose negative is among the endings below
  ['v5aru', { ...godan('らりるれろ', 'って'), masu: 'い り', imperative: 'い' }], // なさる
  ['vk', kuru('こ', 'き', 'く')],
  ['vk', kuru('来', '来', '来')],
  ['vs-i', SURU],
  // 愛する, 愛さない, 愛せる
  [
    'vs-s',
    {
      ...SURU,
      nai: 'さ し',
      volitional: 'そう しよう',
      imperative: 'せ しろ せよ',
      potential: 'せる',
    },
  ],
  // 信ずる, 信じない
  [
    'vz',
    {
      ending: 'ずる',
      nai: 'じ ぜ',
      masu: 'じ',
      te: 'じて',
      ba: 'ずれ',
      volitional: 'じよう',
      imperative: 'じろ ぜよ',
      potential: 'じれる',
      passive: 'じられる ぜられる',
      causative: 'じさせる',
    },
  ],
];

/**
 * A row of the table: the form's name, its endings, and the class that it then conjugates as.
 * @typedef {[name: string, endings: string, becomes?: string]} Row
 */

/** @param {string} base @param {string} from @param {Row[]} rows @returns {Rule[]} */
const rules = (base, from, rows) =>
  rows.flatMap(([name, endings, becomes = FINAL]) =>
    endings.split(' ').map((to) => ({ name, base, from, to, becomes })),
  );

/** @param {[string, Verb]} verb */
function verbRules([base, verb]) {
  const { ending, causative } = verb;
  const [longCausative, shortCausative] = causative.split(' ');
  return rules(base, ending, [
    ['', verb.nai, NAI_STEM],
    ['', verb.masu, MASU_STEM],
    ['te form', verb.te, 'te'],
    ['past', verb.te.replace(/て$/, 'た').replace(/で$/, 'だ'), 'ta'],
    ['conditional', `${verb.ba}ば`],
    ['volitional', verb.volitional, 'plain'],
    ['imperative', verb.imperative],
    ['negative imperative', `${ending}な`],
    ['potential', verb.potential, 'v1'],
    // 食べられる is both, where 書く has 書ける and 書かれる.
    [
      verb.passive.endsWith('られる') && !base.startsWith('v5')
        ? 'potential or passive'
        : 'passive',
      verb.passive,
      'v1',
    ],
    ['causative', longCausative, 'v1'],
    ['causative', shortCausative ?? longCausative, shortCausative ? 'v5s' : 'v1'],
    ['', ending, 'plain'],
  ]);
}

/** What follows the stem of an adjective: 高 of 高い, よ of いい. @type {Row[]} */
const ADJECTIVE_ENDINGS = [
  ['negative', 'くない くはない', 'adj-i'],
  ['polite negative', 'くありません くはありません', 'masen'],
  ['past', 'かった', 'ta'],
  ['te form', 'くて くって', 'adjective te'],
  ['adverb', 'く'],
  ['conditional', 'ければ けりゃ'],
  ['volitional', 'かろう'],
  ['"become"', 'くなる', 'v5r'],
  ['"make"', 'くする', 'vs-i'],
  ['noun form', 'さ'],
  ['"seems"', 'そう さそう', 'adj-na'],
  ['"too much"', 'すぎる 過ぎる', 'v1'],
  ['"shows signs"', 'がる', 'v5r'],
];

/** The copula, after a noun or a na-adjective. @type {Row[]} */
const COPULA_ENDINGS = [
  ['plain', 'だ'],
  ['polite', 'です', 'polite'],
  ['past', 'だった', 'ta'],
  ['polite past', 'でした', 'polite'],
  ['negative', 'じゃない ではない でない', 'adj-i'],
  ['polite negative', 'じゃありません ではありません', 'masen'],
  ['conditional', 'なら ならば であれば でしたら'],
  ['"probably"', 'だろう でしょう'],
];

const MUST = 'ならない いけない';

/** The whole table. It is built on demand, to keep it out of the app's start. */
export const conjugationRules = () => [
  ...VERBS.flatMap(verbRules),
  ...rules('vs', '', [['', 'する をする', 'vs-i']]), // 勉強, 勉強する
  ...rules('vs-i', 'する', [['negative', 'せず せずに せぬ']]),
  ...['ある', '有る', '在る'].flatMap((aru) =>
    rules('v5r-i', aru, [['negative', 'ない 無い', 'adj-i']]),
  ),

  ...rules(NAI_STEM, '', [
    ['negative', 'ない', 'adj-i'],
    ['negative', 'ず ずに ぬ ん'],
    ['negative te form', 'ないで', 'te'],
    ['"must"', 'なきゃ なくちゃ ないと ねば'],
    ...['なければ', 'なくては', 'なきゃ', 'なくちゃ', 'ないと'].map(
      (unless) => /** @type {Row} */ (['"must"', MUST.replace(/\S+/g, `${unless}$&`), 'must']),
    ),
  ]),
  ...rules('must', 'ない', [['', 'ない', 'adj-i']]),
  ...rules('must', 'らない', [['polite', 'りません', 'masen']]),
  ...rules('must', 'けない', [['polite', 'けません', 'masen']]),
  ...rules('v5r', 'る', [['negative', 'んない', 'adj-i']]), // 分かんない

  ...rules(MASU_STEM, '', [
    ['polite', 'ます', 'masu'],
    ['desire', 'たい', 'adj-i'],
    ['polite imperative', 'なさい'],
    ['"while"', 'ながら つつ'],
    ['"seems"', 'そう', 'adj-na'],
    ['"too much"', 'すぎる 過ぎる', 'v1'],
    ['"easy to"', 'やすい', 'adj-i'],
    ['"hard to"', 'にくい づらい', 'adj-i'],
  ]),
  ...rules('masu', 'ます', [
    ['', 'ます', 'polite'],
    ['past', 'ました', 'polite'],
    ['negative', 'ません', 'masen'],
    ['te form', 'まして'],
    ['conditional', 'ましたら'],
    ['volitional', 'ましょう ましょ', 'polite'],
    ['imperative', 'ませ'],
  ]),
  ...rules('masen', 'ん', [
    ['', 'ん', 'polite'],
    ['past', 'んでした', 'polite'],
  ]),
  ...rules('polite', '', [['question', 'か']]),

  ...rules('te', '', [
    ['progressive', 'いる る', 'v1'],
    ['progressive', 'おる', 'v5r'],
    ['resulting state', 'ある', 'v5r-i'],
    ['"in advance"', 'おく', 'v5k'],
    ['completion', 'しまう', 'v5u'],
    ['"try"', 'みる', 'v1'],
    ['"go on"', 'いく 行く く', 'v5k-s'],
    ['"come to"', 'くる 来る', 'vk'],
    ['request', 'ください 下さい'],
    ['favour', 'あげる', 'v1'],
    ['favour', 'くれる', 'v1-s'],
    ['favour', 'もらう', 'v5u'],
    ['favour', 'いただく', 'v5k'],
    ['"want someone to"', 'ほしい 欲しい', 'adj-i'],
    ['"after"', 'から'],
    ['"even if"', 'も'],
    ['permission', 'もいい いい', 'adj-ix'],
    ['"must not"', 'はいけない はならない', 'must'],
  ]),
  ...[
    ['て', 'ちゃ', 'と'],
    ['で', 'じゃ', 'ど'],
  ].flatMap(([te, cha, to]) =>
    rules('te', te, [
      ['completion', `${cha}う ${te === 'て' ? 'ち' : 'じ'}まう`, 'v5u'], // 食べちゃう
      ['"in advance"', `${to}く`, 'v5k'], // 買っとく
      ['"must not"', `${cha}いけない`, 'must'],
      ['"must not"', `${cha}だめ`],
    ]),
  ),
  ...rules('adjective te', '', [
    ['"even if"', 'も'],
    ['permission', 'もいい', 'adj-ix'],
  ]),
  ...rules('ta', '', [
    ['', '', 'plain'],
    ['polite', 'です', 'polite'],
    ['conditional', 'ら'],
    ['listing', 'り'],
    ['listing', 'りする', 'vs-i'],
  ]),
  ...rules('plain', '', [
    ['explanatory', 'んだ のだ'],
    ['polite explanatory', 'んです のです', 'polite'],
    ['"probably"', 'だろう でしょう'],
    ['conditional', 'なら'],
  ]),

  ...rules('adj-i', 'い', [
    ...ADJECTIVE_ENDINGS,
    ['polite', 'いです', 'polite'],
    ['', 'い', 'plain'],
  ]),
  // いい takes its endings from its older form, よい.
  ...rules('adj-ix', 'いい', [['', 'よい 良い', 'adj-i']]),
  ...rules('adj-ix', 'い', [['', 'い', 'adj-i']]),
  ...rules('adj-na', '', [
    ...COPULA_ENDINGS,
    ['before a noun', 'な'],
    ['adverb', 'に'],
    ['te form', 'で'],
    ['"become"', 'になる', 'v5r'],
    ['"seems"', 'そう', 'adj-na'],
    ['"too much"', 'すぎる 過ぎる', 'v1'],
  ]),
  ...rules('n', '', COPULA_ENDINGS),
  ...rules('cop', 'だ', COPULA_ENDINGS.slice(1)),
];

/** The JMdict classes that the table conjugates. */
export const VERB_CLASSES = [...new Set(VERBS.map(([wordClass]) => wordClass)), 'vs'];
export const WORD_CLASSES = [...VERB_CLASSES, 'adj-i', 'adj-ix', 'adj-na', 'n', 'cop'];
