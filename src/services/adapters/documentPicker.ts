import { File } from 'expo-file-system';

import type { DocumentPickerService } from '@/services/documentPicker';

const FILE_NAME_PATTERN = /[^:/]+\.\w+$/;
const FALLBACK_FILE_NAME = 'history.csv';

export const deviceDocumentPicker: DocumentPickerService = {
  async pickDocument() {
    // Android's providers give CSV files many MIME types, so a filter would disable valid ones.
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    if (file === null) {
      return null;
    }
    // The last segment of an Android content URI can be an ID, such as `msf:1042`.
    const name = FILE_NAME_PATTERN.exec(file.name)?.[0] ?? FALLBACK_FILE_NAME;
    return {
      name,
      sizeBytes: file.size,
      formPart: { uri: file.uri, name, type: 'application/octet-stream' },
    };
  },
};
