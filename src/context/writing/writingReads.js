import { kanaKeys } from '../../core/kana/kanaChart.js';
import { shortMeaning } from '../../core/kanji/kanji.js';
import { getKana } from '../../data/content/kana.js';
import { getKanjiAfter, getKanjiSummaries } from '../../data/content/kanji.js';
import { getModel, getStrokes } from '../../data/content/strokes.js';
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
export async function readExercise({ content, learner }, target) {
  const kana = (await getKana(content, [target])).at(0) ?? null;
  const chart = kana && kanaKeys(kana.script);
  const [models, [kanji], written, next] = await Promise.all([
    Promise.all([...target].map((character) => getModel(content, character))),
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
    characters: cue && models.every((model) => model !== null) ? models : null,
    isFirstTime: written.length === 0,
    next,
  };
}

/** @typedef {Awaited<ReturnType<typeof readExercise>>} Exercise */
