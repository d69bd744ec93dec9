// What a card shows and says, whichever way it is asked.
import { sentenceFor } from '../grammar/gapCard.js';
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
 * @typedef {{ card: Pick<Card, 'sense' | 'sentence' | 'reps'> & Face, subject: Subject | null }} Shown
 */

/** @param {Shown} shown */
export const meaningOf = ({ card, subject }) => card.sense ?? (subject ?? card).meaning;

/**
 * The course's sentence shows the course's meaning, and so not a chosen one.
 * @param {Shown} shown
 * @returns {Example | null}
 */
export function exampleOf({ card, subject }) {
  if (subject?.kind === 'grammar') return sentenceFor(subject.point, card.reps).example;
  const course = subject?.kind === 'word' && card.sense === null ? subject.word.course : null;
  return course?.example ?? (card.sentence === null ? null : ownExample(card.sentence));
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
  return subject ? spokenOf(subject) : card.reading || card.headword;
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
  card: { ...subject, sense: null, sentence: null, reps: 0 },
});
