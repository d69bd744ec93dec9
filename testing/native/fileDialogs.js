import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { Platform } from 'react-native';
import { rejection } from './bridge.js';

const CACHE = '/app data/Caches';
const DOCUMENTS = '/app data/Documents';
const DATABASES = '/app data/databases';

/** The modes in which the patched library tries to open the file that it saves to, in their order. */
const WRITE_MODES = readFileSync('patches/@react-native-documents+picker+12.1.0.patch', 'utf8')
  .match(/^\+.*/gm)
  .flatMap((line) => [...line.matchAll(/"(r?wt?)"/g)].map(([, mode]) => mode));

const fresh = () => ({
  /** The file that the next "open" dialog chooses, as `{ name, bytes }`. Null cancels it. */
  choice: null,
  cancelsSave: false,
  /** Whether the place that is chosen to save to has no room. */
  full: false,
  /** On Android, the modes that the app which holds that place accepts. */
  acceptedModes: ['w', 'wt', 'rwt'],
  /** What the file that is chosen to save to holds already. */
  existing: Buffer.alloc(0),
  /** Every file saved through the dialog, as `{ name, bytes }`. */
  saved: [],
  /** The app's own files and what it was allowed to read, by path or content URI. */
  readable: new Map(),
  /** The real folder that stands for Android's `databases`, since SQLite needs real files. */
  databases: '',
});

/** The learner's part in the system's file dialogs. Text is stored as UTF-8. */
export const fileDialogs = {
  ...fresh(),
  reset: () => Object.assign(fileDialogs, fresh()),

  /** A file in the app's own folder for documents. */
  ownFile: (name) => fileDialogs.readable.get(`${DOCUMENTS}/${name}`),

  choose(name, contents, { size = Buffer.byteLength(contents) } = {}) {
    fileDialogs.choice = { name, size, bytes: Buffer.from(contents) };
  },
};

const cancelled = () => rejection('OPERATION_CANCELED', 'user canceled the document picker');

function read(path) {
  const bytes = fileDialogs.readable.get(path);
  if (!bytes) throw rejection('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
  return bytes;
}

/** From Android 10 on, a file that is opened without "t" keeps whatever is not written over. */
function overExisting(bytes) {
  const mode = WRITE_MODES.find((tried) => fileDialogs.acceptedModes.includes(tried));
  if (!mode) throw rejection('EUNSPECIFIED', `Unsupported mode: ${WRITE_MODES.at(-1)}`);
  if (mode.includes('t')) return bytes;
  return Buffer.concat([bytes, fileDialogs.existing.subarray(bytes.length)]);
}

function copyOut(uri, name) {
  if (fileDialogs.full) throw rejection('EUNSPECIFIED', 'ENOSPC (No space left on device)');
  const bytes = read(decodeURI(new URL(uri).pathname));
  fileDialogs.saved.push({ name, bytes: Platform.OS === 'android' ? overExisting(bytes) : bytes });
  return [{ uri: `content://documents/${fileDialogs.saved.length}`, name, error: null }];
}

let beingSaved;

export const documentPickerModule = {
  async pick() {
    if (!fileDialogs.choice) throw cancelled();
    const { name, size, bytes } = fileDialogs.choice;
    fileDialogs.choice = null;
    const ios = Platform.OS === 'ios';
    const path = ios ? `/tmp/Inbox/${name}` : `content://documents/${encodeURIComponent(name)}`;
    fileDialogs.readable.set(path, bytes);
    const uri = ios ? `file:///tmp/Inbox/${encodeURIComponent(name)}` : path;
    return [{ uri, name, size, nativeType: null, error: null }];
  },

  /** Android asks where, and then writes. */
  async saveDocument(options) {
    if (fileDialogs.cancelsSave) throw cancelled();
    beingSaved = options;
    return { uri: 'content://documents/new' };
  },

  /** iOS does both here, and names the file after its source. */
  async writeDocuments({ sourceUris }) {
    if (Platform.OS === 'android') return copyOut(beingSaved.sourceUris[0], beingSaved.fileName);
    if (fileDialogs.cancelsSave) throw cancelled();
    return copyOut(sourceUris[0], decodeURI(sourceUris[0].split('/').at(-1)));
  },
};

const write = (path, ...parts) => void fileDialogs.readable.set(path, Buffer.concat(parts));

const onDisk = (path) =>
  path.startsWith(DATABASES) && path.replace(DATABASES, fileDialogs.databases);

function listFolder(folder) {
  const real = onDisk(folder);
  const sizes = real
    ? readdirSync(real).map((name) => [`${folder}/${name}`, statSync(`${real}/${name}`).size])
    : [...fileDialogs.readable].map(([path, bytes]) => [path, bytes.length]);
  return sizes
    .filter(([path]) => dirname(path) === folder)
    .map(([path, size]) => ({ path, size, name: basename(path), mtime: 0, type: 0 }));
}

function moveFile(from, to) {
  const bytes = onDisk(from) ? readFileSync(onDisk(from)) : read(from);
  if (onDisk(to)) writeFileSync(onDisk(to), bytes);
  else write(to, bytes);
  if (onDisk(from)) rmSync(onDisk(from));
  else fileDialogs.readable.delete(from);
}

export const fileSystemModule = {
  getConstants: () => ({ CachesDirectoryPath: CACHE, DocumentDirectoryPath: DOCUMENTS }),
  exists: async (path) =>
    onDisk(path) ? existsSync(onDisk(path)) : path === DOCUMENTS || fileDialogs.readable.has(path),
  readDir: async (folder) => listFolder(folder),
  moveFile: async (from, to) => moveFile(from, to),
  readFile: async (path) => read(path).toString('base64'),
  stat: async (path) => ({ size: read(path).length }),
  read: async (path, length, at) => read(path).toString('base64', at, at + length),
  copyFile: async (from, to) => write(to, read(from)),
  writeFile: async (path, data) => write(path, Buffer.from(data, 'base64')),
  appendFile: async (path, data) => write(path, read(path), Buffer.from(data, 'base64')),
  unlink: async (path) => void (read(path) && fileDialogs.readable.delete(path)),
};
