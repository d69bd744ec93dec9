/** @import { LoadedContent } from '../loadContent.js' */
/** @import { JmdictEntry } from '../sources/readJmdict.js' */
/** @import { PaperKey } from './readExams.js' */
import _ from 'lodash';
import { withoutMarkup } from '../../../src/core/exams/examText.js';
import { QUESTION_TYPES } from '../../../src/core/exams/questionTypes.js';
import { courseGrader } from '../checks/course/gradeWords.js';
import { ContentError } from '../ContentError.js';
import { furiganaChecker } from './checkFurigana.js';
import { checkPaper } from './checkPaper.js';
import { paperComposer } from './composePaper.js';
import { linkFinder } from './links.js';
import { ALL_PAPERS, paperName, readExam } from './readExams.js';

/** What reading a file refuses is one more fault, so that one run lists them all. @param {() => unknown} read */
function refusalOf(read) {
  try {
    read();
    return [];
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    return [error.message];
  }
}

/** What no other question of the level may repeat. @param {import('./readExams.js').WrittenSet} set */
function itemsOf({ type, place, scene, lines, asks: [ask] }) {
  const text = withoutMarkup(_.map(lines.length ? lines : [scene ?? ask], 'japanese').join(''));
  const tested = QUESTION_TYPES[type].skill === 'vocabulary' && `${type} of ${ask.link}`;
  const wording = type !== 'formation' && tested;
  return _.compact([text && `${text} ${ask.options.toSorted()}`, wording]).map((item) => ({
    item,
    place,
  }));
}

/**
 * Checks the named papers. content/exams/README.md lists what is held.
 * @param {PaperKey[]} keys
 * @param {Pick<LoadedContent, 'contentDir' | 'course' | 'grammar' | 'tokenize'>} content
 * @param {JmdictEntry[]} entries @param {import('../split/splitterOf.js').Split} split
 */
export function checkExams(keys, content, entries, split) {
  const { contentDir, course, tokenize } = content;
  const compose = paperComposer(content);
  const findLinks = linkFinder(content);
  const furiganaFaults = furiganaChecker(entries, tokenize);
  const grade = courseGrader(course, entries, tokenize);
  const read = _.memoize((/** @type {PaperKey} */ key) => readExam(contentDir, key), paperName);

  /** @param {PaperKey} key */
  function repeats(key) {
    const others = _.filter(ALL_PAPERS, { track: key.track }).filter(
      (other) => !refusalOf(() => read(other)).length,
    );
    const places = _.groupBy(others.flatMap(read).flatMap(itemsOf), 'item');
    return _.flatMap(read(key), itemsOf)
      .filter(({ item, place }) => places[item][0].place !== place)
      .map(({ item, place }) => `${place}: repeats ${places[item][0].place}`);
  }

  return keys.map((key) => {
    const name = paperName(key);
    const unread = refusalOf(() => read(key));
    const refusals = unread.length
      ? unread
      : read(key).flatMap((set) => [
          ...set.asks.flatMap((ask) => refusalOf(() => findLinks(ask))),
          ...refusalOf(() => compose(key, [set])),
        ]);
    if (refusals.length) return { figures: name, faults: _.uniq(refusals), hardWords: [] };

    const sets = compose(key, read(key));
    const { figures, faults, hardWords } = checkPaper(key, read(key), sets, { grade, split });
    const misread = sets.flatMap((set, at) =>
      _.uniq(furiganaFaults(set)).map((fault) => `${read(key)[at].place}: ${fault}`),
    );
    return {
      figures: `${name}: ${figures}`,
      faults: [...faults, ...misread, ...repeats(key)],
      hardWords,
    };
  });
}
