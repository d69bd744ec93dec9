import { dump } from '../../../testing/learnerFile.js';
import { device } from '../../../testing/native/device.js';
import { notices, setClock, startApp } from '../../../testing/phoneApp.js';
import { getAttempts } from '../../data/learner/testAttempts.js';
import { beginTest, discardTest, finishTest } from './mockTestActions.js';
import { questionEnded } from './mockTestSlice.js';
import { readResult } from './readResult.js';

const START = 1_800_000_000_000;
let app;

async function begin(setup) {
  return app.dispatch(beginTest({ track: 'N5', count: 10, isTimed: false, ...setup }));
}
const end = (position, chosen, after = 0) =>
  app.dispatch(questionEnded({ position, chosen, now: START + after }));

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(async () => {
    device.reset(os);
    setClock(START);
    app = await startApp();
  });

  test('a finished test keeps each wrong choice, and tallies its items', async () => {
    const id = await begin({ track: 'JFT' });
    const { questions } = app.state.mockTest;
    const wrong = (questions[0].answer + 1) % 4;
    questions.slice(0, -1).forEach(({ answer }, at) => end(at, at === 0 ? wrong : answer));
    end(9, null);
    await app.dispatch(finishTest(app.state.mockTest));

    const { attempt, mistakes } = await readResult(app.databases, id);
    expect(await getAttempts(app.databases.learner, 'JFT', 5)).toEqual([attempt]);
    expect(attempt).toMatchObject({ score: 8, count: 10, finishedAt: START });
    expect(mistakes).toMatchObject([
      { chosen: wrong, subject: questions[0].item },
      { chosen: null, subject: null, question: { type: 'notice' } },
    ]);
    const { answer_tally: tallies } = await dump(app.databases.learner);
    expect(tallies).toHaveLength(questions.filter(({ item }) => item).length);
    expect(tallies.filter(({ mistakes }) => mistakes)).toMatchObject([questions[0].item]);
  });

  test('a killed test is hidden, and one that is left is deleted', async () => {
    const killed = await begin();
    end(0, 1);
    app = await startApp();
    await app.dispatch(discardTest(await begin()));
    expect(await readResult(app.databases, killed)).toBeNull();
    expect(await getAttempts(app.databases.learner, 'N5', 5)).toEqual([]);
    expect((await dump(app.databases.learner)).test_attempt).toMatchObject([{ id: killed }]);
  });

  test('the deadline decides, and a tap for a question that has gone does nothing', async () => {
    await begin({ isTimed: true });
    end(0, 2, 29_999);
    end(0, 3, 30_000);
    end(1, 2, 59_999);
    end(2, 1, 60_100);
    end(2, 3, 61_000);
    expect(app.state.mockTest.chosen).toEqual([2, null, 3]);
  });

  test('with no voice, JFT Basic has no listening, which is said once', async () => {
    device.setVoices([]);
    await begin({ track: 'JFT' });
    app = await startApp();
    await begin({ track: 'JFT' });
    expect(app.state.mockTest.questions.map(({ type }) => type)).not.toContain('listening');
    expect(notices).toEqual([expect.stringMatching(/^Listening questions are left out/)]);
  });
});
