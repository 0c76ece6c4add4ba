import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { ImagePickerService, PickedFile } from '@/services/imagePicker';

const DIRECTORY_NAME = 'picked-files';

// An ID is a file name, not a path, because iOS moves the app's container on every update.
function getFile(fileId: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileId);
}

/** The picker leaves its copy in the cache, which the system can empty before the upload runs. */
async function retainFile(asset: ImagePicker.ImagePickerAsset): Promise<PickedFile> {
  const file = new File(asset.uri);
  const id = randomUUID() + file.extension;
  await file.move(getFile(id));
  return {
    id,
    kind: asset.type === 'video' ? 'video' : 'photo',
    durationS: asset.duration ? asset.duration / 1000 : null,
  };
}

export const deviceImagePicker: ImagePickerService = {
  async pickFiles() {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      // These keep the original bytes, and with them the capture time and the checksum.
      quality: 1,
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
      shouldDownloadFromNetwork: true,
    });
    if (result.canceled) {
      return [];
    }
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    return Promise.all(result.assets.map(retainFile));
  },

  getFileUri: (fileId) => getFile(fileId).uri,

  deleteFile(fileId) {
    const file = getFile(fileId);
    if (file.exists) {
      file.delete();
    }
  },
};
