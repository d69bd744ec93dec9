import _ from 'lodash';
import { seededRandom } from '../../../scripts/chance/seededRandom.js';
import { openNodeDatabase } from '../../../scripts/sqlite/nodeDatabase.js';
import { dump, faceNumbered, newLearnerDatabase } from '../../../testing/learnerFile.js';
import { local, travelTo } from '../../../testing/localTime.js';
import { device } from '../../../testing/native/device.js';
import { drive, setClock } from '../../../testing/phoneApp.js';
import { shiftDay } from '../../core/days.js';
import { WHOLE_DECK } from '../../core/deck/filter.js';
import { cardsReady } from '../../core/review/queue.js';
import { AGAIN, EASY, GOOD, HARD } from '../../core/review/schedule.js';
import { addToDeck } from '../deck/deckActions.js';
import { readDeckCount } from '../deck/deckReads.js';
import { changeSettings } from '../settings/settingsActions.js';
import { undoGrade } from './reviewActions.js';

const LIMIT = 3;
const MOSTLY_GOOD = [AGAIN, HARD, EASY, ...Array(9).fill(GOOD)];

test.each([
  ['sm2', 'fsrs', 27],
  ['fsrs', 'sm2', 41],
])(
  'through a year on %s with every way, the counts, the limit, undo and a switch to %s all hold',
  async (scheduler, other, seed) => {
    travelTo('Europe/Berlin');
    device.reset('android');
    setClock('2027-01-01 08:00');
    const learner = await newLearnerDatabase();
    const content = openNodeDatabase('build/test/content.db', { readOnly: true });
    const app = drive({ content, learner });
    const random = seededRandom(seed);
    const draw = (size) => Math.floor(random() * size);
    const cards = () => learner.query('SELECT * FROM card');
    await app.dispatch(
      changeSettings({
        scheduler,
        newPerDay: LIMIT,
        asksRecall: true,
        asksListen: true,
        asksWrite: true,
      }),
    );
    await app.dispatch(
      addToDeck(
        _.range(300).map((at) => ({ ...faceNumbered(at), kind: at % 4 ? 'word' : 'kanji' })),
      ),
    );

    for (let index = 0; index < 365; index += 1) {
      if (draw(7) === 0) continue;
      await app.comeBackAt(local(`${shiftDay('2027-01-01', index)} ${8 + draw(14)}:00`));
      if (draw(30) === 0)
        await app.dispatch(changeSettings(({ asksListen }) => ({ asksListen: !asksListen })));
      if (draw(30) === 0) {
        const before = await cards();
        for (const name of [other, scheduler])
          await app.dispatch(changeSettings({ scheduler: name }));
        expect(await cards()).toEqual(before);
      }
      if (app.card && draw(30) === 0) {
        const before = await dump(learner);
        await app.grade(1 + draw(4));
        await app.dispatch(undoGrade());
        expect(await dump(learner)).toEqual(before);
      }

      const filter = { ...WHOLE_DECK, status: 'due', ways: app.counts.ways };
      expect((await readDeckCount(app.databases, filter)).count).toBe(app.counts.due);
      const promised = cardsReady(app.counts);
      const shown = [];
      while (app.card || app.counts.nextRelearnAt) {
        if (!app.card) await app.comeBackAt(app.counts.nextRelearnAt);
        shown.push(app.card);
        await app.grade(MOSTLY_GOOD[draw(MOSTLY_GOOD.length)]);
      }
      expect(_.uniqBy(shown, 'id')).toHaveLength(promised);
      expect(_.uniqBy(shown, 'deckId')).toHaveLength(promised);
      expect(_.filter(shown, { state: 'new' }).length).toBeLessThanOrEqual(LIMIT);
    }

    const begun = _.countBy(
      (await cards()).filter(({ reps }) => reps > 0),
      'way',
    );
    expect(
      _.min(['recognise', 'recall', 'listen', 'write'].map((way) => begun[way] ?? 0)),
    ).toBeGreaterThan(30);
    expect(await learner.query('SELECT DISTINCT scheduler FROM review_log')).toMatchObject([
      { scheduler },
    ]);
  },
  240_000,
);
