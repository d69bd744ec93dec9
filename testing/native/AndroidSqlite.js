import { copyFileSync, existsSync, rmSync } from 'node:fs';
import { bindAsAndroid } from '../../scripts/oldSqlite/androidBinding.js';
import { answer, bridgedRow, runBatch } from './bridge.js';

/** Follows SQLitePlugin.java of react-native-sqlite-storage, as patched. */
export class AndroidSqlite {
  #disk;
  #open = new Map();

  constructor(disk) {
    this.#disk = disk;
  }

  open({ name, assetFilename, readOnly }, success, error) {
    const work = () => {
      if (this.#open.has(name)) return 'database started';
      const isOwnFile = readOnly && assetFilename && !assetFilename.startsWith('~');
      const path = isOwnFile
        ? this.#disk.placeOf(assetFilename)
        : this.#disk.path('databases', name);
      try {
        if (assetFilename && !existsSync(path)) this.#copyAsset(assetFilename, path);
        this.#open.set(name, this.#disk.open(path, { readOnly: !!(assetFilename && readOnly) }));
      } catch (cause) {
        throw new Error(`Can't open database.${cause}`, { cause });
      }
      return 'Database opened';
    };
    answer(work, success, error);
  }

  close({ path: name }, success, error) {
    answer(() => this.#close(name), success, error);
  }

  delete({ path: name }, success, error) {
    const work = () => {
      this.#close(name);
      const path = this.#disk.path('databases', name);
      if (!existsSync(path)) throw new Error("couldn't delete database");
      rmSync(path);
      return 'database deleted';
    };
    answer(work, success, error);
  }

  backgroundExecuteSqlBatch({ dbargs, executes }, success, error) {
    const work = () => {
      const file = this.#open.get(dbargs.dbname);
      if (!file) throw new Error('database not open');
      return runBatch(executes, (sql, params) => {
        const rows = file.run(sql, bindAsAndroid(sql, params)).map(bridgedRow);
        return rows.length > 0 ? { rows } : {};
      });
    };
    answer(work, success, error);
  }

  #close(name) {
    this.#open.get(name)?.close();
    this.#open.delete(name);
    return 'database closed';
  }

  #copyAsset(assetFilename, path) {
    const asset = this.#disk.path('package', assetFilename.slice('~'.length));
    if (!existsSync(asset)) throw new Error('Unable to import pre-populated db asset');
    rmSync(`${path}.part`, { force: true });
    if (this.#disk.full) {
      throw new Error(
        'Error importing pre-populated DB asset: write failed: ENOSPC (No space left on device)',
      );
    }
    copyFileSync(asset, path);
  }
}
