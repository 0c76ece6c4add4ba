import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { useServices } from '@/services';

import type { DiscoverOrigin } from './useDiscoverOrigin';

interface LocateAction {
  locate: () => void;
  isLocating: boolean;
  /** The number of times that the user has asked, so that the map can return to the origin. */
  requestCount: number;
}

/** "Use my location", with the next step if the device cannot be located. */
export function useLocateAction(origin: DiscoverOrigin): LocateAction {
  const { t } = useTranslation();
  const { dialogs, system } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [requestCount, setRequestCount] = useState(0);

  async function offerSettings(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('discover.origin.useMyLocation'),
      message: t('discover.origin.deniedNotice'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) {
      await system.openSettings();
    }
  }

  async function updateOrigin(): Promise<void> {
    setRequestCount(requestCount + 1);
    setIsLocating(true);
    const problem = await origin.selectDevicePosition();
    setIsLocating(false);
    if (problem === 'denied') {
      await offerSettings();
    } else if (problem === 'unavailable') {
      showToast(t('discover.origin.unavailableNotice'));
    }
  }

  return { locate: () => void updateOrigin(), isLocating, requestCount };
}
