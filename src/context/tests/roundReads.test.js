import { seededRandom } from '../../../scripts/chance/seededRandom.js';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { newLearnerDatabase } from '../../../testing/learnerFile.js';
import { TRACKS } from '../../core/lessons/tracks.js';
import { dayOf, shiftDay, startOfDay } from '../../core/days.js';
import { AGAIN } from '../../core/review/schedule.js';
import { plainText } from '../../core/text/markup.js';
import { getLessons } from '../../data/content/lessons.js';
import { getSubjects } from '../../data/content/subjects.js';
import { tallyAnswer } from '../../data/learner/answerTally.js';
import { getCard, resetCards, suspendCards } from '../../data/learner/cards.js';
import { addItems } from '../../data/learner/items.js';
import { saveReview } from '../../data/learner/reviews.js';
import { readLessonRound, readRevision, readWeakCards } from './roundReads.js';

const content = openNodeDatabase('build/test/content.db', { readOnly: true });
const roundOn = ({ id }, canListen) =>
  readLessonRound({ content }, { lessonId: id, canListen }, seededRandom(1));
const typesIn = (questions) => [...new Set(questions.map(({ type }) => type))].sort();
const lessonOf = async (track, type) =>
  (await getLessons(content, track)).find((lesson) => lesson.type === type);

describe('practice after a lesson', () => {
  test.each(TRACKS)('lessons throughout %s have a round on their own items', async (track) => {
    const lessons = (await getLessons(content, track)).filter(({ type }) => type !== 'kana');
    for (const lesson of lessons.filter((_, at) => at % 8 === 0)) {
      const questions = await roundOn(lesson, true);
      expect(questions.length).toBeGreaterThanOrEqual(Math.min(5, lesson.items.length));
      for (const { item, options } of questions) {
        expect(lesson.items).toContainEqual(item);
        expect(new Set(options).size).toBe(4);
      }
    }
  });

  test('words mix meaning, a gap and, with a voice, listening', async () => {
    const lesson = await lessonOf('N3', 'vocab');
    expect(typesIn(await roundOn(lesson, false))).toEqual(['gap', 'meaning']);
    const questions = await roundOn(lesson, true);
    expect(typesIn(questions)).toEqual(['gap', 'listening', 'meaning']);

    const { prompt, solution } = questions.find(({ type }) => type === 'gap');
    const taught = plainText(solution.lines[0].filter(({ marked }) => marked));
    expect(plainText(prompt.lines[0]).replace(/（.）/, taught)).toBe(plainText(solution.lines[0]));
    expect(prompt.english).toBe(solution.english);
  });

  test('phrases mix meaning, listening and what to say', async () => {
    const questions = await roundOn(await lessonOf('JFT', 'phrases'), true);
    expect(typesIn(questions)).toEqual(['listening', 'meaning', 'situation']);
  });
});

describe('daily revision', () => {
  const today = dayOf(Date.now());
  let databases;
  let cards;

  const change = (card, columns) =>
    databases.learner.batch([[`UPDATE item SET ${columns} WHERE key = '${card.key}'`]]);
  const grade = async (card, value) =>
    saveReview(databases.learner, await getCard(databases.learner, card), value, Date.now());
  const answerOn = (day, card, ...answers) =>
    databases.learner.batch(
      answers.flatMap((isRight) => tallyAnswer(card, isRight, startOfDay(day))),
    );
  const answer = (card, ...answers) => answerOn(today, card, ...answers);
  const inDays = (days) => shiftDay(today, days);
  const weakOn = async (day) =>
    (await readWeakCards(databases, day)).map(({ key }) => cards.findIndex((c) => c.key === key));

  beforeEach(async () => {
    databases = { content, learner: await newLearnerDatabase() };
    const own = { kind: 'own', key: '推し', headword: '推し', reading: '', meaning: 'my idol' };
    cards = [own, ...(await getSubjects(content, (await lessonOf('N3', 'vocab')).items))];
    await addItems(databases.learner, cards, 'learner', 0);
  });

  test('lapses and mistakes add up; a suspended card and an item with no card are left out', async () => {
    for (const at of [1, 1, 2, 4]) await grade(cards[at], AGAIN);
    await answer(cards[2], false, false);
    await answer(cards[3], false);
    await suspendCards(
      databases.learner,
      [(await getCard(databases.learner, cards[4])).deckId],
      true,
    );
    await answer({ kind: 'word', key: '1' }, false);
    expect(await weakOn(today)).toEqual([2, 1, 3]);
  });

  test('a right answer rests a card until tomorrow, and one a day for each miss retires it', async () => {
    for (const at of [1, 1]) await grade(cards[at], AGAIN);
    await answerOn(inDays(1), cards[1], true, true);
    expect([await weakOn(inDays(1)), await weakOn(inDays(2))]).toEqual([[], [1]]);
    await answerOn(inDays(2), cards[1], true);
    expect(await weakOn(inDays(3))).toEqual([]);
  });

  test('right answers from before a lapse do not cancel it', async () => {
    await answer(cards[1], true, true);
    await grade(cards[1], AGAIN);
    expect(await weakOn(today)).toEqual([1]);
  });

  test('a mistake that is put right on the same day is still revised on the next', async () => {
    await answer(cards[1], false, true);
    expect([await weakOn(today), await weakOn(inDays(1))]).toEqual([[], [1]]);
  });

  test('a card that is reset owes nothing', async () => {
    await grade(cards[1], AGAIN);
    await resetCards(databases.learner, [(await getCard(databases.learner, cards[1])).deckId], 0);
    expect(await weakOn(today)).toEqual([]);
  });

  test('a card with no meaning is neither asked nor offered as a blank option', async () => {
    for (const card of cards.slice(4)) await change(card, "meaning = ''");
    await grade(cards[4], AGAIN);
    await grade(cards[0], AGAIN);
    expect(await weakOn(today)).toEqual([0]);
    const [{ options }] = await readRevision(databases, true, seededRandom(1));
    expect(options.filter(Boolean)).toHaveLength(4);
  });

  test('a card that means "anger" is never offered its synonym', async () => {
    await change(cards[0], "meaning = 'anger'");
    await change(cards[1], "meaning = 'irritation'");
    await grade(cards[0], AGAIN);
    for (let seed = 0; seed < 30; seed += 1) {
      const [{ options }] = await readRevision(databases, true, seededRandom(seed));
      expect(options).not.toContain('irritation');
    }
  });

  test('an own card, and one for a lesser sense, are asked for what they teach', async () => {
    await grade(cards[0], AGAIN);
    await grade(cards[1], AGAIN);
    await change(cards[1], "sense = 'a lesser sense'");
    const questions = await readRevision(databases, true, seededRandom(1));
    expect(questions.map(({ solution }) => solution.english).sort()).toEqual([
      'a lesser sense',
      'my idol',
    ]);
  });
});
