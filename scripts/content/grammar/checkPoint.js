/** @import { CoursePoint, CourseSentence } from './readGrammar.js' */
/** @typedef {(text: string, reading: string) => boolean} ReadingJudge */
/** @typedef {{ isAllowed: ReadingJudge, findStyles: import('./lastWord.js').FindStyles }} Judges */
import _ from 'lodash';
import { gapOf } from '../../../src/core/grammar/point.js';
import { toHiragana } from '../../../src/core/text/kana.js';
import { hasKanji, kanaText, parseMarkup, plainText } from '../../../src/core/text/markup.js';
import { unvoiced } from '../checks/course/allowedReadings.js';
import { sentenceFaults } from '../checks/course/checkSentence.js';
import { fairAnswers } from './fairAnswers.js';

const MOST = { meaning: 40, explanation: 80, difference: 35, attaches: 8, confused: 3 };
const FEWEST_SENTENCES = 4;
const WRONG_OPTIONS = 3;
const LONGEST_SENTENCE = { N5: 45, N4: 45, N3: 45, N2: 60, N1: 60 };
/** As far as an ending is followed after a kanji, to find the word that it spells. */
const LONGEST_ENDING = 8;

/** @param {string} place @param {(string | false)[]} faults */
export const at = (place, faults) => faults.flatMap((fault) => (fault ? `${place}: ${fault}` : []));

/** @param {string} text */
const wordCount = (text) => text.split(' ').length;

/** @param {string} markup */
const saidAs = (markup) => toHiragana(kanaText(parseMarkup(markup).flat()));

/**
 * Checks furigana where no spaces part the words: each must begin some word that JMdict allows.
 * @param {string} markup @param {ReadingJudge} isAllowed @param {string} vouchedFor Checked markup.
 */
function looseFuriganaFaults(markup, isAllowed, vouchedFor = '') {
  return parseMarkup(markup).flatMap((word) =>
    word.map(({ text, reading }, index) => {
      if (!reading || vouchedFor.includes(`${text}[${reading}]`)) return false;
      const rest = word.slice(index + 1).flatMap((s) => (s.reading ? s : [...s.text].map(kana)));
      const isRead = _.range(Math.min(rest.length, LONGEST_ENDING) + 1).some((length) => {
        const ending = rest.slice(0, length);
        return [reading, unvoiced(reading)].some((sound) =>
          isAllowed(text + plainText(ending), sound + kanaText(ending)),
        );
      });
      return !isRead && `JMdict does not read ${text} as ${reading} in ${plainText(word)}`;
    }),
  );
}

/** @param {string} text */
const kana = (text) => ({ text });

/** @param {CourseSentence} row @param {CoursePoint} point @param {Judges} judges */
function gapFaults(row, { level, pattern }, { isAllowed, findStyles }) {
  const { sentence, words, cue, also, near, wrong } = row;
  const { fair } = fairAnswers(row, findStyles);
  const right = [toHiragana(kanaText(gapOf(words))), ...also.map(toHiragana)];
  const options = wrong.map(saidAs);
  return [
    ...sentenceFaults(words, isAllowed, LONGEST_SENTENCE[level]),
    ...looseFuriganaFaults(cue, isAllowed),
    ...wrong.flatMap((option) => looseFuriganaFaults(option, isAllowed, sentence + cue + pattern)),
    ...[...also, ...near].map(
      (answer) => (hasKanji(answer) || /[ -~]/.test(answer)) && `${answer} must be unspaced kana`,
    ),
    ...near.map((answer) => right.includes(toHiragana(answer)) && `${answer} is right and near`),
    (wrong.length !== WRONG_OPTIONS || _.uniq(options).length !== WRONG_OPTIONS) &&
      `it needs ${WRONG_OPTIONS} different wrong options`,
    wrong.some((option) => /[{}]/.test(option)) && 'a wrong option has braces',
    ...options.map(
      (option) =>
        [...fair, ...near.map(toHiragana)].includes(option) &&
        `the wrong option ${option} is also a fair answer`,
    ),
  ];
}

/**
 * Where a point breaks the format's limits or disagrees with JMdict.
 * @param {CoursePoint} point @param {Judges} judges
 */
export function pointFaults(point, judges) {
  const { isAllowed } = judges;
  const { pattern, meaning, attaches, explanation, confused, sentences } = point;
  return [
    ...at(point.place, [
      /[ ~～]/.test(pattern) && 'the pattern has a space, or a tilde other than 〜',
      meaning.length > MOST.meaning && `the meaning has over ${MOST.meaning} characters`,
      !_.inRange(attaches.length, 1, MOST.attaches + 1) &&
        `it needs 1 to ${MOST.attaches} "attaches" rows`,
      wordCount(explanation) > MOST.explanation &&
        `the explanation has ${wordCount(explanation)} words, and may have ${MOST.explanation}`,
      !_.inRange(confused.length, 1, MOST.confused + 1) &&
        `it needs 1 to ${MOST.confused} "confused" rows`,
      _.uniqBy(confused, 'id').length < confused.length && 'it names a confused point twice',
      sentences.length < FEWEST_SENTENCES && `it needs ${FEWEST_SENTENCES} sentences`,
      ...[...point.spellings, ..._.map(point.signs, 'text')].map(
        (text) => /[[\]〜～]/.test(text) && `${text} takes no furigana and no 〜`,
      ),
      ...[pattern, ...attaches, explanation].flatMap((text) =>
        looseFuriganaFaults(text, isAllowed, _.map(sentences, 'sentence').join()),
      ),
    ]),
    ...confused.flatMap(({ id, difference, place }) =>
      at(place, [
        id === point.id && 'a point is not confused with itself',
        (!difference || wordCount(difference) > MOST.difference) &&
          `the difference needs 1 to ${MOST.difference} words`,
        ...looseFuriganaFaults(difference, isAllowed),
      ]),
    ),
    ...sentences.flatMap((row) => at(row.place, gapFaults(row, point, judges))),
  ];
}
