import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from '../../../scripts/sqlite/nodeDatabase.js';
import { keyValueStore } from '../../../testing/native/asyncStorage.js';
import { device } from '../../../testing/native/device.js';
import { fileDialogs } from '../../../testing/native/fileDialogs.js';
import {
  installApp,
  letAppRest,
  openApp,
  PATIENT,
  press,
  sees,
} from '../../../testing/phoneScreens.js';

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

describe('Android’s cloud backup', () => {
  const backedUp = () =>
    readdirSync(device.folders.learner).filter((name) => /^learner/.test(name));
  async function reopen() {
    await letAppRest();
    await screen.unmount();
    device.restart();
    await openApp();
  }
  async function openBackupScreen() {
    await press('Settings');
    await press('Backup and restore');
    await sees(/^You have/);
  }

  beforeEach(async () => {
    await installApp('android');
    await openBackupScreen();
    await choose('backup.jsonl', FIXTURE);
    await press('Restore');
    await sees('Earlier data');
  });

  test('holds only the file in use, and a new phone offers no earlier data', async () => {
    expect(backedUp()).toEqual(['learner-2.db']);
    await press('Bring it back');
    await press('Bring back');
    await sees(/You have 0 cards/);
    expect(backedUp()).toEqual(['learner.db']);

    // A new phone gets the databases, and none of the other files.
    fileDialogs.readable.clear();
    await reopen();
    await openBackupScreen();
    expect(screen.queryByText('Earlier data')).toBeNull();
  });

  test('is said to have stopped, once that file outgrows it', async () => {
    await letAppRest();
    const db = new DatabaseSync(join(device.folders.learner, 'learner-2.db'));
    db.exec('CREATE TABLE ballast AS SELECT zeroblob(25 * 1024 * 1024); DROP TABLE ballast');
    db.close();
    await reopen();
    await sees(/outgrown Android’s own backup/);
    await press('Save a backup');
    await sees(/^Backup saved/);
    await waitFor(() => expect(screen.queryByText(/outgrown/)).toBeNull(), PATIENT);
  });
});
