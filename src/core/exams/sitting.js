import sumBy from 'lodash/sumBy.js';
import { BLUEPRINTS, isListening, minutesOf, typesIn } from './blueprints.js';
import { withoutMarkup } from './examText.js';
import { questionsIn } from './paper.js';

/**
 * @import { Track } from '../lessons/tracks.js'
 * @import { Section } from './blueprints.js'
 * @import { ExamQuestion, PlacedQuestion, QuestionSet } from './paper.js'
 *
 * @typedef {{ position: number, usedMs: number, finishedAt: number | null, isLeftOut: boolean }} SectionState
 *
 * An option is kept by its text, which outlasts a change in the order of the options.
 * @typedef {{ chosen: string | null, isRight: boolean, isFlagged: boolean, plays: number }} Mark
 *
 * @typedef {object} Exam One sitting of a paper.
 * @property {number} id
 * @property {Track} track
 * @property {number} paper
 * @property {number | null} finishedAt
 * @property {Record<string, SectionState | undefined>} sections Those that were begun, by id.
 * @property {Record<string, Mark | undefined>} marks By the id of the question.
 */

export const MINUTE_MS = 60_000;

/** @type {SectionState} */
const NOT_BEGUN = { position: 0, usedMs: 0, finishedAt: null, isLeftOut: false };

/** @param {Pick<Exam, 'track' | 'sections'>} exam */
export const sectionsOf = ({ track, sections }) =>
  BLUEPRINTS[track].sections.map((section) => ({
    ...section,
    ...(sections[section.id] ?? NOT_BEGUN),
  }));

/** @typedef {Section & SectionState} SatSection */

/** @param {Pick<Exam, 'track' | 'sections'>} exam */
export const openSections = (exam) =>
  sectionsOf(exam).filter(({ finishedAt }) => finishedAt === null);

/** How long a section may take in all. @param {Pick<Exam, 'track' | 'sections'>} exam @param {Section} section */
export function allowedMs(exam, { id, minutes }) {
  if (!BLUEPRINTS[exam.track].hasOneClock) return minutes * MINUTE_MS;
  const others = sectionsOf(exam).filter((other) => other.id !== id);
  const spent = sumBy(others, (other) =>
    other.isLeftOut ? other.minutes * MINUTE_MS : other.usedMs,
  );
  return Math.max(0, minutesOf(exam.track) * MINUTE_MS - spent);
}

/** @param {QuestionSet[]} sets A paper. @param {Section} section */
export const questionsOf = (sets, section) =>
  questionsIn(sets.filter(({ type }) => typesIn(section).includes(type)));

/** Every question that was put to the learner. @param {QuestionSet[]} sets @param {Exam} exam */
export const questionsSat = (sets, exam) =>
  sectionsOf(exam).flatMap((section) => (section.isLeftOut ? [] : questionsOf(sets, section)));

/** A recording that is over cannot be returned to. @param {Section} section @param {PlacedQuestion[]} questions @param {number} position */
export const canGoBack = (section, questions, position) =>
  position > 0 &&
  (!isListening(section) || questions[position - 1].set === questions[position].set);

/** @param {ExamQuestion} question @param {Mark} [mark] @returns {number | null} */
export function chosenPlace({ options }, mark) {
  const place = options.findIndex((option) => withoutMarkup(option) === mark?.chosen);
  return place < 0 ? null : place;
}

/** Such as 19:05. @param {number} ms */
export function clockText(ms) {
  const seconds = Math.ceil(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
