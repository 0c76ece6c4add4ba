import type { DocumentServices } from '@/services/groups/document';

import { fakeDocumentPicker } from '../fakeDocumentPicker';

export const documentFakes: DocumentServices = { documentPicker: fakeDocumentPicker };
