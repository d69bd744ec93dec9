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
  await learner.sees('Your list has 2 rows and 1 heading: “Lesson 1”.');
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
  const chooser = page.waitForEvent('filechooser');
  await learner.press('Choose a file');
  const rows = Array.from({ length: 30_000 }, (_, at) => `猫${at}号,cat`);
  const buffer = Buffer.from(rows.join('\n'));
  await (await chooser).setFiles({ name: 'cats.csv', mimeType: 'text/csv', buffer });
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
