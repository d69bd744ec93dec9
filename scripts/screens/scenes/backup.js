/** @type {import('../capture.js').Scene} */
export default async function backup({ page, learner, picture }) {
  /** @param {string} path */
  async function choose(path) {
    const [dialog] = await Promise.all([
      page.waitForEvent('filechooser'),
      learner.press('Restore a backup'),
    ]);
    await dialog.setFiles(path);
  }

  await learner.press('Settings');
  await learner.press('Backup and restore');
  await picture('backup', 'No backup yet');
  await choose('README.md');
  await picture('backup-refused', 'not a Kotoba Note backup');
  await choose('testing/formats/backup-2.jsonl');
  await picture('backup-restore', 'Restore this backup?');
}
