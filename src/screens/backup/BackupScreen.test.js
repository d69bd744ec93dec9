import { screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { keyValueStore } from '../../../testing/native/asyncStorage.js';
import { device } from '../../../testing/native/device.js';
import { fileDialogs } from '../../../testing/native/fileDialogs.js';
import { installApp, openApp, press, sees } from '../../../testing/phoneScreens.js';

const FIXTURE = readFileSync('testing/formats/backup-2.jsonl');

async function choose(name, contents) {
  fileDialogs.choose(name, contents);
  await press('Restore a backup');
}

describe.each(['android', 'ios'])('on %s', (os) => {
  test('a backup is saved, a wrong file refused, and a restore taken back', async () => {
    await installApp(os);
    await press('Settings');
    await press('Backup and restore');
    await sees('No backup yet');
    await press('Save a backup');
    await sees(/^Last backup: \d/);
    expect(fileDialogs.saved).toHaveLength(1);

    await choose('words.csv', '猫,ねこ');
    await sees(/not a Kotoba Note backup/);
    await choose('backup.jsonl', FIXTURE);
    await sees('Restore this backup?');
    await press('Restore');
    await sees(/You have 6 cards and 8 reviews/);
    await press('Bring it back');
    await press('Bring back');
    await sees(/You have 0 cards and 0 reviews/);
    expect(screen.queryByText(/browser may erase/, { includeHiddenElements: true })).toBeNull();
  });

  test('the damaged-file screen restores a backup', async () => {
    device.reset(os);
    writeFileSync(join(device.folders.learner, 'learner.db'), 'not a database'.repeat(99));
    await openApp();
    await sees('The file with your cards is damaged');
    await choose('backup.jsonl', FIXTURE);
    await press('Restore');
    await sees('Today');
  });
});

test('each step says so when a backup lacks the settings', async () => {
  device.reset('android');
  keyValueStore.values.set('settings', '{"theme":');
  await openApp();
  await press('Settings');
  await press('Backup and restore');
  await sees(/settings and streak could not be read, so a backup may hold only/);
  await press('Save a backup');
  await sees(/^Backup saved/);
  await choose('backup.jsonl', fileDialogs.saved[0].bytes);
  await sees(/no settings or streak, so yours stay/);
  await press('Restore');
  await press('Bring it back');
  await sees(/^Your present progress is set aside/);
});
