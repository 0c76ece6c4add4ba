import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { RecordCollection, RecordStore } from '@/services/recordStore';

const DATABASE_NAME = 'records.db';

const SCHEMA = `
  PRAGMA journal_mode = WAL;
  PRAGMA user_version = 1;
  CREATE TABLE IF NOT EXISTS record (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (collection, id)
  );`;

// A batch is one JSON parameter, so it is one atomic statement and one call into native code.
// SQLite needs the WHERE clause to tell ON CONFLICT from a join condition.
const UPSERT_RECORDS = `
  INSERT INTO record (collection, id, value)
  SELECT ?, json_extract(value, '$.id'), value FROM json_each(?) WHERE true
  ON CONFLICT (collection, id) DO UPDATE SET value = excluded.value`;
const SELECT_RECORDS = 'SELECT value FROM record WHERE collection = ? ORDER BY rowid';
const DELETE_COLLECTION = 'DELETE FROM record WHERE collection = ?';
const DELETE_RECORDS = `${DELETE_COLLECTION} AND id IN (SELECT value FROM json_each(?))`;

let databasePromise: Promise<SQLiteDatabase> | undefined;

async function openDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  await database.execAsync(SCHEMA);
  return database;
}

function getDatabase(): Promise<SQLiteDatabase> {
  databasePromise ??= openDatabase();
  return databasePromise;
}

async function runStatement(statement: string, parameters: string[]): Promise<void> {
  const database = await getDatabase();
  await database.runAsync(statement, parameters);
}

export const deviceRecordStore: RecordStore = {
  getCollection<Value extends { id: string }>(name: string): RecordCollection<Value> {
    return {
      async list() {
        const database = await getDatabase();
        const rows = await database.getAllAsync<{ value: string }>(SELECT_RECORDS, [name]);
        return rows.map((row) => JSON.parse(row.value) as Value);
      },
      put: (records) => runStatement(UPSERT_RECORDS, [name, JSON.stringify(records)]),
      remove: (ids) => runStatement(DELETE_RECORDS, [name, JSON.stringify(ids)]),
      clear: () => runStatement(DELETE_COLLECTION, [name]),
    };
  },
};
