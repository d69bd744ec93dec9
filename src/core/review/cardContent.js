// What a card shows and says, whichever way it is asked.
import intersection from 'lodash/intersection.js';
import { sentenceFor } from '../grammar/gapCard.js';
import { englishTerms, fold } from '../search/fold.js';
import { fitReading } from '../text/fitReading.js';
import { kanjiIn } from '../text/japanese.js';
import { toHiragana } from '../text/kana.js';
import { ownExample } from './card.js';

/**
 * @import { Example, Segment } from '../dictionary/entry.js'
 * @import { Face } from '../item.js'
 * @import { Subject } from '../subject.js'
 * @import { Card } from './card.js'
 *
 * @typedef {{ card: Pick<Card, 'spelling' | 'sense' | 'sentence' | 'translation' | 'reps'> & Face, subject: Subject | null }} Shown
 */

/** @param {Shown} shown */
export const meaningOf = ({ card, subject }) => card.sense ?? (subject ?? card).meaning;

/** The learner's spelling and meaning come first, and the dictionary's where they gave none. @param {Shown} shown @returns {Face} */
export function faceOf(shown) {
  const { card, subject } = shown;
  const { headword, reading } =
    card.spelling === null ? (subject ?? card) : { ...card, headword: card.spelling };
  return { headword, reading, meaning: meaningOf(shown) };
}

/** @param {string} meaning */
const glossesOf = (meaning) =>
  meaning.split(/[;,]/).map((gloss) => englishTerms(fold(gloss)).short);

/**
 * What the course has for a word is of one meaning and one reading. It suits the card unless the
 * learner's meaning has no gloss of that one.
 * @param {Shown} shown
 */
export function courseOf({ card, subject }) {
  if (subject?.kind !== 'word' || (card.spelling !== null && card.reading !== subject.reading))
    return null;
  const agrees =
    card.sense === null ||
    intersection(glossesOf(card.sense), glossesOf(subject.meaning)).length > 0;
  return agrees ? subject.word.course : null;
}

/** The learner's sentence, or else the course's. @param {Shown} shown @returns {Example | null} */
export function exampleOf(shown) {
  const { card, subject } = shown;
  if (subject?.kind === 'grammar') return sentenceFor(subject.point, card.reps).example;
  if (card.sentence !== null) return ownExample(card.sentence, card.translation);
  return courseOf(shown)?.example ?? null;
}

/** A kanji has several readings, so it is heard and cued by its commonest word. @param {import('../kanji/kanji.js').Kanji} kanji */
export const leadWordOf = ({ on, kun }) => {
  const words = [...kun, ...on].flatMap(({ word }) => word ?? []);
  return words.find(({ item }) => item) ?? words.at(0) ?? null;
};

/** What to hand the voice for an item itself; empty where it has no one sound. @param {Subject} subject */
export function spokenOf(subject) {
  switch (subject.kind) {
    case 'word':
      return subject.word.spoken;
    case 'phrase':
      return subject.phrase.example.spoken;
    case 'kana':
      return subject.kana.spoken;
    case 'kanji':
      return leadWordOf(subject.kanji)?.reading ?? '';
    case 'grammar':
      return sentenceFor(subject.point, 0).example.spoken;
  }
}

/** @param {Shown} shown */
export function spokenOfCard({ card, subject }) {
  if (subject?.kind === 'grammar') return sentenceFor(subject.point, card.reps).example.spoken;
  return subject && card.spelling === null ? spokenOf(subject) : card.reading || card.headword;
}

/** The writing with its furigana. @param {Face | Subject} face @returns {Segment[]} */
export function segmentsOfFace(face) {
  if ('phrase' in face) return face.phrase.example.segments;
  const { headword, reading } = face;
  return (reading && fitReading(headword, toHiragana(reading))) || [{ text: headword }];
}

/**
 * Keeps the furigana of each run that holds a kanji which the learner has yet to study.
 * @param {Segment[]} segments @param {(kanji: string) => boolean} isStudied
 * @returns {Segment[]}
 */
export const overUnstudied = (segments, isStudied) =>
  segments.map(({ reading, ...bare }) =>
    reading && !kanjiIn(bare.text).every(isStudied) ? { ...bare, reading } : bare,
  );

/** An item as its card would be, with nothing of the learner's own. @param {Subject} subject @returns {Shown} */
export const plainlyShown = (subject) => ({
  subject,
  card: { ...subject, spelling: null, sense: null, sentence: null, translation: null, reps: 0 },
});
