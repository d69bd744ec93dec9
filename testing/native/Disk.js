import { rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { connect } from '../../scripts/sqlite/nodeConnection.js';
import { fileDialogs } from './fileDialogs.js';

/** A phone's storage: real SQLite files in a folder, which can be made to run out of room. */
export class Disk {
  full = false;
  beforeStatement = () => {};
  #connections = new Set();

  constructor(root) {
    this.path = (...parts) => resolve(root, ...parts);
  }

  /** Opens a file and reads its schema, which both systems do before they report success. */
  open(path, { readOnly }) {
    const connection = connect(path, { readOnly });
    try {
      connection.db.exec('SELECT count(*) FROM sqlite_master');
    } catch (error) {
      connection.db.close();
      throw error;
    }
    this.#connections.add(connection);
    return {
      // Node's arrays are not Jest's, and the library drops parameters whose constructor differs.
      run: (sql, params) => [...this.#run(connection, sql, params)],
      close: () => this.#close(connection),
    };
  }

  /** A real path for one of the app's documents, which the fake file system keeps in memory. */
  placeOf(name) {
    writeFileSync(this.path(name), fileDialogs.ownFile(name));
    return this.path(name);
  }

  closeAll() {
    for (const connection of this.#connections) this.#close(connection);
  }

  erase() {
    this.closeAll();
    rmSync(this.path(), { recursive: true, force: true });
  }

  #close(connection) {
    if (this.#connections.delete(connection)) connection.db.close();
  }

  #run({ db, run }, sql, params) {
    this.beforeStatement(sql);
    if (!this.full) return run(sql, params);
    // With no room for its journal SQLite fails any write, and ends the transaction.
    db.exec('PRAGMA query_only = ON');
    try {
      return run(sql, params);
    } catch (error) {
      if (!error.message.includes('readonly')) throw error;
      if (db.isTransaction) run('ROLLBACK');
      throw new Error('database or disk is full', { cause: error });
    } finally {
      db.exec('PRAGMA query_only = OFF');
    }
  }
}
