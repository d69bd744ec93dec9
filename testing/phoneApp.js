// The real store and SQL, over the real libraries and the fake phone.
import { FlashMessageManager } from 'react-native-flash-message';
import { finishLesson } from '../src/context/lessons/lessonActions.js';
import { catchUpWithClock, launch } from '../src/context/launch/launchActions.js';
import { readLesson } from '../src/context/lessons/lessonReads.js';
import { readNextLesson } from '../src/context/lessons/nextLesson.js';
import { gradeCard } from '../src/context/review/reviewActions.js';
import { createAppStore } from '../src/context/store/store.js';
import { currentStreak } from '../src/core/review/streak.js';
import { local } from './localTime.js';
import { device } from './native/device.js';

const realNow = Date.now;

/** What the app has told the learner in this test. */
export const notices = [];
const noticeBoard = { _id: 'test', showMessage: ({ message }) => notices.push(message) };

beforeEach(() => FlashMessageManager.register(noticeBoard));
afterEach(() => {
  notices.length = 0;
  Date.now = realNow;
});

export function setClock(time) {
  const now = typeof time === 'string' ? local(time) : time;
  Date.now = () => now;
}

const nextLesson =
  () =>
  (_, getState, { databases }) =>
    readNextLesson(databases, getState().settings.values.targetLevel);

/** A new store over the databases, with what a learner can do to it. */
export function drive(databases) {
  const store = createAppStore(databases);
  const app = {
    databases,
    dispatch: store.dispatch,
    get state() {
      return store.getState();
    },
    get counts() {
      return app.state.review.counts;
    },
    get card() {
      return app.state.review.current?.card;
    },
    nextLesson: () => store.dispatch(nextLesson()),
    get streak() {
      return currentStreak(app.state.settings.values, Date.now());
    },
    comeBackAt(time) {
      setClock(time);
      return store.dispatch(catchUpWithClock());
    },
    grade: (grade) =>
      store.dispatch(gradeCard(grade, { turn: app.state.review.turn, cardId: app.card.id })),
    /** Resolves with the lesson's subjects, or with null if there is none or it was not saved. */
    async finishNextLesson() {
      const lesson = await app.nextLesson();
      if (!lesson) return null;
      const { subjects } = await readLesson(databases, lesson.id);
      return (await store.dispatch(finishLesson(lesson, subjects))) ? subjects : null;
    },
  };
  return app;
}

/** Kills whatever was running, and launches. */
export async function startApp() {
  device.restart();
  const app = drive({});
  await app.dispatch(launch());
  return app;
}

/** A fresh install at a set time, with the first lesson finished. */
export async function startWithCards(time, os) {
  device.reset(os);
  setClock(time);
  const app = await startApp();
  await app.finishNextLesson();
  return app;
}
