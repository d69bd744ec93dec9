import keyBy from 'lodash/keyBy.js';
import { dayOf } from '../../core/days.js';
import { gapQuestion, gapRound } from '../../core/grammar/gapQuestions.js';
import { itemId } from '../../core/item.js';
import { askedSubject, itemQuestion, withReading } from '../../core/tests/itemQuestions.js';
import { practiceType, ROUND_SIZE } from '../../core/tests/practice.js';
import { anyOf, shuffled } from '../../core/tests/question.js';
import { getLesson } from '../../data/content/lessons.js';
import { getSubjects } from '../../data/content/subjects.js';
import { getListCards } from '../../data/learner/lists.js';
import { getLatestCards, getWeakCards } from '../../data/learner/revision.js';
import { phraseQuestions, wordQuestions } from './courseQuestions.js';
import { peerFoilChooser } from './peerFoils.js';

/**
 * @import { Face, Item } from '../../core/item.js'
 * @import { Subject } from '../../core/subject.js'
 * @import { Random } from '../../core/tests/question.js'
 * @import { Databases } from '../store/store.js'
 *
 * An item to be asked. Without a subject, its face is all that is known of it.
 * @typedef {{ face: Item & Face, subject?: Subject }} Entrant
 */

const PEERS_FROM_THE_DECK = 100;

/** @param {Item} item */
const isKanji = ({ kind }) => kind === 'kanji';

/** @param {(Subject | undefined)[]} subjects */
const pointsAmong = (subjects) =>
  subjects.flatMap((subject) => (subject?.kind === 'grammar' ? subject.point : []));

/**
 * A question on each item. Where the course has no wrong options for one, its peers supply them.
 * @param {Databases['content']} content
 * @param {Entrant[]} entrants
 * @param {{ peers: (Item & Face)[], canListen: boolean, random: Random }} round
 */
async function questionsOn(content, entrants, { peers, canListen, random }) {
  const wanted = shuffled(entrants, random).map(({ face, subject }, turn) => ({
    key: face.key,
    source: subject?.kind,
    type: practiceType(subject, turn, canListen),
    asked: subject ? askedSubject(subject) : face,
  }));
  /** @param {Item['kind']} kind */
  const ofKind = (kind) => wanted.filter(({ source }) => source === kind);
  const fromCourse = keyBy(
    [
      ...(await wordQuestions(content, ofKind('word'), random)),
      ...(await phraseQuestions(content, ofKind('phrase'), random)),
      ...pointsAmong(entrants.map(({ subject }) => subject)).map((point) =>
        gapQuestion(point, anyOf(point.sentences, random), random),
      ),
    ],
    ({ item }) => (item ? itemId(item) : ''),
  );
  const chooseFoils = peerFoilChooser(content, peers, random);
  const drawn = wanted.map(async ({ type, source, asked }) => {
    if (itemId(asked) in fromCourse) return { asked, question: fromCourse[itemId(asked)] };
    const chosen = await chooseFoils(asked);
    if (!chosen) return [];
    // Among the course's meanings the learner's own words would stand out, so the options are Japanese.
    const wordType = chosen.areFromCourse && !source ? 'word' : 'meaning';
    return {
      asked,
      question: itemQuestion(isKanji(asked) ? type : wordType, asked, chosen.foils, random),
    };
  });
  return (await Promise.all(drawn)).flat();
}

/**
 * A round on a lesson's items. They have only just been met, so a word comes with its reading.
 * @param {Databases} databases
 * @param {{ lessonId: string, canListen: boolean }} round
 * @param {Random} random
 */
export async function readLessonRound({ content }, { lessonId, canListen }, random = Math.random) {
  const lesson = await getLesson(content, lessonId);
  if (!lesson) return [];
  const peers = await getSubjects(content, lesson.items);
  if (lesson.type === 'grammar') return gapRound(pointsAmong(peers), random);
  const entrants = peers.map((subject) => ({ face: subject, subject }));
  const drawn = await questionsOn(content, entrants, { peers, canListen, random });
  return drawn
    .slice(0, ROUND_SIZE)
    .map(({ asked, question }) =>
      question.type === 'meaning' && !isKanji(asked)
        ? { ...question, prompt: withReading(asked) }
        : question,
    );
}

/** @param {Databases} databases @param {string} today */
export const readWeakCards = ({ learner }, today) => getWeakCards(learner, today, ROUND_SIZE);

/**
 * @param {Databases} databases @param {import('../../data/learner/revision.js').WeakCard[]} cards
 * @param {boolean} canListen @param {Random} random
 */
async function roundOnCards({ content, learner }, cards, canListen, random) {
  const peers = await getLatestCards(learner, PEERS_FROM_THE_DECK);
  const subjects = keyBy(await getSubjects(content, cards), itemId);
  /** @param {(typeof cards)[number]} card */
  const inOwnWords = (card) => ({
    ...card,
    headword: card.spelling ?? card.headword,
    meaning: card.sense ?? card.meaning,
  });
  // A card that has the learner's words, or a lesser sense, is asked for those and not for the course's.
  const entrants = cards.map((card) =>
    card.sense || card.spelling
      ? { face: inOwnWords(card) }
      : { face: card, subject: subjects[itemId(card)] },
  );
  const drawn = await questionsOn(content, entrants, {
    peers: peers.map(inOwnWords),
    canListen,
    random,
  });
  return drawn.map(({ question }) => question);
}

/**
 * A round on the weakest cards.
 * @param {Databases} databases @param {boolean} canListen @param {Random} random
 */
export const readRevision = async (databases, canListen, random = Math.random) =>
  roundOnCards(databases, await readWeakCards(databases, dayOf(Date.now())), canListen, random);

/** A round on some of a list's cards. @param {Databases} databases @param {{ listId: number, canListen: boolean }} round */
export async function readListRound(databases, { listId, canListen }) {
  const cards = await getListCards(databases.learner, listId, {
    most: ROUND_SIZE,
    isShuffled: true,
  });
  const askable = cards.filter(({ sense, meaning }) => sense ?? meaning);
  return roundOnCards(databases, askable, canListen, Math.random);
}
