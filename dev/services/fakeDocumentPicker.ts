import type { DocumentPickerService, PickedDocument } from '@/services/documentPicker';

import { createFakeStore } from './createFakeStore';

/** `document` is what the picker returns next. Null is a cancellation. */
export const useFakeDocumentStore = createFakeStore<{ document: PickedDocument | null }>(
  'document',
  { document: null },
);

export const fakeDocumentPicker: DocumentPickerService = {
  pickDocument: async () => useFakeDocumentStore.getState().document,
};
