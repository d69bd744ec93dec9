import { contractions } from './contractions.js';

/**
 * A word of class `base` swaps `from` for `to` at its end, and is then of class `becomes`.
 * Classes are JMdict's (v5k, adj-i), or a form that takes endings of its own (te, masu).
 * @typedef {object} ConjugationRule
 * @property {string} name Empty for a step that is no form in itself, such as 書く to 書か.
 * @property {string} base
 * @property {string} from
 * @property {string} to
 * @property {string} becomes
 * @property {boolean} [isWhole] Whether `from` must be the whole word.
 * @property {boolean} [isContracted]
 */

/** The class of a form that takes no further ending. */
const FINAL = 'final';

/** 書か, which ない follows. It is never typed alone. */
export const NAI_STEM = 'nai stem';

/** 書き, which ます follows. */
export const MASU_STEM = 'masu stem';

/**
 * How one class of verbs conjugates. A space separates alternatives.
 * @typedef {'ending' | 'nai' | 'masu' | 'te' | 'ba' | 'volitional' | 'imperative'} Part
 * @typedef {'potential' | 'passive' | 'potentialOrPassive' | 'causative' | 'shortCausative'} Voice
 * @typedef {Record<Part, string> & Partial<Record<Voice, string>>} Verb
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
  causative: `${a}せる`,
  shortCausative: `${a}す`,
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
  potentialOrPassive: 'られる',
  causative: 'させる',
  shortCausative: 'さす',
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
  potentialOrPassive: `${ko}られる`,
  causative: `${ko}させる`,
  shortCausative: `${ko}さす`,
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
  passive: 'される',
  causative: 'させる',
  shortCausative: 'さす',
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
      potentialOrPassive: 'じられる ぜられる',
      causative: 'じさせる',
    },
  ],
];

/**
 * A row of the table: the form's name, its endings, and the class that it then conjugates as.
 * @typedef {[name: string, endings: string | undefined, becomes?: string]} Row
 */

/** @param {string} base @param {string} from @param {Row[]} rows @returns {ConjugationRule[]} */
function rules(base, from, rows) {
  /** @type {ConjugationRule[]} */
  const all = [];
  rows.forEach(({ 0: name, 1: endings, 2: becomes = FINAL }) =>
    endings?.split(' ').forEach((to) => all.push({ name, base, from, to, becomes })),
  );
  return all;
}

/** @param {[string, Verb]} verb */
const verbRules = ([base, verb]) =>
  rules(base, verb.ending, [
    ['te form', verb.te, 'te'],
    ['past', verb.te.replace(/て$/, 'た').replace(/で$/, 'だ'), 'ta'],
    ['conditional', `${verb.ba}ば`],
    ['volitional', verb.volitional],
    ['imperative', verb.imperative],
    ['negative imperative', `${verb.ending}な`],
    ['potential', verb.potential, 'v1'],
    ['passive', verb.passive, 'v1'],
    ['passive/potential', verb.potentialOrPassive, 'v1'],
    ['causative', verb.causative, 'v1'],
    ['causative', verb.shortCausative, 'v5s'],
    // Last, so that ください is named an imperative and not a stem.
    ['', verb.ending, 'plain'],
    ['', verb.nai, NAI_STEM],
    ['', verb.masu, MASU_STEM],
  ]);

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

/** What ends 行かなければ… and 行っては…. @param {string} name @returns {Row[]} */
const obligation = (name) => [
  [name, 'ならない いけない', 'adj-i'],
  [`${name} polite`, 'なりません いけません', 'masen'],
  [name, 'だめ'],
];

/** The whole table. It is built on demand, to keep it out of the app's start. @returns {ConjugationRule[]} */
export const conjugationRules = () => [
  ...VERBS.flatMap(verbRules),
  // 勉強, 勉強する, 勉強できる
  ...rules('vs', '', [
    ['', 'する をする', 'vs-i'],
    ['potential', 'できる 出来る', 'v1'],
  ]),
  ...rules('vs-i', 'する', [
    ['negative', 'せず せずに せぬ'],
    ['"should"', 'すべき', 'adj-na'],
  ]),
  // 私にできる is no form of にする.
  ...rules('vs-i', 'する', [['potential', 'できる', 'v1']]).map((rule) => ({
    ...rule,
    isWhole: true,
  })),
  ...['ある', '有る', '在る'].flatMap((aru) =>
    rules('v5r-i', aru, [['negative', 'ない 無い', 'adj-i']]),
  ),

  ...rules(NAI_STEM, '', [
    ['negative', 'ない', 'adj-i'],
    ['negative', 'ず ずに ぬ ん へん'],
    ['negative past', 'んかった へんかった', 'ta'],
    ['negative te form', 'ないで', 'te'],
    ['"must"', 'なきゃ なくちゃ ないと なくては ねば'],
    ['', 'なければ なくては なきゃ なくちゃ ないと', 'unless'],
  ]),
  ...rules('unless', '', obligation('"must"')),
  ...rules('if one does', '', obligation('"must not"')),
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
    ['progressive negative', 'ない', 'adj-i'], // 食べてない is seldom a form of 食べてある.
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
    ['te form with は', 'は'],
    ['', 'は', 'if one does'],
  ]),
  ...[
    ['て', 'ちゃ', 'ち', 'と'],
    ['で', 'じゃ', 'じ', 'ど'],
  ].flatMap(([te, cha, chi, to]) =>
    rules('te', te, [
      ['completion', `${cha}う ${chi}まう`, 'v5u'], // 食べちゃう
      ['"in advance"', `${to}く`, 'v5k'], // 買っとく
      ['', cha, 'if one does'], // 食べちゃだめ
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
  ...['ない', '無い'].flatMap((nai) =>
    rules('adj-i', nai, [['polite', 'ありません ございません', 'masen']]),
  ), // 問題ありません
  // いい takes its endings from its older form, よい.
  ...rules('adj-ix', 'いい', [['', 'よい 良い', 'adj-i']]),
  ...rules('adj-ix', 'よい', [['', 'よい', 'adj-i']]),
  ...rules('adj-ix', '良い', [['', '良い', 'adj-i']]),
  ...rules('adj-ix', 'いい', [
    ['polite', 'いいです', 'polite'],
    ['', 'いい', 'plain'],
  ]),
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
  // Last, so that a standard form is found and made first.
  ...contractions()
    .flatMap(([bases, from, ...row]) =>
      bases.split(' ').flatMap((base) => rules(base, from, [row])),
    )
    .map((rule) => ({ ...rule, isContracted: true })),
];

export const VERB_CLASSES = [...new Set(VERBS.map(([wordClass]) => wordClass))];

/** The JMdict classes that the table conjugates. */
export const WORD_CLASSES = [...VERB_CLASSES, 'vs', 'adj-i', 'adj-ix', 'adj-na', 'n', 'cop'];
