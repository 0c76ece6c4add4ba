import type { RecordCollection, RecordStore } from '@/services/recordStore';

import { createFakeStore } from './createFakeStore';

interface TextStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

/** Keeps each collection as one JSON array in `storage`. */
export function createFakeRecordStore(storage: TextStorage): RecordStore {
  return {
    getCollection<Value extends { id: string }>(name: string): RecordCollection<Value> {
      const readRecords = (): Value[] => JSON.parse(storage.getItem(name) ?? '[]') as Value[];
      const writeRecords = (records: Value[]): void =>
        storage.setItem(name, JSON.stringify(records));

      return {
        list: async () => readRecords(),
        async put(records) {
          const entries = [...readRecords(), ...records].map((value) => [value.id, value] as const);
          writeRecords([...new Map(entries).values()]);
        },
        remove: async (ids) => writeRecords(readRecords().filter(({ id }) => !ids.includes(id))),
        clear: async () => writeRecords([]),
      };
    },
  };
}

const useFakeRecordsStore = createFakeStore<Record<string, string>>('records', {});

export const fakeRecordStore = createFakeRecordStore({
  getItem: (key) => useFakeRecordsStore.getState()[key] ?? null,
  setItem: (key, value) => useFakeRecordsStore.setState({ [key]: value }),
});
