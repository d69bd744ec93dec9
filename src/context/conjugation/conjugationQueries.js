/** @import { Databases } from '../store/store.js' */
/** @import { Track } from '../../core/lessons/tracks.js' */
import groupBy from 'lodash/groupBy.js';
import { drawDrill, tasksOf } from '../../core/conjugation/drill.js';
import { FORM_POINTS } from '../../core/conjugation/forms.js';
import { classedWord, conjugationClass } from '../../core/conjugation/table.js';
import { mainMeaning } from '../../core/dictionary/entry.js';
import { LEVELS } from '../../core/levels.js';
import { getEntries } from '../../data/content/entries.js';
import { getPointSummaries } from '../../data/content/grammar.js';
import { getTaughtClasses } from '../../data/content/taughtClasses.js';
import { drawDeckWords, getDeckPoints, getMissedForms } from '../../data/learner/conjugation.js';
import { defineQuery } from '../store/defineQuery.js';

const WORDS_DRAWN = 300;
/** Enough for a varied round. More would only slow its start. */
const WORDS_OF_A_CLASS = 4;

/**
 * The forms that a learner has met: those in the deck, and those of the levels below the target.
 * One who has met none gets the easiest level's.
 * @param {Databases} databases @param {Track} target
 */
async function readPointsMet({ content, learner }, target) {
  const [points, inDeck] = await Promise.all([
    getPointSummaries(content, FORM_POINTS),
    getDeckPoints(learner),
  ]);
  const passed = LEVELS.slice(
    0,
    Math.max(
      0,
      LEVELS.findIndex((level) => level === target),
    ),
  );
  const met = points.filter(({ id, level }) => inDeck.includes(id) || passed.includes(level));
  return (met.length ? met : points.filter(({ level }) => level === LEVELS[0])).map(({ id }) => id);
}

/**
 * A round on the forms of the deck's own verbs and adjectives.
 * @param {Databases} databases @param {{ target: Track, point?: string }} drill
 */
export async function readDrill(databases, { target, point }, random = Math.random) {
  const { content, learner } = databases;
  const ids = await drawDeckWords(learner, WORDS_DRAWN);
  const [entries, taught, missed, points] = await Promise.all([
    getEntries(content, ids),
    getTaughtClasses(content, ids),
    getMissedForms(learner),
    point ? [point] : readPointsMet(databases, target),
  ]);
  const words = entries.map((entry) => ({
    ...classedWord(entry, taught.get(entry.id)),
    meaning: mainMeaning(entry),
  }));
  const tasks = Object.values(groupBy(words, conjugationClass))
    .flatMap((ofClass) => ofClass.slice(0, WORDS_OF_A_CLASS))
    .flatMap((word) => tasksOf(word, new Set(points)));
  return drawDrill(tasks, missed, random);
}

/** It names no topic, since its own answers must not draw it again. */
export const useDrill = defineQuery('conjugationDrill', readDrill);
