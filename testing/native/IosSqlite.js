import { existsSync, rmSync } from 'node:fs';
import { answer, bridgedRow, runBatch } from './bridge.js';

const FOLDERS = { nosync: 'Library/LocalDatabase', libs: 'Library', docs: 'Documents' };

/** Follows SQLite.m of react-native-sqlite-storage, as patched. It binds numbers as doubles. */
export class IosSqlite {
  #disk;
  #open = new Map();

  constructor(disk) {
    this.#disk = disk;
  }

  open({ name, assetFilename, readOnly, dblocation = 'nosync' }, success, error) {
    const work = () => {
      if (this.#open.has(name)) return 'Database opened';
      const inPlace = readOnly !== undefined && assetFilename !== undefined;
      const path = inPlace
        ? this.#assetPath(assetFilename)
        : this.#disk.path(FOLDERS[dblocation], name);
      try {
        this.#open.set(name, this.#disk.open(path, { readOnly: inPlace }));
      } catch (cause) {
        throw new Error(`Unable to open database: ${cause.message}`, { cause });
      }
      return 'Database opened';
    };
    answer(work, success, error);
  }

  /** A name with no ~ is in the app's documents. */
  #assetPath = (name) =>
    name.startsWith('~') ? this.#disk.path('package', name.slice(1)) : this.#disk.placeOf(name);

  close({ path: name }, success, error) {
    const work = () => {
      if (!this.#open.has(name)) throw new Error('Specified db was not open');
      this.#open.get(name).close();
      this.#open.delete(name);
      return 'DB closed';
    };
    answer(work, success, error);
  }

  delete({ path: name, dblocation = 'nosync' }, success, error) {
    const work = () => {
      const path = this.#disk.path(FOLDERS[dblocation], name);
      if (!existsSync(path)) throw new Error('The database does not exist on that path');
      rmSync(path);
      this.#open.delete(name);
      return 'DB deleted';
    };
    answer(work, success, error);
  }

  backgroundExecuteSqlBatch({ dbargs, executes }, success, error) {
    const run = (sql, params) => {
      const file = this.#open.get(dbargs.dbname);
      if (!file) throw new Error('No such database, you must open it first');
      return { rows: file.run(sql, params).map(bridgedRow) };
    };
    answer(() => runBatch(executes, run), success, error);
  }
}
