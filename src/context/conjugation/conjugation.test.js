import { seededRandom } from '../../../scripts/chance/seededRandom.js';
import { device } from '../../../testing/native/device.js';
import { startApp } from '../../../testing/phoneApp.js';
import { grammarItem } from '../../core/grammar/point.js';
import { getSubjects } from '../../data/content/subjects.js';
import { addToDeck } from '../deck/deckActions.js';
import { readLesson } from '../lessons/lessonReads.js';
import { recordAnswer } from '../tests/roundActions.js';
import { readLessonRound, readRevision } from '../tests/roundReads.js';
import { readDrill } from './conjugationQueries.js';

let app;
const add = async (items) =>
  app.dispatch(addToDeck(await getSubjects(app.databases.content, items)));
const drill = (seed, target = 'N5') => readDrill(app.databases, { target }, seededRandom(seed));

beforeEach(async () => {
  device.reset('android');
  app = await startApp();
});

describe('with the first verbs in the deck', () => {
  beforeEach(async () => add((await readLesson(app.databases, 'n5-first-verbs')).subjects));

  test('the drill keeps to the forms in the deck, and to those of the levels passed', async () => {
    await add([grammarItem('masen')]);
    expect(new Set((await drill(1)).map(({ ask }) => ask))).toEqual(new Set(['Polite negative']));
    expect(new Set((await drill(1, 'N3')).map(({ ask }) => ask)).size).toBeGreaterThan(5);
  });

  test('a missed form is asked until it has been right twice', async () => {
    const [{ item }] = await drill(1, 'N3');
    const timesAsked = async () => {
      const rounds = await Promise.all([2, 3, 4, 5, 6, 7].map((seed) => drill(seed, 'N3')));
      return rounds.filter((round) => round.some((one) => one.item.key === item.key)).length;
    };
    await app.dispatch(recordAnswer(item, false));
    await app.dispatch(recordAnswer(item, true));
    expect(await timesAsked()).toBe(6);
    await app.dispatch(recordAnswer(item, true));
    expect(await timesAsked()).toBeLessThan(6);
  });
});

test('an empty deck has nothing to drill', async () => {
  expect(await drill(1)).toEqual([]);
});

test('a missed point comes back in the daily revision as a gap', async () => {
  await add([grammarItem('tara')]);
  await app.dispatch(recordAnswer(grammarItem('tara'), false));
  expect(await readRevision(app.databases, false)).toMatchObject([{ type: 'grammar' }]);
});

test('a round asks a particle in its sentence', async () => {
  const round = await readLessonRound(app.databases, {
    lessonId: 'n5-first-particles',
    canListen: true,
  });
  const particles = round.filter(({ ask }) => ask.includes('underlined'));
  expect(particles.length).toBeGreaterThan(5);
  expect(particles.every(({ prompt }) => prompt.lines[0].some(({ marked }) => marked))).toBe(true);
});
