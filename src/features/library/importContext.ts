import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/services';

/** What a scan or an upload needs. It stays bound to the account that started the work. */
export interface ImportContext {
  services: Pick<Services, 'imagePicker' | 'mediaLibrary' | 'network' | 'recordStore' | 'uploader'>;
  queryClient: QueryClient;
  userId: string;
}
