import { File } from 'expo-file-system';

import { deviceDocumentPicker } from '@/services/adapters/documentPicker';

jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));

function mockPickedFile(file: { uri: string; name: string; size: number } | null) {
  (File.pickFileAsync as jest.Mock).mockResolvedValue({ result: file, canceled: file === null });
}

it('returns null when the picker is cancelled', async () => {
  mockPickedFile(null);

  expect(await deviceDocumentPicker.pickDocument()).toBeNull();
});

it('returns the size and a form part that refers to the file', async () => {
  mockPickedFile({ uri: 'file:///tmp/My%20shows.csv', name: 'My shows.csv', size: 120 });

  expect(await deviceDocumentPicker.pickDocument()).toMatchObject({
    name: 'My shows.csv',
    sizeBytes: 120,
    formPart: { uri: 'file:///tmp/My%20shows.csv', name: 'My shows.csv' },
  });
});

it.each([
  ['primary:Download/shows.csv', 'shows.csv'],
  ['msf:1042', 'history.csv'],
])('names the Android document %s as %s', async (name, expectedName) => {
  mockPickedFile({ uri: 'content://documents/1', name, size: 120 });

  expect((await deviceDocumentPicker.pickDocument())?.name).toBe(expectedName);
});
