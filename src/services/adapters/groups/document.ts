import { deviceDocumentPicker } from '@/services/adapters/documentPicker';
import type { DocumentServices } from '@/services/groups/document';

export const documentAdapters: DocumentServices = { documentPicker: deviceDocumentPicker };
