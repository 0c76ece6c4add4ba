import type { DocumentPickerService } from '@/services/documentPicker';

/** Opens the browser's file chooser. */
export const previewDocumentPicker: DocumentPickerService = {
  pickDocument() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, sizeBytes: file.size, formPart: file } : null);
      });
      input.click();
    });
  },
};
