import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { linkSpotify, unlinkSpotifyMutation } from '@/api/generated';
import { showToast } from '@/components/toast';
import { useServices } from '@/services';

interface SpotifyLinkControls {
  link: (clientId: string) => void;
  confirmUnlink: () => Promise<void>;
  isLinking: boolean;
  isUnlinking: boolean;
}

export function useSpotifyLink(): SpotifyLinkControls {
  const { t } = useTranslation();
  const { dialogs, spotifyAuthorization } = useServices();
  const unlinkMutation = useMutation(unlinkSpotifyMutation());
  // A code is single-use, so a failed request is never queued: the member starts again.
  const linkMutation = useMutation({
    async mutationFn(clientId: string) {
      const authorization = await spotifyAuthorization.authorize(clientId);
      if (authorization) {
        await linkSpotify({ body: authorization, throwOnError: true });
      }
    },
    meta: { hasInlineError: true },
    onError: (error) =>
      showToast(isAxiosError(error) ? getErrorMessage(error) : t('spotify.authorizationFailed')),
  });

  async function confirmUnlink(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('spotify.unlinkTitle'),
      message: t('spotify.unlinkMessage'),
      confirmLabel: t('spotify.unlinkConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      unlinkMutation.mutate({});
    }
  }

  return {
    link: linkMutation.mutate,
    confirmUnlink,
    isLinking: linkMutation.isPending,
    isUnlinking: unlinkMutation.isPending,
  };
}
