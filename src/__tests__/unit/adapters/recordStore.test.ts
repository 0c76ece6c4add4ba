import { deviceRecordStore } from '@/services/adapters/recordStore';

// The adapter's statements run on sql.js, which is SQLite compiled to WebAssembly.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { Database } = await jest.requireActual('sql.js/dist/sql-wasm-inline.js')();
    const database = new Database();
    return {
      execAsync: async (source: string) => database.exec(source),
      runAsync: async (source: string, parameters: string[]) => database.run(source, parameters),
      async getAllAsync(source: string, parameters: string[]) {
        const rows: string[][] = database.exec(source, parameters)[0]?.values ?? [];
        return rows.map(([value]) => ({ value }));
      },
    };
  },
}));

const uploads = deviceRecordStore.getCollection<{ id: string; title?: string }>('uploads:member');
const otherUploads = deviceRecordStore.getCollection('uploads:other');

beforeEach(async () => {
  await uploads.clear();
  await otherUploads.clear();
});

it('returns a record as it was stored', async () => {
  const record = {
    id: 'ph://A/L0/001',
    title: `Björk's "100%" 日本 🎤`,
    position: { lat: 52.4844 },
    takenAt: 1720899000123,
  };

  await uploads.put([record]);

  expect(await uploads.list()).toEqual([record]);
});

it('keeps a replaced record at its index', async () => {
  await uploads.put([{ id: 'b' }, { id: 'a' }]);

  await uploads.put([{ id: 'b', title: 'Replaced' }]);

  expect(await uploads.list()).toEqual([{ id: 'b', title: 'Replaced' }, { id: 'a' }]);
});

it('removes only the given records of its own collection', async () => {
  await uploads.put([{ id: 'a' }, { id: 'b' }]);
  await otherUploads.put([{ id: 'a' }]);

  await uploads.remove(['a']);

  expect(await uploads.list()).toEqual([{ id: 'b' }]);
  expect(await otherUploads.list()).toEqual([{ id: 'a' }]);
});

it('clears only its own collection', async () => {
  await otherUploads.put([{ id: 'a' }]);

  await uploads.clear();

  expect(await otherUploads.list()).toEqual([{ id: 'a' }]);
});

it('stores a batch with more records than SQLite allows parameters', async () => {
  await uploads.put(Array.from({ length: 33_000 }, (_, index) => ({ id: String(index) })));

  expect(await uploads.list()).toHaveLength(33_000);
});
