import { readFileSync } from 'node:fs';
import { CONTENTS } from '../testing/ankiContents.js';
import { ankiPackage } from '../scripts/import/ankiPackage.js';
import { testAccess } from './support/access.js';
import { chooseFile } from './support/chooseFile.js';
import { expect, test } from './support/test.js';

async function paste({ page, site, learner }, list) {
  await learner.start(site.url);
  await learner.openTab('Review');
  await learner.press('Deck');
  await learner.press('Import words');
  await page.getByLabel('Your list').fill(list);
}

test('a pasted list is not lost without a question, and an undone import can be made again', async ({
  page,
  site,
  learner,
}) => {
  await paste({ page, site, learner }, 'Lesson 1\nテレビ - TV\n食べる（たべる）: to eat');
  await learner.press('Back');
  await learner.sees('Discard this list?');
  await learner.press('Cancel');
  await learner.press('Look up these words');
  await learner.sees('Your list has 2 rows.');
  await learner.sees('Taken for 1 heading: “Lesson 1”.');
  await learner.press('Add as new');
  await learner.press('Undo the import');
  await learner.sees('2 cards to add');
  await learner.press('Add as new');
  await learner.press('Done');
  await learner.sees('2 cards');
});

test('a large list shows how far it is saved, and goes on if the screen is left', async ({
  page,
  site,
  learner,
}) => {
  await paste({ page, site, learner }, '');
  const rows = Array.from({ length: 30_000 }, (_, at) => `猫${at}号,cat`);
  const buffer = Buffer.from(rows.join('\n'));
  await chooseFile(learner, 'cats.csv', buffer);
  await learner.sees('0 cards to add');
  await learner.tap(page.getByRole('switch'));

  // In the page itself, so that no slow machine can miss the moment.
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      const bar = document.querySelector('[role=progressbar][aria-label^=Saving]');
      const percent = Number(bar?.ariaValueNow);
      if (!(percent > 0 && percent < 100)) return;
      observer.disconnect();
      bar.closest('[role=main]').querySelector('[aria-label=Back]').click();
    });
    observer.observe(document.body, { subtree: true, attributes: true });
  });
  await learner.press('Add as new');
  await expect(page.getByRole('alert')).toHaveText('30,000 cards added.');
  await expect(learner.button('Import words')).toBeVisible();
});

testAccess('correcting a list is', async ({ page, site, learner, check }) => {
  await paste({ page, site, learner }, 'あめ,kẹo,week 1\n病院,bệnh viện,week 1');
  await learner.press('Look up these words');
  await check('1 to check');
  await learner.press(/^あめ/);
  await check('Which word is it?');
  await learner.press(/^飴/);
  await learner.sees('2 matched');
  await learner.press('Columns');
  await check('Use these columns');
  await learner.tap(page.getByRole('radio', { name: 'Note' }).last());
  await learner.press('Use these columns');
  await learner.sees('Read as word, meaning, note.');
  await learner.sees('2 matched');
  await learner.press('Add as new');
  await learner.press('Keep them as a list');
  await page.getByLabel('Name a new list').fill('Tuần 1');
  await check('Make the list');
  await learner.press('Make the list');
  await learner.press('Done');
  await learner.press('Lists');
  await check('Tuần 1');
  await learner.press(/^Tuần 1/);
  await check('kẹo');
  await learner.sees('bệnh viện');
});

test('a package keeps its history, and its deck becomes a list to practise and hand on', async ({
  page,
  site,
  learner,
}) => {
  await paste({ page, site, learner }, '');
  await chooseFile(learner, 'deck.apkg', ankiPackage({ ...CONTENTS, isModern: true }));
  await learner.tap(page.getByRole('switch', { name: 'Japanese / Week 2' }));
  await learner.press('Continue');
  await learner.sees('The cards keep their schedules and 9 reviews.');
  await learner.press('Import');
  await learner.press('Done');
  await learner.press('Lists');
  await expect(learner.button(/Week 2/)).toBeHidden();
  await learner.press(/Week 1/);

  const download = page.waitForEvent('download');
  await learner.press(/^Export/);
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    '"食べる","たべる\nto dine"',
  );
  await learner.press('Practise');
  await expect(page.getByRole('group', { name: 'Options' })).toBeVisible();
});
