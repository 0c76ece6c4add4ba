import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import {
  deleteMediaItemsMutation,
  updateMediaItemsMutation,
  type GalleryItem,
  type PublicMediaItem,
} from '@/api/generated';
import { useAuthorizationHeaders } from '@/features/auth/useAuthorizationHeaders';
import { useMemberAction } from '@/features/auth/useMemberAction';
import { useServices } from '@/services';
import { playSuccessHaptic } from '@/utils/haptics';

type Items = readonly { id: string }[];

export interface MediaActionListeners {
  onSuccess: (message: string) => void;
  onError: (message: string) => void;
}

export interface MediaActions {
  share: (items: Items) => void;
  unshare: (items: Items) => void;
  /** Opens the sheet that picks an event. */
  chooseEvent: (items: Items) => void;
  saveOriginals: (items: readonly GalleryItem[]) => void;
  /** Asks first. */
  deleteItems: (items: Items) => void;
  report: (item: PublicMediaItem) => void;
  isPending: boolean;
}

function getIds(items: Items): string[] {
  return items.map((item) => item.id);
}

/** The caller shows each outcome, because a sheet or the viewer would cover a toast. */
export function useMediaActions({ onSuccess, onError }: MediaActionListeners): MediaActions {
  const { t } = useTranslation();
  const router = useRouter();
  const { dialogs, mediaLibrary } = useServices();
  const headers = useAuthorizationHeaders();

  const updateMutation = useMutation({
    ...updateMediaItemsMutation(),
    meta: { hasInlineError: true },
    onSuccess: (_response, { body }) => {
      playSuccessHaptic();
      const notice = body.visibility === 'public' ? 'shared' : 'unshared';
      onSuccess(t(`media.notices.${notice}`, { count: body.ids.length }));
    },
    onError: (error) => onError(getErrorMessage(error)),
  });

  const deleteMutation = useMutation({
    ...deleteMediaItemsMutation(),
    meta: { hasInlineError: true },
    onSuccess: (_response, { body }) =>
      onSuccess(t('media.notices.deleted', { count: body.ids.length })),
    onError: (error) => onError(getErrorMessage(error)),
  });

  /** Resolves to false when the photo library's permission is refused. */
  async function saveFiles(items: readonly GalleryItem[]): Promise<boolean> {
    for (const { originalUrl, fileName } of items) {
      if (!(await mediaLibrary.saveFile({ url: originalUrl, headers: headers ?? {}, fileName }))) {
        return false;
      }
    }
    return true;
  }

  const saveMutation = useMutation({
    mutationFn: saveFiles,
    meta: { hasInlineError: true, isReadOnly: true },
    onSuccess: (isSaved, items) =>
      isSaved
        ? onSuccess(t('media.notices.saved', { count: items.length }))
        : onError(t('media.notices.saveDenied')),
    onError: () => onError(t('media.notices.saveFailed')),
  });

  async function confirmDeletion(items: Items): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('media.deleteDialog.title', { count: items.length }),
      message: t('media.deleteDialog.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate({ body: { ids: getIds(items) } });
    }
  }

  const report = useMemberAction(({ id, owner }: PublicMediaItem) =>
    router.push({
      pathname: '/report',
      params: { mediaId: id, ownerId: owner.id, ownerName: owner.displayName },
    }),
  );

  return {
    share: (items) => updateMutation.mutate({ body: { ids: getIds(items), visibility: 'public' } }),
    unshare: (items) =>
      updateMutation.mutate({ body: { ids: getIds(items), visibility: 'private' } }),
    chooseEvent: (items) =>
      router.push({ pathname: '/assign-media', params: { ids: getIds(items).join(',') } }),
    saveOriginals: (items) => saveMutation.mutate(items),
    deleteItems: (items) => void confirmDeletion(items),
    report,
    isPending: updateMutation.isPending || deleteMutation.isPending || saveMutation.isPending,
  };
}
