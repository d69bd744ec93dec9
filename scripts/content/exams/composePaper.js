/** @import { ExamSegment } from '../../../src/core/exams/examText.js' */
/** @import { Line, QuestionSet, TextLine } from '../../../src/core/exams/paper.js' */
/** @import { Track } from '../../../src/core/lessons/tracks.js' */
/** @import { LoadedContent } from '../loadContent.js' */
/** @import { PaperKey, Row, WrittenSet } from './readExams.js' */
import _ from 'lodash';
import { examMarkup } from '../../../src/core/exams/examText.js';
import { isHeard } from '../../../src/core/exams/questionTypes.js';
import { TRACKS } from '../../../src/core/lessons/tracks.js';
import { LEVELS } from '../../../src/core/levels.js';
import { shuffled } from '../../../src/core/tests/question.js';
import { kanjiIn } from '../../../src/core/text/japanese.js';
import { seededRandom } from '../../chance/seededRandom.js';
import { faultAt } from '../course/readTable.js';
import { kanjiLevels } from '../kanji/kanjiLevels.js';
import { readPicture } from '../writers/writePictures.js';
import { composeQuestion } from './composeQuestion.js';
import { furiganaMaker } from './furigana.js';
import { linkFinder } from './links.js';

/** @type {Track[]} */
const ALL_FURIGANA = ['N5', 'N4', 'JFT'];
const NUMBERED_GAP = /\{(\d+)\}/g;

/** As in the real exam, where a longer talk prints its options only if it has two questions. @param {WrittenSet} set */
const speaksOptions = ({ type, asks }) =>
  ['gist', 'utterance', 'response'].includes(type) || (type === 'combine' && asks.length === 1);

/**
 * Hands out the places of the right answers, each as often as another.
 * @param {WrittenSet[]} sets @param {() => number} random
 */
function placeDealer(sets, random) {
  const counts = _.countBy(_.flatMap(sets, 'asks'), 'options.length');
  const decks = _.mapValues(counts, (count, places) =>
    shuffled(
      _.times(count, (index) => index % Number(places)),
      random,
    ),
  );
  return (/** @type {number} */ places) => Number(decks[places].pop());
}

/**
 * Turns a written paper into the one that is sat.
 * @param {Pick<LoadedContent, 'course' | 'grammar' | 'tokenize'>} content
 * @param {(segments: ExamSegment[]) => string | null} [speak] Null hands the voice the text as it is.
 * @returns {(key: PaperKey, sets: WrittenSet[]) => QuestionSet[]}
 */
export function paperComposer({ course, grammar, tokenize }, speak = () => null) {
  const addFurigana = furiganaMaker(course, tokenize);
  const findLinks = linkFinder({ course, grammar });
  const levelOf = kanjiLevels({ course });

  /** @param {Track} track @param {ExamSegment} segment */
  const needsHelp = (track, { text }) =>
    ALL_FURIGANA.includes(track) ||
    kanjiIn(text).some((kanji) => {
      const level = levelOf.get(kanji);
      return !level || LEVELS.indexOf(level) > TRACKS.indexOf(track);
    });

  /** @param {import('../../../src/core/item.js').Item} word @param {string} place */
  function pictureOf({ key }, place) {
    const code = course.pictures.get(Number(key));
    if (!code) throw faultAt(place, 'the linked word has no picture.');
    return readPicture(code);
  }

  /** A voice would pause at each of the spaces that part a beginner's phrases. @param {ExamSegment[]} segments */
  function spoken(segments) {
    const joined = segments.map((one) => ({ ...one, text: one.text.replaceAll(' ', '') }));
    return speak(joined) ?? _.map(joined, 'text').join('');
  }

  return ({ track, paper }, sets) => {
    const random = seededRandom(10 * TRACKS.indexOf(track) + paper);
    const dealPlace = placeDealer(sets, random);
    /** @type {Record<string, number>} */
    const asked = {};
    /** @type {typeof addFurigana} */
    const read = (markup, context) =>
      addFurigana(markup.replace(NUMBERED_GAP, '{（$1）}'), context).map((segment) =>
        segment.reading && !needsHelp(track, segment) ? { ...segment, isBare: true } : segment,
      );

    return sets.map((set) => {
      const { type, scene } = set;
      /** @param {ExamSegment[]} segments @param {string} english @returns {Line} */
      const lineOf = (segments, english) => ({
        markup: examMarkup(segments),
        english,
        ...(isHeard(type) && { spoken: spoken(segments) }),
      });
      /** @param {Row} row */
      const readLine = ({ japanese, english }) => lineOf(read(japanese), english);

      const questions = set.asks.map((ask) => {
        const { prompt, solution, options: written } = composeQuestion(type, ask, read);
        const answer = dealPlace(written.length);
        const options = shuffled(written.slice(1), random).toSpliced(answer, 0, written[0]);
        const links = findLinks(ask);
        asked[type] = (asked[type] ?? 0) + 1;
        return {
          id: `${type}-${asked[type]}`,
          prompt: lineOf(prompt, ask.english),
          ...(solution && { solution: examMarkup(solution) }),
          options: options.map(examMarkup),
          ...(speaksOptions(set) && { spokenOptions: options.map(spoken) }),
          answer,
          why: ask.why,
          links,
          ...(type === 'picture' && { picture: pictureOf(links[0], ask.place) }),
        };
      });
      return {
        type,
        ...((scene?.japanese || scene?.english) && { scene: readLine(scene) }),
        lines: set.lines.map((row) => ({
          role: /** @type {TextLine['role']} */ (row.row),
          ...readLine(row),
        })),
        questions,
      };
    });
  };
}
