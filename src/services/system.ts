import type { ViewInstance } from 'react-native';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogService {
  confirm(request: ConfirmationRequest): Promise<boolean>;
}

export interface SystemService {
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  shareLink(link: { title: string; url: string }): Promise<void>;
  /** Opens the system share sheet for a file on the device. */
  shareFile(file: { uri: string; mimeType: string }): Promise<void>;
  /** Renders `view` to a PNG file and opens the system share sheet for it. */
  shareViewAsImage(view: ViewInstance): Promise<void>;
  clearImageCache(): Promise<void>;
}
