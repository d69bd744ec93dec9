import { findKana } from '../../core/kana/kana.js';
import { kanaKeys } from '../../core/kana/kanaChart.js';
import { shortMeaning } from '../../core/kanji/kanji.js';
import { getKanjiAfter, getKanjiSummaries } from '../../data/content/kanji.js';
import { getStrokes } from '../../data/content/strokes.js';
import { findWritten } from '../../data/learner/writing.js';

/** @import { Databases } from '../store/store.js' */

/**
 * The strokes of each character of a text, or null unless all have them.
 * @param {Databases} databases @param {string} text
 */
export async function readStrokes({ content }, text) {
  const found = await getStrokes(content, [...text]);
  const characters = [...text].map((character) => found[character]);
  return characters.every((strokes) => strokes !== undefined) ? characters : null;
}

/**
 * What Writing practice needs of a kana or a kanji.
 * @param {Databases} databases @param {string} target
 */
export async function readExercise(databases, target) {
  const { content, learner } = databases;
  const kana = findKana(target);
  const chart = kana && kanaKeys(kana.script);
  const [characters, [kanji], written, next] = await Promise.all([
    readStrokes(databases, target),
    getKanjiSummaries(content, [target]),
    findWritten(learner, [target]),
    chart ? (chart[chart.indexOf(target) + 1] ?? null) : getKanjiAfter(content, target),
  ]);
  const cue = kana?.label ?? (kanji && shortMeaning(kanji));
  return {
    target,
    kana,
    /** What stands for it when it is written from memory. */
    cue,
    characters: cue ? characters : null,
    isFirstTime: written.length === 0,
    next,
  };
}

/** @typedef {Awaited<ReturnType<typeof readExercise>>} Exercise */
