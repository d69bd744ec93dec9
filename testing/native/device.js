import { copyFileSync, mkdirSync, mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { SQLitePlugin } from 'react-native-sqlite-storage/lib/sqlite.core.js';
import { AndroidSqlite } from './AndroidSqlite.js';
import { AndroidTts } from './AndroidTts.js';
import { asyncStorageModule, keyValueStore } from './asyncStorage.js';
import { clipboard } from './clipboard.js';
import { Disk } from './Disk.js';
import { documentPickerModule, fileDialogs, fileSystemModule } from './fileDialogs.js';
import { IosSqlite } from './IosSqlite.js';
import { IosTts } from './IosTts.js';
import { notifeeModule, notifications } from './notifications.js';
import { netInfoModule } from './network.js';
import { Speaker } from './Speaker.js';

const STARTER = 'build/test/content.db';

const SYSTEMS = {
  android: { Sqlite: AndroidSqlite, Tts: AndroidTts, learnerFolder: 'databases' },
  ios: { Sqlite: IosSqlite, Tts: IosTts, learnerFolder: 'Library' },
};

export const JAPANESE_VOICE = { id: 'ja-local', language: 'ja-JP' };
export const ENGLISH_VOICE = { id: 'en-local', language: 'en-US' };

let disk, speaker, sqlite, tts;

/** The fake phone under the real libraries. Call `reset` before each test. */
export const device = {
  /** A fresh install, with the starter dictionary in the package and a Japanese voice. */
  reset(os = 'android') {
    device.erase();
    Platform.OS = os;
    keyValueStore.reset();
    fileDialogs.reset();
    notifications.reset();
    disk = new Disk(mkdtempSync(join(tmpdir(), 'kotoba-device-')));
    fileDialogs.databases = disk.path('databases');
    speaker = new Speaker([ENGLISH_VOICE, JAPANESE_VOICE]);
    for (const folder of Object.values(device.folders)) mkdirSync(folder, { recursive: true });
    copyFileSync(STARTER, join(device.folders.package, 'content.db'));
    device.restart();
  },

  erase: () => disk?.erase(),

  /** Kills the app. Files stay, open transactions are lost, and its calls under way fail. */
  restart() {
    disk.closeAll();
    speaker.playing = [];
    const { openDBs } = SQLitePlugin.prototype;
    for (const name of Object.keys(openDBs)) delete openDBs[name];
    sqlite = new SYSTEMS[Platform.OS].Sqlite(disk);
    tts = new SYSTEMS[Platform.OS].Tts(speaker);
  },

  /** `content` holds Android's working copy of content.db; iOS reads the one in `package`. */
  get folders() {
    return {
      package: disk.path('package'),
      content: disk.path(Platform.OS === 'android' ? 'databases' : 'package'),
      learner: disk.path(SYSTEMS[Platform.OS].learnerFolder),
    };
  },

  /** A learner file that is no longer in use. Android keeps those out of its backed-up folder. */
  setAsideFile: (name) =>
    Platform.OS === 'android'
      ? fileDialogs.ownFile(name)
      : readFileSync(join(device.folders.learner, name)),

  setStorageFull(full) {
    disk.full = full;
  },

  /** Calls `listener(sql)` before each statement runs, to cause a fault at an exact point. */
  beforeStatement(listener) {
    disk.beforeStatement = listener;
  },

  /** Each is `{ id, language }`, on Android also `notInstalled` and `networkConnectionRequired`. */
  setVoices(voices) {
    speaker.voices = voices;
  },

  /** Android's speech engine: 'ready', 'missing', or 'unlisted' (it speaks but lists no voices). */
  setSpeechEngine(engine) {
    speaker.engine = engine;
  },

  /** Everything said so far, as `{ text, language, speed, pitch }`, where 1 is normal. */
  get spoken() {
    return speaker.spoken;
  },

  /** The texts that are playing or queued. Speech lasts until it is finished, failed or stopped. */
  get speaking() {
    return speaker.playing.map(({ text }) => text);
  },

  finishSpeech: () => speaker.end('tts-finish'),

  /** iOS has no error event: a failure there shows as a cancellation. */
  failSpeech: () => speaker.end(Platform.OS === 'android' ? 'tts-error' : 'tts-cancel'),
};

/** The libraries keep their module from import time, so each stands for whichever is current. */
const standingFor = (current) =>
  new Proxy({}, { get: (_, method) => current()?.[method]?.bind(current()) });

export const nativeModules = {
  NotifeeApiModule: notifeeModule,
  ReactNativeFs: fileSystemModule,
  RNCAsyncStorage: asyncStorageModule,
  RNCClipboard: clipboard,
  RNCNetInfo: netInfoModule,
  RNDocumentPicker: documentPickerModule,
  SQLite: standingFor(() => sqlite),
  TextToSpeech: standingFor(() => tts),
};
