import type { DocumentPickerService } from '@/services/documentPicker';

export interface DocumentServices {
  documentPicker: DocumentPickerService;
}
