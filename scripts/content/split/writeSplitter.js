/** @import { Piece } from '../../../src/core/split/pieces.js' */
/** @import { LoadedContent } from '../loadContent.js' */
/** @import { Morpheme } from '../sources/readOpenJtalk.js' */
/** @import { Source } from './exercises.js' */
import _ from 'lodash';
import { encodeNameList, nameListKey } from '../../../src/core/split/names.js';
import { packWeights, WEIGHTS_KEY, WEIGHTS_VERSION_KEY } from '../../../src/core/split/weights.js';
import { toHiragana } from '../../../src/core/text/kana.js';
import { seededRandom } from '../../chance/seededRandom.js';
import { fingerprint } from '../fingerprint.js';
import { chooseNames, nameKindOf } from './chooseNames.js';
import { compoundSources } from './compounds.js';
import {
  exampleSources,
  misreadSpellings,
  ourSentences,
  ourSources,
  writtenSources,
} from './exercises.js';
import { inKana } from './inKana.js';
import { costLearner } from './learnCosts.js';
import { pieceFinder } from './splitterOf.js';
import { startingCosts } from './startingCosts.js';

/** Each takes about 3 bytes to download. */
const MOST_COSTS = { full: 100_000, starter: 22_000 };
/** A share of the first round. */
const AVERAGE_FROM = 0.85;
const ROUNDS = 4;

/** @param {LoadedContent} content */
function readNamesAndCosts({ openJtalk, entries, wordCounts }) {
  /** @type {Morpheme[]} */
  const named = [];
  /** @type {Map<string, number>} */
  const trained = new Map();
  for (const morpheme of openJtalk().morphemes()) {
    const { spelling, base, reading, cost, isTrained, classes } = morpheme;
    if (!isTrained) break;
    if (nameKindOf(morpheme)) named.push(morpheme);
    if (spelling !== base || classes.includes('固有名詞')) continue;
    const key = toHiragana(`${spelling} ${reading}`);
    trained.set(key, Math.min(cost, trained.get(key) ?? Infinity));
  }
  return {
    names: chooseNames(named, wordCounts, entries),
    starting: startingCosts(entries, trained),
  };
}

/** @param {Piece} piece */
const isVerb = ({ word }) => /^v[15k]/.test(word?.entry.pos[0] ?? '');

/**
 * Studies each sentence as it is and in kana, and then again those that went wrong or were written for this.
 * @param {ReturnType<typeof costLearner>} learner @param {Source[]} sources
 */
function study(learner, sources) {
  const random = seededRandom(1);
  let left = sources;
  for (let round = 0; round < ROUNDS; round++) {
    left = _.sortBy(left, () => random()).filter(({ make, isEasy, isWritten }, at) => {
      if (!round && at === Math.floor(sources.length * AVERAGE_FROM)) learner.startAverage();
      const exercise = make();
      const { path, wasRight, isWhole } = learner.study(exercise);
      const respelt =
        isWhole &&
        isEasy !== undefined &&
        inKana(exercise.passage, path, (piece) => isEasy || (isVerb(piece) && random() < 0.7));
      return (respelt && !learner.study(respelt).wasRight) || !wasRight || isWritten;
    });
  }
}

/** The names, and the costs that the splitter learns. @type {import('../writers/writeTable.js').Writer} */
export function writeSplitter(db, content) {
  const insert = db.prepare('INSERT INTO posting VALUES (?, ?)');
  const { names, starting } = readNamesAndCosts(content);
  for (const [key, alike] of Map.groupBy(names, ({ text }) => nameListKey(text))) {
    insert.run(key, encodeNameList(alike));
  }

  const ours = ourSentences(content);
  const learner = costLearner(starting, pieceFinder(db));
  study(learner, [
    ...ourSources(ours),
    ...writtenSources(content, names),
    ...compoundSources(content.entries),
    ...exampleSources(content, misreadSpellings(ours)),
  ]);
  const packed = packWeights(learner.result(MOST_COSTS[content.kind]));
  insert.run(WEIGHTS_KEY, packed);
  insert.run(WEIGHTS_VERSION_KEY, fingerprint([], [packed]));
}
