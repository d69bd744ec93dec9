// A small Japanese collection with history, FSRS state, a reverse card and a filtered deck.
import _ from 'lodash';

const DAY_MS = 86_400_000;
/** 04:00 on 1 January 2027 in Tokyo, when it is still December in Berlin. */
const CREATED = Date.UTC(2026, 11, 31, 19);
const reviewsFrom = (day, count) =>
  _.times(count, (at) => ({
    id: CREATED + (day + at) * DAY_MS,
    ease: 3,
    lastIvl: at ? at : -600,
    ivl: at + 1,
  }));
const inReview = (more) => ({
  type: 2,
  queue: 2,
  due: 70,
  ivl: 30,
  factor: 2300,
  reps: 3,
  lapses: 1,
  ...more,
});

export const CONTENTS = {
  createdAt: CREATED,
  decks: ['Japanese::Week 1', 'Japanese::Week 2'],
  types: [
    {
      name: 'Reversed',
      fields: ['English', 'Japanese'],
      questions: ['{{English}}', '{{furigana:Japanese}}'],
    },
    { name: 'Vocab', fields: ['Expression', 'Meaning', 'Audio'], questions: ['{{Expression}}'] },
  ],
  notes: [
    {
      fields: ['to dine', '<b>食[た]べる</b>'],
      cards: [
        inReview({ ivl: 5, reviews: reviewsFrom(10, 2) }),
        inReview({
          data: '{"s":41.5,"d":6.25}',
          reviews: [...reviewsFrom(20, 3), { id: CREATED, ease: 0, ivl: 9, lastIvl: 9 }],
        }),
      ],
    },
    {
      type: 2,
      fields: ['学校', 'school', '[sound:0]'],
      cards: [inReview({ did: 2, ivl: 900, due: 800, queue: -1 })],
    },
    {
      type: 2,
      fields: ['水', 'water', ''],
      cards: [inReview({ did: 9, odid: 2, due: -99, odue: 61 })],
    },
    { type: 2, fields: ['猫缶詰機', 'cat food canner', ''] },
    {
      type: 2,
      fields: ['こんにちは', 'hello', ''],
      cards: [inReview({ reviews: reviewsFrom(30, 4) })],
    },
  ],
};
