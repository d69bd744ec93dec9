// The order in which the splitter studies its sentences.
/** @import { Piece } from '../../../src/core/split/pieces.js' */
/** @import { Source } from './exercises.js' */
import _ from 'lodash';
import { hashOf, mix } from '../../../src/core/split/features.js';
import { inKana } from './inKana.js';

const ROUNDS = 8;
/** The weakest features are dropped before this round, and the costs of the later ones are averaged. */
const PRUNED_IN = 3;
const VERBS_IN_KANA_OF_TEN = 7;
/** A key sentence stands for its whole kind. */
const KEY_IMPORTANCE = 3;

/** @param {Piece} piece */
const isVerb = ({ word }) => /^v[15k]/.test(word?.entry.pos[0] ?? '');

/**
 * Reads each sentence as it is and in kana, and then weighs what it found several times more. Chance
 * comes from a sentence's own text, so a change to one sentence leaves the order of the others alone.
 * @param {ReturnType<typeof import('./learnCosts.js').costLearner>} learner
 * @param {Source[]} sources @param {number} mostCosts
 */
export function study(learner, sources, mostCosts) {
  /** @param {Source} source @param {number} hash */
  function contestsOf({ make, isEasy }, hash) {
    const exercise = make();
    const { path, contest, isWhole } = learner.read(exercise);
    /** @param {Piece} piece */
    const isRespelt = (piece) =>
      isEasy || (isVerb(piece) && mix(hash, piece.start) % 10 < VERBS_IN_KANA_OF_TEN);
    const respelt = isWhole && isEasy !== undefined && inKana(exercise.passage, path, isRespelt);
    return _.compact([contest, respelt && learner.read(respelt).contest]);
  }

  const lessons = sources.map((source) => ({
    source,
    hash: hashOf(source.text),
    contests: /** @type {ReturnType<typeof contestsOf>} */ ([]),
  }));
  for (let round = 0; round <= ROUNDS; round++) {
    if (round === PRUNED_IN) learner.keepOnly(mostCosts);
    for (const lesson of _.sortBy(lessons, ({ hash }) => mix(hash, round))) {
      const { source, hash } = lesson;
      // Other ways may have come near since, and a key sentence must come out right.
      if (!round || (source.isKey && round >= PRUNED_IN))
        lesson.contests = contestsOf(source, hash);
      for (const contest of lesson.contests)
        learner.weigh(contest, source.isKey ? KEY_IMPORTANCE : 1);
    }
    if (round) learner.endRound(round > PRUNED_IN);
  }
}
