import type { DocumentPickerService } from '@/services/documentPicker';

import { chooseFiles } from '../library/browserFiles';

export const previewDocumentPicker: DocumentPickerService = {
  async pickDocument() {
    const [file] = await chooseFiles({ multiple: false, accept: '' });
    return file ? { name: file.name, sizeBytes: file.size, formPart: file } : null;
  },
};
