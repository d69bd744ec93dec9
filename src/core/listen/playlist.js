import {
  exampleOf,
  faceOf,
  meaningOf,
  segmentsOfFace,
  spokenOfCard,
} from '../review/cardContent.js';

/**
 * One thing to hear and say.
 * @typedef {object} Line
 * @property {number} item The place of its item in the list.
 * @property {import('../dictionary/entry.js').Segment[]} segments
 * @property {string} english
 * @property {string} spoken
 */

const PAUSE = { leastMs: 1500, share: 1.3 };

/** A learner needs a little longer to say a line than the voice did. @param {number} spokenMs */
export const pauseAfter = (spokenMs) => Math.max(PAUSE.leastMs, PAUSE.share * spokenMs);

/** @param {import('../dictionary/entry.js').Example} example */
const lineOf = ({ segments, translation, spoken }) => ({ segments, english: translation, spoken });

/** @param {import('../review/cardContent.js').Shown} shown @returns {Omit<Line, 'item'>[]} */
function linesOf(shown) {
  const { subject } = shown;
  if (subject?.kind === 'grammar') {
    return subject.point.sentences.slice(0, 2).map(({ example }) => lineOf(example));
  }
  // A kanji has no one sound, so the words of its readings stand for it.
  if (subject?.kind === 'kanji') {
    return [...subject.kanji.kun, ...subject.kanji.on]
      .flatMap(({ word }) => word ?? [])
      .slice(0, 2)
      .map((word) => ({
        segments: segmentsOfFace(word),
        english: word.meaning,
        spoken: word.reading,
      }));
  }
  const example = exampleOf(shown);
  return [
    {
      segments: segmentsOfFace(subject?.kind === 'phrase' ? subject : faceOf(shown)),
      english: meaningOf(shown),
      spoken: spokenOfCard(shown),
    },
    ...(example ? [lineOf(example)] : []),
  ];
}

/** Each item, and then its sentence. @param {import('../review/cardContent.js').Shown[]} items @returns {Line[]} */
export const playlistOf = (items) =>
  items
    .map(linesOf)
    .filter((lines) => lines.length > 0)
    .flatMap((lines, item) => lines.map((line) => ({ ...line, item })));
