import _ from 'lodash';
import { seededRandom } from '../../../scripts/chance/seededRandom.js';
import { dump } from '../../../testing/learnerFile.js';
import { device } from '../../../testing/native/device.js';
import { notices, startApp } from '../../../testing/phoneApp.js';
import { BLUEPRINTS, typesOf } from '../../core/exams/blueprints.js';
import { withoutMarkup } from '../../core/exams/examText.js';
import { questionsIn } from '../../core/exams/paper.js';
import { linksOf, totalOf } from '../../core/exams/result.js';
import { chosenPlace, openSections, questionsOf } from '../../core/exams/sitting.js';
import { TRACKS } from '../../core/lessons/tracks.js';
import { getPaper } from '../../data/content/exams.js';
import { getExam, listExams } from '../../data/learner/exams.js';
import * as actions from './examActions.js';
import { readPractice } from './readPractice.js';

let app;

async function begin(track) {
  await app.dispatch(actions.startExam({ track, paper: 1 }));
  const [{ id }] = await listExams(app.databases.learner, track);
  const sets = await getPaper(app.databases.content, { track, paper: 1 });
  const sections = BLUEPRINTS[track].sections.map((section) => ({
    key: { examId: id, section: section.id },
    questions: questionsOf(sets, section),
    end: (ending) =>
      app.dispatch(
        actions.endSection({ examId: id, section: section.id }, sets, { usedMs: 1000, ...ending }),
      ),
  }));
  return { id, sets, sections };
}

const choose = ({ key, questions }, at, isRight) => {
  const { answer, options } = questions[at].question;
  const place = isRight ? answer : (answer + 1) % options.length;
  return app.dispatch(actions.chooseOption(key, questions[at], place));
};

const practise = (track, type, seed = 1) =>
  readPractice(app.databases, { track, type }, seededRandom(seed));

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(async () => {
    device.reset(os);
    app = await startApp();
  });

  test('a kill loses no answer, flag, play or place', async () => {
    const { id, sections } = await begin('N5');
    const [{ key, questions }] = sections;
    await choose(sections[0], 0, false);
    await choose(sections[0], 0, true);
    await app.dispatch(actions.flagQuestion(key, questions[1]));
    await app.dispatch(actions.notePlay(key, questions[1]));
    await app.dispatch(actions.savePlace(key, { position: 1, usedMs: 9000 }));

    app = await startApp();
    expect((await begin('N5')).id).toBe(id);
    const exam = await getExam(app.databases.learner, id);
    const [{ question }] = questions;
    expect(chosenPlace(question, exam.marks[question.id])).toBe(question.answer);
    expect(exam.marks['reading-2']).toMatchObject({ chosen: null, isFlagged: true, plays: 1 });
    expect(openSections(exam)[0]).toMatchObject({ id: 'vocabulary', position: 1, usedMs: 9000 });
  });

  test('a result counts blanks as wrong, and a section that was left out nowhere', async () => {
    const { sections } = await begin('N5');
    const [vocabulary, reading, listening] = sections;
    await choose(vocabulary, 0, true);
    await choose(vocabulary, 1, false);
    expect(await vocabulary.end()).toEqual({ isOver: false });
    // The clock and the learner can both hand a section in.
    await vocabulary.end();
    await reading.end();
    await choose(listening, 0, true);
    expect((await dump(app.databases.learner)).answer_tally).toEqual([]);
    expect(await listening.end({ isLeftOut: true })).toEqual({ isOver: true });

    const [{ scores }] = await listExams(app.databases.learner, 'N5');
    expect(totalOf(scores)).toEqual({ score: 1, count: 43 });
    expect(scores[0]).toEqual({ type: 'reading', score: 1, count: 7 });
    const { answer_tally: tallies } = await dump(app.databases.learner);
    expect(_.map(tallies, 'mistakes').sort()).toEqual([0, 1]);

    const items = linksOf(vocabulary.questions.slice(1, 3));
    expect(await app.dispatch(actions.addLinked(items))).toEqual({ added: items.length });
  });

  test('when the hour of JFT Basic runs out, the whole exam is over', async () => {
    const { sections } = await begin('JFT');
    expect(await sections[0].end({ isTimeUp: true })).toEqual({ isOver: true });
    const [{ scores }] = await listExams(app.databases.learner, 'JFT');
    expect(totalOf(scores)).toEqual({ score: 0, count: 50 });
  });

  test('an answer that cannot be saved is not shown as saved', async () => {
    const { id, sections } = await begin('N5');
    device.setStorageFull(true);
    expect(await choose(sections[0], 0, true)).toBe(false);
    expect(notices).toHaveLength(1);
    expect((await getExam(app.databases.learner, id)).marks).toEqual({});
  });

  test('a discarded sitting leaves nothing, even if its clock reports late', async () => {
    const before = await dump(app.databases.learner);
    const { id, sections } = await begin('N5');
    await choose(sections[0], 0, true);
    await app.dispatch(actions.discardExam(id));
    await app.dispatch(actions.savePlace(sections[0].key, { position: 1, usedMs: 1 }));
    expect(await dump(app.databases.learner)).toEqual(before);
  });
});

describe('practice', () => {
  beforeEach(async () => {
    device.reset();
    app = await startApp();
  });

  /** The papers that many rounds draw on. */
  async function papersDrawn(type) {
    const papers = new Set();
    for (let round = 0; round < 12; round += 1) {
      for (const placed of questionsIn(await practise('N5', type, round))) {
        papers.add(placed.set.key.split('/')[1]);
        await app.dispatch(actions.recordPractice(placed, true));
      }
    }
    return [...papers].sort();
  }

  test('shows a paper only once that part of it has been sat', async () => {
    const { sections } = await begin('N5');
    await sections[0].end();
    expect(await papersDrawn('context')).toEqual(['0']);
    await sections[1].end();
    await sections[2].end({ isLeftOut: true });
    expect(await papersDrawn('context')).toEqual(['0', '1']);
    expect(await papersDrawn('task')).toEqual(['0']);
  });

  test('goes through the pool before it repeats', async () => {
    const keys = [];
    for (let round = 0; round < 5; round += 1) {
      for (const placed of questionsIn(await practise('N5', 'short', round))) {
        keys.push(placed.set.key);
        await app.dispatch(actions.recordPractice(placed, false));
      }
    }
    expect(_.uniq(keys)).toHaveLength(10);
  });

  test.each(TRACKS)('has a round of every type of %s, with different options', async (track) => {
    for (const type of typesOf(track)) {
      const round = questionsIn(await practise(track, type));
      expect(round.length).toBeGreaterThan(1);
      for (const { question } of round) {
        expect(_.uniq(question.options.map(withoutMarkup))).toHaveLength(question.options.length);
      }
    }
  });

  test.each(['reading', 'spelling', 'grammar'])(
    'makes %s questions from the course',
    async (type) => {
      const made = questionsIn(_.reject(await practise('N4', type), 'key'));
      expect(made.length).toBeGreaterThan(0);
      for (const { question } of made) {
        const { prompt, solution, options, answer } = question;
        const right = withoutMarkup(options[answer]);
        if (type === 'reading') expect(prompt.markup).toMatch(/\{[^[]+\}/);
        else
          expect(withoutMarkup(prompt.markup.replace(/\{.*\}/, right))).toBe(
            withoutMarkup(solution),
          );
      }
    },
  );
});
