import { Image } from 'expo-image';
import * as Sharing from 'expo-sharing';
import { Alert, Linking, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { i18n } from '@/i18n';
import type { DialogService, SystemService } from '@/services/system';

export const deviceDialogs: DialogService = {
  confirm({ title, message, confirmLabel, cancelLabel, isDestructive }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          {
            text: cancelLabel ?? i18n.t('common.cancel'),
            style: 'cancel',
            onPress: () => resolve(false),
          },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },
};

export const deviceSystem: SystemService = {
  openSettings: () => Linking.openSettings(),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async shareLink({ title, url }) {
    // Android ignores `url`, so the link goes into `message` there.
    await Share.share(
      Platform.OS === 'ios' ? { message: title, url } : { message: `${title}\n${url}` },
    );
  },
  shareFile: ({ uri, mimeType }) => Sharing.shareAsync(uri, { mimeType }),
  async shareViewAsImage(view) {
    const uri = await captureRef(view, { format: 'png' });
    // iOS returns a path with no scheme, which the share sheet refuses.
    const fileUri = uri.startsWith('/') ? `file://${uri}` : uri;
    await Sharing.shareAsync(fileUri, { mimeType: 'image/png', UTI: 'public.png' });
  },
  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
