/** @import { LoadedContent } from '../loadContent.js' */
/** @import { BuildEntry } from '../mergeEntries.js' */
/** @import { Morpheme } from '../sources/readOpenJtalk.js' */
import { encodeNameList, nameListKey } from '../../../src/core/split/names.js';
import { packWeights, WEIGHTS_KEY, WEIGHTS_VERSION_KEY } from '../../../src/core/split/weights.js';
import { toHiragana } from '../../../src/core/text/kana.js';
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
import { costLearner } from './learnCosts.js';
import { sharedPieceFinder } from './splitterOf.js';
import { splittingSentences } from './splittingSentences.js';
import { startingCosts } from './startingCosts.js';
import { study } from './study.js';
import { examSources, textSources } from './textSources.js';

/** Each takes about 3 bytes to download. */
const MOST_COSTS = { full: 100_000, starter: 20_500 };
const LONGEST_SPOKEN = 3;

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

/**
 * Short words in kana that only speech uses have late ranks, at which the splitter would not look.
 * @param {BuildEntry[]} entries @param {Set<number | null>} labelled The entries that our sentences name.
 */
const spokenEntries = (entries, labelled) =>
  entries.filter(
    ({ id, reading, senses: [{ pos, tags }] }) =>
      labelled.has(id) ||
      (reading.length <= LONGEST_SPOKEN &&
        (pos.includes('pn') || pos.includes('int')) &&
        !tags.includes('arch')),
  );

/** The names, and the costs that the splitter learns. @type {import('../writers/writeTable.js').Writer} */
export function writeSplitter(db, content) {
  const insert = db.prepare('INSERT INTO posting VALUES (?, ?)');
  const { names, starting } = readNamesAndCosts(content);
  for (const [key, alike] of Map.groupBy(names, ({ text }) => nameListKey(text))) {
    insert.run(key, encodeNameList(alike));
  }

  const ours = ourSentences(content);
  const written = splittingSentences(content, names);
  const labelled = new Set(written.flatMap(({ known }) => known.flatMap(({ ids }) => ids)));
  const spoken = new Set(
    spokenEntries(content.entries, labelled).map(({ id }) => Number(content.freqRanks.get(id))),
  );
  const learner = costLearner(starting, sharedPieceFinder(db, spoken));
  const sources = [
    ...ourSources(ours),
    ...writtenSources(written),
    ...textSources(content),
    ...examSources(content),
    ...compoundSources(content.entries),
    ...exampleSources(content, misreadSpellings(ours)),
  ];
  study(learner, sources, MOST_COSTS[content.kind]);
  const packed = packWeights(learner.result(), spoken);
  insert.run(WEIGHTS_KEY, packed);
  insert.run(WEIGHTS_VERSION_KEY, fingerprint([], [packed]));
}
