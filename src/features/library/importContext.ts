import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/services';

/** The part of the device that a scan uses. It cannot open a file, let alone send one. */
export interface ScanServices {
  mediaLibrary: Pick<Services['mediaLibrary'], 'getPosition' | 'listAssets'>;
  recordStore: Services['recordStore'];
}

export interface ScanContext {
  services: ScanServices;
  userId: string;
}

/** What an import needs. It stays bound to the account that started the work. */
export interface ImportContext {
  services: Pick<Services, 'imagePicker' | 'mediaLibrary' | 'network' | 'recordStore' | 'uploader'>;
  queryClient: QueryClient;
  userId: string;
}
