/** @import { Conjugable, Step } from './conjugate.js' */
import { MASU_STEM, NAI_STEM, VERB_CLASSES } from '../search/conjugations.js';
import { conjugate } from './conjugate.js';

/**
 * One cell of a word's table.
 * @typedef {object} Form
 * @property {string} row Such as "Past negative".
 * @property {'plain' | 'polite' | null} style Null where the row has one form for both.
 * @property {string} point The grammar point that teaches it.
 * @property {Step[][]} paths The first is shown, and all are right.
 * @property {boolean} [needsDoer] Only what someone can do on purpose has it.
 */

/** @typedef {[point: string, ...paths: Step[][]]} Cell */

/** @param {string} row @param {Cell} plain @param {Cell} [polite] @returns {Form[]} */
const row = (row, [point, ...paths], polite) =>
  polite
    ? [
        { row, style: 'plain', point, paths },
        { row, style: 'polite', point: polite[0], paths: polite.slice(1) },
      ].map((form) => /** @type {Form} */ (form))
    : [{ row, style: null, point, paths }];

const MASU = [{ becomes: MASU_STEM }, 'polite'];
const TARA = ['past', 'conditional'];

/** A form that is an ichidan verb itself. @param {string} name @param {string} point @param {Step[][]} paths */
const newVerb = (name, point, ...paths) =>
  row(name, [point, ...paths], [point, ...paths.map((path) => [...path, ...MASU])]);

/** @param {Conjugable} word @returns {Step[]} */
function naiForm({ text, wordClass }) {
  if (wordClass === 'v5r-i') return [{ name: 'negative', to: 'ない' }];
  // 愛さない, but 達しない and 関しない.
  const keepsShi = wordClass === 'vs-s' && /[っん]する$/.test(text);
  return [{ becomes: NAI_STEM, ...(keepsShi && { to: 'し' }) }, 'negative'];
}

/** @param {Conjugable} word @returns {Form[]} */
function verbForms(word) {
  const nai = naiForm(word);
  const isGodan = word.wordClass.startsWith('v5');
  const shortCausative = { name: 'causative', becomes: 'v5s' };
  /** 書かされる is as usual as 書かせられる, but nobody says 話さされる. */
  const shortened = isGodan && word.wordClass !== 'v5s' ? [[shortCausative, 'passive']] : [];
  const withDoer = [
    ...row(
      'Want to',
      ['tai', [{ becomes: MASU_STEM }, 'desire']],
      ['tai', [{ becomes: MASU_STEM }, 'desire', 'polite']],
    ),
    ...row('Volitional', ['volitional-form', ['volitional']], ['mashou', [...MASU, 'volitional']]),
    ...newVerb('Potential', 'potential-form', ['passive/potential'], ['potential']),
    ...newVerb('Passive', 'passive-form', ['passive/potential'], ['passive']),
    ...newVerb('Causative', 'causative-form', ['causative'], [shortCausative]),
    ...newVerb(
      'Causative passive',
      'causative-passive',
      ['causative', 'passive/potential'],
      ...shortened,
    ),
    ...row('Prohibition', ['na-prohibition', ['negative imperative']]),
  ];
  return [
    ...row('Present', ['dictionary-form', [{ becomes: 'plain' }]], ['masu', MASU]),
    ...row('Negative', ['nai-form', nai], ['masen', [...MASU, 'negative'], [...nai, 'polite']]),
    ...row('Past', ['ta-form', ['past']], ['mashita', [...MASU, 'past']]),
    ...row(
      'Past negative',
      ['nakatta', [...nai, 'past']],
      ['masen-deshita', [...MASU, 'negative', 'past'], [...nai, 'past', 'polite']],
    ),
    ...row('Te form', ['te-form', ['te form']]),
    ...newVerb(
      'Ongoing',
      'te-iru',
      ['te form', 'progressive'],
      ['te form', { name: 'progressive', to: 'る' }],
    ),
    ...row('Ba conditional', ['ba-form', ['conditional']]),
    ...row('Tara conditional', ['tara', TARA]),
    ...[...withDoer, ...row('Imperative', ['imperative-form', ['imperative']])].map((form) => ({
      ...form,
      needsDoer: true,
    })),
  ];
}

/**
 * @param {'i-adjective' | 'na-adjective'} kind @param {Step[]} present
 * @param {Step[]} politePast @param {(path: Step[]) => Step[][]} spellings
 */
function adjectiveForms(kind, present, politePast, spellings) {
  const [group, negative, past, pastNegative] = ['s', '-negative', '-past', '-past-negative'].map(
    (ending) => kind + ending,
  );
  return [
    ...row('Present', [group, present], [group, ['polite']]),
    ...row(
      'Negative',
      [negative, ...spellings(['negative'])],
      [negative, ...spellings(['negative', 'polite']), ...spellings(['polite negative'])],
    ),
    ...row('Past', [past, ['past']], [past, politePast]),
    ...row(
      'Past negative',
      [pastNegative, ...spellings(['negative', 'past'])],
      [
        pastNegative,
        ...spellings(['negative', 'past', 'polite']),
        ...spellings(['polite negative', 'past']),
      ],
    ),
    ...row('Te form', [`${kind}-te`, ['te form']]),
    ...row('Adverb', [`${kind}-adverb`, ['adverb']]),
    ...row('Tara conditional', ['tara', TARA]),
  ];
}

const I_ADJECTIVE = [
  ...adjectiveForms('i-adjective', [], ['past', 'polite'], (path) => [path]),
  ...row('Ba conditional', ['ba-form', ['conditional']]),
];

/** A path that begins with じゃ, and the same with では. @param {Step[]} path @returns {Step[][]} */
const withDewa = ([name, ...rest]) => [
  [name, ...rest],
  [{ to: name === 'negative' ? 'ではない' : 'ではありません' }, ...rest],
];

const NA_ADJECTIVE = [
  ...adjectiveForms('na-adjective', ['plain'], ['polite past'], withDewa),
  ...row('Nara conditional', ['nara', ['conditional']]),
  ...row('Before a noun', ['na-adjectives', ['before a noun']]),
];

/** The JMdict classes that have a table. */
export const TABLE_CLASSES = [...VERB_CLASSES, 'vs', 'adj-i', 'adj-ix', 'adj-na'];

/** All that the rules can make of a word, whether or not anyone says it. @param {Conjugable} word In kana. */
export function formsOf(word) {
  if (word.wordClass === 'adj-na') return NA_ADJECTIVE;
  return word.wordClass.startsWith('adj') ? I_ADJECTIVE : verbForms(word);
}

/** The right ways to write a form, the usual one first. @param {Conjugable} word @param {Form} form */
export const spellingsOf = (word, { paths }) => [
  ...new Set(paths.flatMap((path) => conjugate(word, path) ?? [])),
];

/** Such as "Polite past negative". @param {Pick<Form, 'row' | 'style'>} form */
export const formName = ({ row, style }) =>
  style ? `${style === 'plain' ? 'Plain' : 'Polite'} ${row.toLowerCase()}` : row;

/** The points that teach a form, and so can be drilled. */
export const FORM_POINTS = [
  ...new Set(
    [...verbForms({ text: '', wordClass: 'v1' }), ...I_ADJECTIVE, ...NA_ADJECTIVE].map(
      ({ point }) => point,
    ),
  ),
].filter((point) => point !== 'dictionary-form');
