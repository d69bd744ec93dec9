/** @import { FindStyles, Styles } from './lastWord.js' */
/** @import { CourseSentence } from './readGrammar.js' */
import _ from 'lodash';
import { around, gapOf, segmentsOf } from '../../../src/core/grammar/point.js';
import { isPolite, registerOf } from '../../../src/core/grammar/register.js';
import { toHiragana } from '../../../src/core/text/kana.js';
import { kanaText, plainText } from '../../../src/core/text/markup.js';
import { defers, isRequest } from './deference.js';

/** @typedef {{ written: string, kana: string }} Answer */

/** What may follow a plain or a polite ending alike, up to the end of its clause. */
const JOINT = 'から|が|けど|けれど|けれども|ので';
const PARTICLE = `(?:よね|よ|ね|か|${JOINT})`;
const ENDS_THE_CLAUSE = new RegExp(`^(?:(?:よね|よ|ね|か)?[。？！」]|(?:${PARTICLE}|し)[、。]|$)`);
const ENDS_THE_SENTENCE = /^(?:よね|よ|ね|か)?(?:[。？！」]|$)/;
const LAST_PARTICLE = new RegExp(`${PARTICLE}$`);
const LAST_JOINT = new RegExp(`(?:${JOINT})$`);
const EXPLAINS = /[うくぐすつぬぶむるただいな][のん](?:だ|だった|(?:では|じゃ)な(?:い|かった))$/;
/** のだから means "as you know", so のです is no mere variant before a reason. */
const REASON = /^(?:から|ので|し)/;
/** What is passed on or only guessed is not the speaker's own explanation. */
const REPORTED = /(?:とか|かも|って|[のん]だそう)だ$/;
/** After a whole predicate, じゃない seeks assent and denies nothing. It is polite only with か. */
const TAG = /(?:[うくぐすつぶむるただいな]ん|いい|ない|[っし]た|る)じゃない$/;
/** Without だ, these are other patterns. */
const NEEDS_DA = /(?:(?<!も)の|ん|こと)だ$/;

/** An answer with the kanji of the cue, since よんだ could be 呼んだ too. @param {string} kana @param {string} cue */
function spelledLike(kana, cue) {
  const [first] = cue ? segmentsOf(cue) : [];
  const sound = first ? toHiragana(kanaText([first])) : '';
  return sound && kana.startsWith(sound) ? plainText([first]) + kana.slice(sound.length) : kana;
}

/** Plain だ is left out before か, becomes な before ので, and may be left out at a sentence's end. @param {Styles} styles @param {string} next */
function spellingsBefore({ wordClass, row, spellings }, next) {
  if (row === 'Volitional' && !ENDS_THE_SENTENCE.test(next)) return [];
  if (wordClass !== 'cop' || row !== 'Present') return spellings;
  const [plain, polite] = spellings;
  const stem = plain.slice(0, -1);
  const mayBeBare = ENDS_THE_SENTENCE.test(next) && !NEEDS_DA.test(plain);
  if (next.startsWith('ので')) return [`${stem}な`, polite];
  return _.compact([!/^か(?!ら)/.test(next) && plain, polite, mayBeBare && stem]);
}

/** The clause with のです. The app makes んだ and the rest from that. @param {Styles} styles @param {string} next */
function explained({ wordClass, row, spellings: [plain] }, next) {
  // A だ that opens its sentence is part of a word such as だから.
  if (row === 'Volitional' || REASON.test(next) || /(?:^|[。「])だ$/.test(plain)) return [];
  if (REPORTED.test(plain) || plain.endsWith('である')) return [];
  // ものか is one particle, which scoffs.
  if (/も[のん]だ$/.test(plain) && next.startsWith('か')) return [];
  if (EXPLAINS.test(plain) && !(wordClass.startsWith('v') && row === 'Past')) return [];
  return [`${wordClass === 'cop' ? plain.replace(/だ$/, 'な') : plain}のです`];
}

/**
 * An answer that ends a clause, in the other styles and as an explanation: 行く and 行くのです for 行きます.
 * @param {Answer} answer @param {CourseSentence} sentence @param {FindStyles} findStyles
 */
function restyled({ written, kana }, { words, cue }, findStyles) {
  const { before, after } = around(words.flat());
  // A です after the gap is part of its last word.
  const desu = plainText(after).match(/^です/)?.[0] ?? '';
  const rest = plainText(after).slice(desu.length);
  const particle = desu ? '' : (kana.match(LAST_PARTICLE)?.[0] ?? '');
  const endsClause = ENDS_THE_CLAUSE.test(rest) || (rest.startsWith('、') && LAST_JOINT.test(kana));
  const bare = (/** @type {string} */ text) => text.slice(0, text.length - particle.length) + desu;
  if (!endsClause || !bare(kana)) return { twins: [], explaining: [] };

  const lead = toHiragana(kanaText(before));
  const gap = gapOf(words);
  const bareKana = bare(kana);
  const clause = plainText(before) + bare(spelledLike(written, cue));
  const styles = findStyles({
    kana: lead + bareKana,
    gapAt: lead.length,
    opensWord: words.some(([first]) => first === gap[0]),
    written: clause,
    nearby: _.compact([
      plainText(before) + plainText(gap).replace(LAST_PARTICLE, '') + desu,
      plainText(segmentsOf(cue)),
    ]),
  });
  const next = particle + rest;
  const isQuestion = /^(?:か(?!ら)|？)/.test(next);
  if (!styles || (TAG.test(clause) && !isQuestion)) return { twins: [], explaining: [] };

  const isHumble = registerOf(words.flat()) === 'humble';
  const isPlain = styles.spellings[0] === lead + bareKana;
  const staysPolite = !isPlain && defers(styles, { clause, kana: bareKana, isQuestion, isHumble });
  // A clause is not politer than the one that ends its sentence.
  const staysPlain = isPlain && /^[^。？！]*、./.test(next) && !isPolite(next);
  const fits = (/** @type {string} */ twin) =>
    isPolite(`${twin.slice(-6)}。`) ? !staysPlain : !staysPolite;
  // Only here is it known that a final う is a volitional's.
  const isUrging = isPlain && styles.row === 'Volitional' && /^[。！」]/.test(next);
  const urging = isUrging ? [`${kana}ぜ`, `${kana}か`] : [];
  const explains = !staysPolite && !(isQuestion && isRequest(styles));
  /** @param {string[]} clauses */
  const inGap = (clauses) =>
    clauses
      .filter((one) => one.startsWith(lead) && one.endsWith(desu))
      .map((one) => one.slice(lead.length, one.length - desu.length))
      .flatMap((ending) => (ending ? ending + particle : []));
  return {
    twins: [...inGap(spellingsBefore(styles, next).filter(fits)), ...urging],
    explaining: explains ? inGap(explained(styles, next)) : [],
  };
}

/**
 * What a card accepts for its gap, and what it calls near, in hiragana. What the lesson lists comes
 * before what is derived. The app adds the variants that need no word class, as a learner types.
 * @param {CourseSentence} sentence @param {FindStyles} findStyles
 */
export function fairAnswers(sentence, findStyles) {
  const gap = gapOf(sentence.words);
  /** @param {string[]} answers @returns {Answer[]} */
  const listed = (answers) => answers.map((written) => ({ written, kana: toHiragana(written) }));
  const right = [
    { written: plainText(gap), kana: toHiragana(kanaText(gap)) },
    ...listed(sentence.also),
  ];
  const near = listed(sentence.near);
  const restyle = (/** @type {Answer} */ answer) => restyled(answer, sentence, findStyles);

  const own = right.map(restyle);
  const twins = _.flatMap(own, 'twins');
  // To copy the cue is not to make the form that the card asks for.
  const cue = toHiragana(kanaText(segmentsOf(sentence.cue)));
  const fair = _.union(_.map(right, 'kana'), _.difference(twins, _.map(near, 'kana'), [cue]));
  // A style of the answer is not restyled again: in kana, 寝る could be taken for 練る.
  const others = near.filter(({ kana }) => !twins.includes(kana)).map(restyle);
  const derived = [...own, ...others].flatMap((one) => [...one.twins, ...one.explaining]);
  return { fair, near: _.difference(_.union(_.map(near, 'kana'), derived), fair) };
}
