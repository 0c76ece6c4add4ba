import type { SystemService } from '@/services/system';

import { createFakeStore } from './createFakeStore';

interface SystemCall {
  method: keyof SystemService;
  argument?: string;
}

export const useFakeSystemStore = createFakeStore<{ calls: SystemCall[] }>('system', { calls: [] });

async function recordCall(call: SystemCall): Promise<void> {
  useFakeSystemStore.setState(({ calls }) => ({ calls: [...calls, call] }));
}

export const fakeSystem: SystemService = {
  openSettings: () => recordCall({ method: 'openSettings' }),
  openUrl: (url) => recordCall({ method: 'openUrl', argument: url }),
  shareLink: ({ url }) => recordCall({ method: 'shareLink', argument: url }),
  shareFile: ({ uri }) => recordCall({ method: 'shareFile', argument: uri }),
  shareViewAsImage: () => recordCall({ method: 'shareViewAsImage' }),
  clearImageCache: () => recordCall({ method: 'clearImageCache' }),
};
