import sortBy from 'lodash/sortBy.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { abilityIn, chanceOfKnowing, FALL } from './ability.js';
import { middleOf, PLACED_KINDS } from './ladder.js';

/**
 * @import { Random } from '../tests/question.js'
 * @import { PlacementAnswer } from './ability.js'
 * @import { Ladders, PlacedKind } from './ladder.js'
 *
 * Where one kind of lesson starts.
 * @typedef {object} Start
 * @property {PlacedKind} kind
 * @property {import('../levels.js').Level} track
 * @property {string | null} lessonId The first that is not skipped. Null where the whole level is.
 * @property {number} knownItems An estimate, over the whole course.
 */

/** About five minutes, since a word or a kanji takes five seconds and a sentence twelve. */
const QUESTIONS = { word: 18, kanji: 14, grammar: 12 };
export const MOST_QUESTIONS = sum(Object.values(QUESTIONS));

/** A part ends early once its answers put the learner before the first lesson. */
const FEWEST_QUESTIONS = 5;
const BEGINNER = -0.3;

/** The test opens on an easy word, and climbs no faster than this, in levels a question. */
const CLIMB = 0.8;
/** A question a little below the learner's ability tells most, since a guess blurs a harder one. */
const EASIER_BY = 0.15;
const SCATTER = 0.2;

/** A lesson is skipped where four of its items in five are likely to be known. */
const SKIPPED_BELOW_ABILITY = FALL * Math.log(4);

/** @param {PlacementAnswer[]} answers @param {PlacedKind} kind */
function isPartOver(answers, kind) {
  const asked = answers.filter((answer) => answer.kind === kind).length;
  const hasMovedOn =
    PLACED_KINDS.indexOf(answers.at(-1)?.kind ?? kind) > PLACED_KINDS.indexOf(kind);
  if (hasMovedOn || asked >= QUESTIONS[kind]) return true;
  return asked >= FEWEST_QUESTIONS && abilityIn(answers, kind) < BEGINNER;
}

/**
 * The lessons to take the next question from, the most telling first. Each is asked only once, so
 * that one unfamiliar topic cannot decide the result.
 * @param {Ladders} ladders @param {PlacementAnswer[]} answers @param {Random} random
 * @returns Null once the test is over.
 */
export function nextProbe(ladders, answers, random) {
  const kind = PLACED_KINDS.find((one) => !isPartOver(answers, one));
  if (!kind) return null;
  const place =
    Math.min(abilityIn(answers, kind) - EASIER_BY, CLIMB * (answers.length + 0.5)) +
    SCATTER * (random() - 0.5);
  const asked = new Set(answers.map(({ lessonId }) => lessonId));
  const fresh = ladders[kind].filter(({ id }) => !asked.has(id));
  return { kind, rungs: sortBy(fresh, (rung) => Math.abs(middleOf(rung) - place)) };
}

/** Parts that ended early count in full. @param {PlacementAnswer[]} answers @param {PlacedKind} kind The one being asked. */
export const questionsBehind = (answers, kind) =>
  sumBy(PLACED_KINDS.slice(0, PLACED_KINDS.indexOf(kind)), (one) => QUESTIONS[one]) +
  answers.filter((answer) => answer.kind === kind).length;

/** @param {Ladders} ladders @param {PlacementAnswer[]} answers @returns {Start[]} */
export const startsOf = (ladders, answers) =>
  PLACED_KINDS.map((kind) => {
    const ability = abilityIn(answers, kind);
    const first = ladders[kind].find((rung) => middleOf(rung) > ability - SKIPPED_BELOW_ABILITY);
    const hasShownAny = answers.some((one) => one.kind === kind && one.outcome === 'right');
    const known = sumBy(
      ladders[kind],
      (rung) => rung.items.length * chanceOfKnowing(ability, middleOf(rung)),
    );
    return {
      kind,
      track: /** @type {Start['track']} */ (first?.track ?? 'N1'),
      lessonId: first?.id ?? null,
      knownItems: hasShownAny ? Math.round(known) : 0,
    };
  });
