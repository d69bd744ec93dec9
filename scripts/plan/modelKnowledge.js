// What a simulated learner knows, and how they answer. This was written before the test was, and
// shares no rule with it. Change the test to suit these learners, and never the other way.
/** @import { Lesson } from '../../src/core/lessons/lesson.js' */
/** @import { Question, Random } from '../../src/core/tests/question.js' */
import _ from 'lodash';
import { itemId } from '../../src/core/item.js';
import { kindTaughtBy } from '../../src/core/kinds.js';
import { LEVELS } from '../../src/core/levels.js';
import { anyOf, shuffled } from '../../src/core/tests/question.js';

/** All of these are in levels: 0 is the start of N5, and 5 the end of N1. */
const ABILITY = { least: -0.25, most: 5.25 };
const SPREAD = { betweenKinds: 0.4, betweenTopics: 0.3, betweenItems: 0.4 };
/** Some learners read Chinese, and some learnt by ear. */
const KANJI_LEADS = [1.5, -1.2, 0, 0, 0, 0, 0];

const SLIPS = { least: 0.02, most: 0.1 };
/** A guess beats one in four where an option can be ruled out. */
const LUCK = { least: 0.25, most: 0.4 };
const SHARE_WHO_ALWAYS_GUESS = 1 / 3;

/** A stretch of the course is worth skipping while four of its items in five are known. */
const KNOWN_TO_OUTWEIGH_AN_UNKNOWN = 4;

/** @param {{ least: number, most: number }} range @param {Random} random */
export const between = ({ least, most }, random) => least + (most - least) * random();

/** @param {Random} random */
export const bellCurve = (random) =>
  Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());

/**
 * Where each item stands in its level, from 0 to 1: in our course, and for someone who studied
 * elsewhere. They met words by frequency, and the rest in another book's order.
 * @param {Lesson[]} lessons Of N5 to N1. @param {Map<string, number>} wordRanks @param {Random} random
 */
function placeItems(lessons, wordRanks, random) {
  const groups = Object.values(_.groupBy(lessons, ({ type, track }) => type + track));
  return groups.flatMap((group) => {
    const items = group.flatMap((lesson) => lesson.items.map((item) => ({ ...item, lesson })));
    const elsewhere = _.sortBy(shuffled(items, random), ({ key }) => wordRanks.get(key) ?? 0);
    const placeElsewhere = new Map(elsewhere.map((item, at) => [item, at / items.length]));
    return items.map((item, at) => ({
      ...item,
      id: itemId(item),
      level: LEVELS.findIndex((level) => level === item.lesson.track),
      here: at / items.length,
      elsewhere: placeElsewhere.get(item) ?? 0,
    }));
  });
}

/** @param {Lesson[]} lessons @param {Map<string, number>} wordRanks @param {Random} random */
export function modelLearners(lessons, wordRanks, random) {
  const items = placeItems(lessons, wordRanks, random);
  const byLesson = _.groupBy(items, 'lesson.id');
  // Each learner reads this from another place, which is far quicker than drawing it anew.
  const noise = _.times(20 * items.length, () => bellCurve(random));

  /** The place in levels of a lesson's first item. @param {Lesson} lesson */
  const placeOf = ({ id }) => byLesson[id][0].level + byLesson[id][0].here;

  function drawKnowledge() {
    const overall = between(ABILITY, random);
    const near = () => overall + SPREAD.betweenKinds * bellCurve(random);
    /** @type {Record<string, number>} */
    const ability = { word: near(), grammar: near(), kanji: near() + anyOf(KANJI_LEADS, random) };
    const likeOurCourse = random();
    const gaps = new Map(lessons.map((one) => [one, SPREAD.betweenTopics * bellCurve(random)]));
    const from = Math.floor(random() * (noise.length - items.length));
    const known = items.filter(({ kind, lesson, level, here, elsewhere }, at) => {
      const place = level + likeOurCourse * here + (1 - likeOurCourse) * elsewhere;
      const luck = (gaps.get(lesson) ?? 0) + SPREAD.betweenItems * noise[from + at];
      return place + luck < ability[kind];
    });
    return new Set(known.map(({ id }) => id));
  }

  function draw() {
    const known = drawKnowledge();
    const [slips, luck] = [between(SLIPS, random), between(LUCK, random)];
    const guesses = random() < SHARE_WHO_ALWAYS_GUESS ? 1 : random();
    /** @param {Lesson} lesson */
    const knownIn = ({ id }) => byLesson[id].filter((item) => known.has(item.id)).length;
    return {
      knownIn,
      /** @param {Question} question */
      answer({ item, answer, options }) {
        const wrong = (answer + 1) % options.length;
        if (item && known.has(itemId(item))) return random() < slips ? wrong : answer;
        if (random() >= guesses) return null;
        return random() < luck ? answer : wrong;
      },
      /** Where someone who could see all that they know would start them. @param {string} kind */
      shouldStart(kind) {
        const ofKind = lessons.filter(({ type }) => kindTaughtBy(type) === kind);
        let gain = 0;
        const gains = ofKind.map((lesson) => {
          const count = knownIn(lesson);
          return (gain += count - KNOWN_TO_OUTWEIGH_AN_UNKNOWN * (lesson.items.length - count));
        });
        const first = ofKind[[0, ...gains].indexOf(Math.max(0, ...gains))];
        return first ? placeOf(first) : LEVELS.length;
      },
    };
  }
  return { draw, placeOf };
}
