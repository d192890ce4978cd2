// Stands in for expo-sqlite's native module only. Its JavaScript, and SQLite itself, are real.
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { device } from './device';

class NativeStatement {
  source = '';
  statement;
  rest = [];

  async runAsync(database, params) {
    await device.step('sql', this.source);
    const values = Object.values(params);
    if (this.statement.columns().length === 0) {
      const { changes, lastInsertRowid } = this.statement.run(...values);
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    this.statement.setReturnArrays(true);
    const [first = [], ...rest] = this.statement.all(...values);
    this.rest = rest;
    return { changes: 0, lastInsertRowId: 0, firstRowValues: [...first] };
  }
  async stepAsync() {
    return this.rest.shift() ?? null;
  }
  async getAllAsync() {
    return Array.from(this.rest.splice(0), (row) => [...row]);
  }
  async getColumnNamesAsync() {
    return Array.from(this.statement.columns(), (column) => column.name);
  }
  async finalizeAsync() {}
}

class NativeDatabase {
  database: DatabaseSync;

  constructor(readonly path: string) {}

  async initAsync() {
    // Off by default, as on a phone, so that the app has to turn them on.
    this.database = new DatabaseSync(this.path, { enableForeignKeyConstraints: false });
  }
  async execAsync(source) {
    if (source !== 'ROLLBACK') await device.step('sql', source);
    // A test loses no power, and waiting for the disk would only slow it.
    this.database.exec(source.replace('synchronous = FULL', 'synchronous = OFF'));
  }
  async prepareAsync(statement, source) {
    Object.assign(statement, { source, statement: this.database.prepare(source) });
  }
  async closeAsync() {
    this.database.close();
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  get defaultDatabaseDirectory() {
    return device.path('Documents', 'SQLite');
  },
  ensureDatabasePathExistsAsync: async (path) => void mkdirSync(dirname(path), { recursive: true }),
};
